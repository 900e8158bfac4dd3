import { Injectable } from '@nestjs/common';
import { IsNull } from 'typeorm';
import { AccountEntity } from '../../database/entities/accounts.ts';
import { Repository } from '../../database/repository.ts';

@Injectable()
export class AccountsRepository extends Repository {
  private readonly rows = this.manager.getRepository(AccountEntity);

  get(id: string) {
    return this.rows.findOneByOrFail({ id });
  }

  find(email: string) {
    return this.rows.findOneBy({ email });
  }

  /** Whatever starts a session or changes a password holds this lock until it commits. */
  lock(email: string) {
    return this.rows.findOne({ where: { email }, lock: { mode: 'for_no_key_update' } });
  }

  /** Locks the account, unless its password has changed since it was checked. */
  async lockUnchanged(checked: Pick<AccountEntity, 'email' | 'passwordHash'>) {
    const account = await this.lock(checked.email);
    return account?.passwordHash === checked.passwordHash ? account : null;
  }

  /** Does nothing if the address is taken. */
  async add({ email, passwordHash }: Pick<AccountEntity, 'email' | 'passwordHash'>): Promise<void> {
    const account = { email, passwordHash, createdAt: new Date() };
    await this.rows.createQueryBuilder().insert().values(account).orIgnore().execute();
  }

  async setPasswordHash(id: string, passwordHash: string | null): Promise<void> {
    await this.rows.update({ id }, { passwordHash });
  }

  async confirm(id: string): Promise<void> {
    await this.rows.update({ id, confirmedAt: IsNull() }, { confirmedAt: new Date() });
  }
}
