import type { Entry, LoggedOperation, OperationResult, Problem } from '@sternlight/domain';
import type { EntityManager } from 'typeorm';
import { bulkInsert, properties } from '../database/bulk-insert.ts';
import { OperationEntity } from '../database/entities/sync.ts';
import { byIndex } from '../database/prepared.ts';
import { ReceiptsRepository } from './receipts.repository.ts';

/** The log's columns that depend on how an operation was judged. */
const JUDGED = {
  ...properties('outcome', 'reason', 'problems', 'handedIn'),
  changes: ({ outcome, changes }: LoggedOperation) => (outcome === 'held' ? changes : null),
};

/** The answers that operations have had, as one locked transaction sees them. */
export class OperationsRepository {
  private readonly receipts: ReceiptsRepository;

  constructor(
    private readonly manager: EntityManager,
    private readonly orgId: string,
    private readonly now: number,
  ) {
    this.receipts = new ReceiptsRepository(manager, now);
  }

  async results(memberId: string, opIds: string[]): Promise<OperationResult[]> {
    const found = [this.inRows(memberId, opIds), this.receipts.results(memberId, opIds)];
    return (await Promise.all(found)).flat();
  }

  /** An operation that is judged again, having been held, takes a new place in the log. */
  log({ operations, replaced }: Entry): Promise<void>[] {
    const isKnown = ({ opId }: LoggedOperation) => replaced.has(opId);
    const { covered, stored } = this.receipts.issue(
      operations.filter((each) => each.outcome === 'applied' && !isKnown(each)),
    );
    const receivedAt = new Date(this.now).toISOString();
    const rows = bulkInsert(
      this.manager,
      OperationEntity,
      operations.filter((each) => !covered.has(each)),
      {
        ...JUDGED,
        orgId: () => this.orgId,
        receivedAt: () => receivedAt,
        ...properties('memberId', 'opId', 'stamp'),
      },
      operations.some(isKnown) ? ['arrival', ...Object.keys(JUDGED)] : undefined,
    );
    return [stored, rows];
  }

  private async inRows(memberId: string, opIds: string[]): Promise<OperationResult[]> {
    const known = await byIndex<(Omit<OperationEntity, 'stamp'> & { stamp: Date })[]>(
      this.manager,
      `SELECT "opId", outcome, reason, problems, stamp FROM operations
       WHERE "memberId" = $1 AND "opId" = ANY(ARRAY(SELECT json_array_elements_text($2)))`,
      [memberId, JSON.stringify(opIds)],
    );
    return known.map(({ opId, outcome, reason, problems, stamp }) => ({
      opId,
      outcome,
      ...(reason && problems && { reason, problems: JSON.parse(problems) as Problem[] }),
      stamp: stamp.toISOString(),
    }));
  }
}
