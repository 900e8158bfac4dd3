import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import type { ThrottlerStorage } from '@nestjs/throttler';
import { LessThanOrEqual, MoreThan } from 'typeorm';
import { RateCounterEntity } from '../database/entities/server.ts';
import { Repository } from '../database/repository.ts';

/** Counts in the database, so that a limit holds across processes and restarts. */
@Injectable()
export class CountersRepository extends Repository implements ThrottlerStorage {
  private readonly rows = this.manager.getRepository(RateCounterEntity);

  async increment(key: string, ttl: number, limit: number) {
    const now = Date.now();
    const [{ hits, resetsAt }] = await this.manager.query<[RateCounterEntity]>(
      `INSERT INTO rate_counters AS counter (key, hits, "resetsAt") VALUES ($1, 1, $3)
       ON CONFLICT (key) DO UPDATE SET
         hits = CASE WHEN counter."resetsAt" > $2 THEN counter.hits + 1 ELSE 1 END,
         "resetsAt" = CASE WHEN counter."resetsAt" > $2 THEN counter."resetsAt" ELSE $3 END
       RETURNING *`,
      [key, new Date(now), new Date(now + ttl)],
    );
    const secondsLeft = Math.ceil((resetsAt.getTime() - now) / 1000);
    return {
      totalHits: hits,
      isBlocked: hits > limit,
      timeToExpire: secondsLeft,
      timeToBlockExpire: secondsLeft,
    };
  }

  async refund(key: string): Promise<void> {
    await this.rows.decrement({ key, hits: MoreThan(0) }, 'hits', 1);
  }

  @Cron(CronExpression.EVERY_HOUR)
  async sweep(): Promise<void> {
    await this.rows.delete({ resetsAt: LessThanOrEqual(new Date()) });
  }
}
