import { Injectable } from '@nestjs/common';
import { ApiError } from '../core/errors.ts';
import { CountersRepository } from './counters.repository.ts';
import type { Limit } from './limits.ts';

/** Call it outside any transaction: a count must outlive the refusal that follows it. */
@Injectable()
export class LimitsService {
  constructor(private readonly counters: CountersRepository) {}

  /** Counts one use against each limit in turn, and refuses at the first that is spent. */
  async spend(limits: Limit[]): Promise<void> {
    for (const { key, ttl, limit } of limits) {
      const { isBlocked, timeToExpire } = await this.counters.increment(key, ttl, limit);
      if (isBlocked) throw new ApiError('rate_limited', { retryAfterSeconds: timeToExpire });
    }
  }

  /**
   * Makes a guess, which counts only if it is wrong, that is, gives nothing or false.
   * It is paid for first and refunded after, so that guesses sent all at once are limited too.
   */
  async guess<Found>(limits: Limit[], attempt: () => Promise<Found>): Promise<Found> {
    await this.spend(limits);
    const found = await attempt();
    if (found) await Promise.all(limits.map(({ key }) => this.counters.refund(key)));
    return found;
  }
}
