import { Injectable } from '@nestjs/common';
import type { CalendarDate } from '@sternlight/domain';
import type { DigestEntity } from '../database/entities/reminders.ts';
import { Repository } from '../database/repository.ts';

export interface Recipient extends DigestEntity {
  email: string;
}

@Injectable()
export class DigestsRepository extends Repository {
  /** Active members who have had no digest today. An unconfirmed address may be a stranger's. */
  awaiting(today: CalendarDate): Promise<Recipient[]> {
    return this.manager.query(
      `SELECT m."orgId", m.id AS "memberId", a.email, d."sentOn"::text, coalesce(d.told, '{}') AS told
       FROM members m
       JOIN accounts a ON a.id = m."userId" AND a."confirmedAt" IS NOT NULL
       LEFT JOIN digests d ON d."orgId" = m."orgId" AND d."memberId" = m.id
       WHERE m.active AND (d."sentOn" IS NULL OR d."sentOn" < $1)`,
      [today],
    );
  }

  /** Moves a digest on from how it was `seen`. False if another process has moved it first. */
  async advance(seen: DigestEntity, change: Partial<DigestEntity>): Promise<boolean> {
    const { orgId, memberId, sentOn, told } = { ...seen, ...change };
    const moved = await this.manager.query<unknown[]>(
      `INSERT INTO digests ("orgId", "memberId", "sentOn", told) VALUES ($1, $2, $3, $4)
       ON CONFLICT ("orgId", "memberId") DO UPDATE SET "sentOn" = excluded."sentOn", told = excluded.told
       WHERE digests."sentOn" IS NOT DISTINCT FROM $5 RETURNING 1`,
      [orgId, memberId, sentOn, JSON.stringify(told), seen.sentOn],
    );
    return moved.length > 0;
  }
}
