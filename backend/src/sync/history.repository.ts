import {
  ascending,
  type AppliedOperation,
  type HistoryEntry,
  type HistoryRequest,
} from '@sternlight/domain';
import { Any, type EntityManager } from 'typeorm';
import { bulkInsert, properties } from '../database/bulk-insert.ts';
import { HistoryEntity } from '../database/entities/sync.ts';
import { byIndex } from '../database/prepared.ts';

/** A row and its indexes for each operation would be a quarter of all the work of a large push. */
const RECORDS_PER_ROW = 32;
const ROWS_PER_READ = 25;
/** How many rows are looked through for entries that the caller may read. */
const LOOK_BACK = 500;

interface Run {
  memberId: string;
  vesselId: string | null | undefined;
  stamp: string;
  recordIds: string[];
  entries: Pick<HistoryEntry, 'at' | 'effects'>[];
}

function runsOf(operations: AppliedOperation[]): Run[] {
  const runs: Run[] = [];
  for (const { memberId, stamp, changes: effects } of operations) {
    const vesselId = effects
      .map(({ table, id, scope }) => (table === 'vessels' ? id : scope.vesselId))
      .find(Boolean);
    let run = runs.at(-1);
    if (
      run?.memberId !== memberId ||
      run.vesselId !== vesselId ||
      run.recordIds.length + effects.length > RECORDS_PER_ROW
    )
      runs.push((run = { memberId, vesselId, stamp, recordIds: [], entries: [] }));
    if (stamp > run.stamp) run.stamp = stamp;
    for (const { id } of effects) run.recordIds.push(id);
    run.entries.push({ at: stamp, effects });
  }
  return runs;
}

const entriesIn = ({ memberId, receivedAt, entries }: HistoryEntity): HistoryEntry[] =>
  (JSON.parse(entries) as Run['entries'])
    .map((each) => ({ memberId, receivedAt, ...each }))
    .reverse();

/** What one organisation's applied operations did. */
export class HistoryRepository {
  constructor(
    private readonly manager: EntityManager,
    private readonly orgId: string,
  ) {}

  add(operations: AppliedOperation[], receivedAt: string): Promise<void> {
    return bulkInsert(this.manager, HistoryEntity, runsOf(operations), {
      orgId: () => this.orgId,
      receivedAt: () => receivedAt,
      ...properties('memberId', 'vesselId', 'stamp', 'recordIds', 'entries'),
    });
  }

  /** The latest entries that `sift` lets through, newest first. */
  async latest(
    request: HistoryRequest,
    sift: (entries: HistoryEntry[]) => HistoryEntry[],
  ): Promise<HistoryEntry[]> {
    const unread = await this.rowsFor(request);
    const found: HistoryEntry[] = [];
    // No row holds an entry later than its own stamp.
    while (unread[0] && unread[0].stamp.toISOString() > (found[request.limit - 1]?.at ?? '')) {
      const rows = await this.manager.find(HistoryEntity, {
        where: { arrival: Any(unread.splice(0, ROWS_PER_READ).map(({ arrival }) => arrival)) },
        order: { stamp: 'DESC', arrival: 'DESC' },
      });
      found.push(...sift(rows.flatMap(entriesIn)));
      found.sort((a, b) => ascending(b.at, a.at) || ascending(b.receivedAt, a.receivedAt));
    }
    return found.slice(0, request.limit);
  }

  /** Left to itself, the planner would compare the ids with those of every row, for seconds. */
  private rowsFor({ ids, vesselId }: HistoryRequest) {
    return byIndex<{ arrival: string; stamp: Date }[]>(
      this.manager,
      `SELECT arrival, stamp FROM (
         SELECT * FROM history WHERE ${ids ? '"recordIds" && $2 OFFSET 0' : '"vesselId" = $2'}
       ) matching WHERE "orgId" = $1 ORDER BY stamp DESC, arrival DESC LIMIT ${LOOK_BACK}`,
      [this.orgId, ids ?? vesselId],
    );
  }
}
