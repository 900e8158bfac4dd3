import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { byId } from '@sternlight/domain';
import DataLoader from 'dataloader';
import { subDays } from 'date-fns/subDays';
import { LessThanOrEqual, MoreThan, Not } from 'typeorm';
import { SessionEntity } from '../../database/entities/accounts.ts';
import { Repository } from '../../database/repository.ts';

export const SESSION_IDLE_DAYS = 180;

const idleLimit = () => subDays(new Date(), SESSION_IDLE_DAYS);

@Injectable()
export class SessionsRepository extends Repository {
  private readonly rows = this.manager.getRepository(SessionEntity);
  /** Every request looks a session up, so those that arrive together share one plain query. */
  private readonly live = new DataLoader(
    async (ids: readonly string[]) => {
      const found = byId(
        await this.manager.query<SessionEntity[]>(
          'SELECT * FROM sessions WHERE id = ANY($1) AND "lastUsedAt" > $2',
          [ids, idleLimit()],
        ),
      );
      return ids.map((id) => found.get(id));
    },
    { cache: false, batchScheduleFn: (load) => setImmediate(load) },
  );

  add(owner: Pick<SessionEntity, 'accountId' | 'orgId' | 'memberId' | 'deviceName'>) {
    const now = new Date();
    return this.rows.save({ ...owner, generation: 0, createdAt: now, lastUsedAt: now });
  }

  findLive(id: string) {
    return this.live.load(id);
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
