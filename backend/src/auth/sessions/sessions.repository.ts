import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { subDays } from 'date-fns/subDays';
import { LessThanOrEqual, MoreThan, Not } from 'typeorm';
import { SessionEntity } from '../../database/entities/accounts.ts';
import { Repository } from '../../database/repository.ts';

export const SESSION_IDLE_DAYS = 180;

const idleLimit = () => subDays(new Date(), SESSION_IDLE_DAYS);

@Injectable()
export class SessionsRepository extends Repository {
  private readonly rows = this.manager.getRepository(SessionEntity);

  add(owner: Pick<SessionEntity, 'accountId' | 'orgId' | 'memberId' | 'deviceName'>) {
    const now = new Date();
    return this.rows.save({ ...owner, generation: 0, createdAt: now, lastUsedAt: now });
  }

  /** Every request asks this, so it is spared the query builder. */
  async findLive(id: string) {
    const [session] = await this.manager.query<SessionEntity[]>(
      'SELECT * FROM sessions WHERE id = $1 AND "lastUsedAt" > $2',
      [id, idleLimit()],
    );
    return session;
  }

  listLive(accountId: string) {
    return this.rows.find({
      where: { accountId, lastUsedAt: MoreThan(idleLimit()) },
      order: { lastUsedAt: 'DESC' },
    });
  }

  /** Makes `generation` the newest. False when a later one has been handed out already. */
  async advance(id: string, generation: number): Promise<boolean> {
    const { affected } = await this.rows.update(
      { id, generation: LessThanOrEqual(generation) },
      { generation, lastUsedAt: new Date() },
    );
    return affected === 1;
  }

  async end(which: { id: string; accountId?: string }): Promise<boolean> {
    return (await this.rows.delete(which)).affected === 1;
  }

  async endAll(accountId: string, { except }: { except?: string } = {}): Promise<void> {
    await this.rows.delete({ accountId, ...(except && { id: Not(except) }) });
  }

  @Cron(CronExpression.EVERY_HOUR)
  async sweep(): Promise<void> {
    await this.rows.delete({ lastUsedAt: LessThanOrEqual(idleLimit()) });
  }
}
