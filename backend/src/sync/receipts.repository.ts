import { days } from '@nestjs/throttler';
import type { LoggedOperation, OperationResult } from '@sternlight/domain';
import type { EntityManager } from 'typeorm';
import { validate as isUuid, v7 as timeOrdered } from 'uuid';
import type { ReceiptEntity } from '../database/entities/sync.ts';
import { byIndex, prepared } from '../database/prepared.ts';

/** Fewer operations than this are as quickly given a row each. */
const SHORTEST_RUN = 32;

type Stamps = [opId: string, stamp: string][];

/**
 * Keeps the answers to a long run of applied operations in one row, since a row for each is a
 * quarter of the database's work in a push. A receipt takes only ids that sort after all those of
 * its member's earlier receipts. So an id can lie in one receipt alone: the first that reaches it.
 */
export class ReceiptsRepository {
  /** How far the receipts reach, for each member whose results have been asked for. */
  private readonly reaches = new Map<string, string>();

  constructor(
    private readonly manager: EntityManager,
    private readonly now: number,
  ) {}

  async results(memberId: string, opIds: string[]): Promise<OperationResult[]> {
    const [last] = await prepared<Pick<ReceiptEntity, 'lastOpId'>[]>(
      this.manager,
      'SELECT "lastOpId" FROM receipts WHERE "memberId" = $1 ORDER BY "lastOpId" DESC LIMIT 1',
      [memberId],
    );
    const reach = last?.lastOpId ?? '';
    this.reaches.set(memberId, reach);
    const wanted = new Set(opIds.filter((opId) => opId <= reach));
    if (wanted.size === 0) return [];

    const receipts = await byIndex<Pick<ReceiptEntity, 'stamps'>[]>(
      this.manager,
      `SELECT stamps FROM receipts WHERE "memberId" = $1 AND "lastOpId" = ANY(ARRAY(
         SELECT (
           SELECT "lastOpId" FROM receipts WHERE "memberId" = $1 AND "lastOpId" >= wanted
           ORDER BY "lastOpId" LIMIT 1
         ) FROM unnest($2::text[]) wanted))`,
      [memberId, [...wanted]],
    );
    return receipts
      .flatMap(({ stamps }) => (JSON.parse(stamps) as Stamps).filter(([opId]) => wanted.has(opId)))
      .map(([opId, stamp]) => ({ opId, outcome: 'applied', stamp }));
  }

  /** Puts those of one member's newly applied operations that it can on a receipt. */
  issue(applied: LoggedOperation[]): { covered: Set<LoggedOperation>; stored: Promise<void> } {
    const memberId = applied[0]?.memberId ?? '';
    const reach = this.reaches.get(memberId);
    // An id from a clock that is years ahead would leave no room for later ones.
    const tomorrow = timeOrdered({ msecs: this.now + days(1) });
    const run = applied.filter(
      ({ opId }) => reach !== undefined && opId > reach && opId < tomorrow && isUuid(opId),
    );
    return run.length < SHORTEST_RUN
      ? { covered: new Set(), stored: Promise.resolve() }
      : { covered: new Set(run), stored: this.store(memberId, run) };
  }

  private async store(memberId: string, run: LoggedOperation[]): Promise<void> {
    const lastOpId = run.reduce((last, { opId }) => (opId > last ? opId : last), '');
    const stamps: Stamps = run.map(({ opId, stamp }) => [opId, stamp]);
    this.reaches.set(memberId, lastOpId);
    await prepared(
      this.manager,
      'INSERT INTO receipts ("memberId", "lastOpId", stamps) VALUES ($1, $2, $3)',
      [memberId, lastOpId, JSON.stringify(stamps)],
    );
  }
}
