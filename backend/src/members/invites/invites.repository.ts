import { Injectable } from '@nestjs/common';
import { InviteEntity } from '../../database/entities/accounts.ts';
import { Repository } from '../../database/repository.ts';

/** What is new each time an invite is sent. */
export type Dispatch = Pick<
  InviteEntity,
  'codeHash' | 'mailed' | 'sentBy' | 'sentAt' | 'expiresAt'
>;

@Injectable()
export class InvitesRepository extends Repository {
  private readonly rows = this.manager.getRepository(InviteEntity);

  /** Takes the place of the organisation's earlier invite to that address. Resolves to its id. */
  async put(invite: Omit<InviteEntity, 'id'>): Promise<string> {
    const { identifiers } = await this.rows.upsert(invite, ['orgId', 'email']);
    const [{ id }] = identifiers as [{ id: string }];
    return id;
  }

  list(orgId: string) {
    return this.rows.find({ where: { orgId }, order: { sentAt: 'DESC' } });
  }

  find(which: { orgId: string; id: string } | { codeHash: string }) {
    return this.rows.findOneBy(which);
  }

  /** False when that code has been accepted, revoked or replaced meanwhile. */
  async update(codeHash: string, changes: Partial<Dispatch>): Promise<boolean> {
    return (await this.rows.update({ codeHash }, changes)).affected === 1;
  }

  async remove(which: { orgId: string; id: string } | { codeHash: string }): Promise<boolean> {
    return (await this.rows.delete(which)).affected === 1;
  }
}
