import { Injectable } from '@nestjs/common';
import type { Caller } from '../../core/caller.ts';
import { ApiError } from '../../core/errors.ts';
import { MemberEntity } from '../../database/entities/fleet.ts';
import { Repository } from '../../database/repository.ts';

type Membership = Pick<Caller, 'orgId' | 'memberId'>;

/** Finds the member behind an account or a session. Members are written through the ledger alone. */
@Injectable()
export class MembershipsRepository extends Repository {
  private readonly rows = this.manager.getRepository(MemberEntity);

  /** An account has one at most. */
  findActive(accountId: string) {
    return this.rows.findOneBy({ userId: accountId, active: true });
  }

  get({ orgId, memberId }: Membership) {
    return this.rows.findOneByOrFail({ orgId, id: memberId });
  }

  /** The caller as they stand now. Refuses one who has been deactivated. */
  async requireActive(caller: Membership): Promise<MemberEntity> {
    const member = await this.get(caller);
    if (!member.active) throw new ApiError('deactivated');
    return member;
  }
}
