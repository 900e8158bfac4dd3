import type { Edit, HoldReason, OperationResult, Problem } from '@sternlight/domain';
import type { Database } from '../database';
import { lift, RESTACK } from '../layers';

/** One thing a person did. */
export interface Operation {
  opId: string;
  edits: Edit[];
  /** By the device's clock. */
  madeAt: string;
  /** The server's time on the last page that had been pulled by then. */
  seenAt: string | null;
  /** Its place on the server's clock, once the server has answered. */
  stamp: string | null;
}

export interface HeldOperation extends Operation {
  reason: HoldReason;
  problems: Problem[];
}

type Stored<Value> = Omit<Value, 'edits' | 'problems'> & { edits: string; problems: string | null };

const revived = <Value>(row: Stored<Value>) => ({
  ...row,
  edits: JSON.parse(row.edits) as Edit[],
  problems: JSON.parse(row.problems ?? '[]') as Problem[],
});

/**
 * One member's write queue. An operation is `queued`, then `sent` once the server has applied it,
 * and `done` once a pull has brought back the outcome. Until then it lies on top of its records.
 * One that the server refuses is `held`, and lies on nothing.
 */
export class Outbox {
  constructor(
    private readonly database: Database,
    private readonly viewer: number,
    private readonly memberId: string,
  ) {}

  /** Queues operations in their order and shows their edits, in one transaction. */
  add(operations: readonly Pick<Operation, 'opId' | 'edits'>[], madeAt: string): Promise<void> {
    const meta = { updatedAt: madeAt, updatedBy: this.memberId };
    const queued = operations.map(({ opId, edits }) => [opId, JSON.stringify(edits)]);
    const layers = operations.flatMap(({ opId, edits }) =>
      edits.map(({ table, id, create, fields, deleted }) => ({
        opId,
        table,
        id,
        create,
        patch: { ...fields, ...meta, id, ...(deleted && { deleted }) },
      })),
    );
    return this.database.write([
      {
        sql: `INSERT INTO operations (viewer, opId, madeAt, edits, size, seenAt)
              SELECT slot, value ->> 0, ?2, value ->> 1, length(value ->> 1), seenAt
              FROM viewers, json_each(?3) WHERE slot = ?1 ORDER BY key`,
        params: [this.viewer, madeAt, JSON.stringify(queued)],
      },
      {
        sql: `INSERT INTO layers (viewer, opId, kind, id, creates, patch)
              SELECT ?1, value ->> 'opId', value ->> 'table', value ->> 'id', value ->> 'create',
                value -> 'patch'
              FROM json_each(?2)`,
        params: [this.viewer, JSON.stringify(layers)],
      },
      {
        sql: `INSERT INTO records (viewer, kind, id, stale)
              SELECT viewer, kind, id, 1 FROM layers WHERE opId IN (SELECT value FROM json_each(?))
              ON CONFLICT DO UPDATE SET stale = 1`,
        params: [JSON.stringify(operations.map(({ opId }) => opId))],
      },
      ...RESTACK,
    ]);
  }

  /** The oldest operations to send: at least one, and no more than about `characters` of edits. */
  async next(characters: number): Promise<Operation[]> {
    const rows = await this.database.read<Stored<Operation>>({
      sql: `SELECT opId, edits, madeAt, seenAt, stamp FROM operations WHERE seq IN (
              SELECT seq FROM (
                SELECT seq, sum(size) OVER (ORDER BY seq) - size AS ahead FROM (
                  SELECT seq, size FROM operations
                  WHERE viewer = ? AND (state = 'queued' OR retry = 1) ORDER BY seq LIMIT 2000
                )
              ) WHERE ahead < ?
            ) ORDER BY seq`,
      params: [this.viewer, characters],
    });
    return rows.map(revived<Operation>);
  }

  /** Takes in the server's answers. */
  settle(results: readonly OperationResult[], mark: string): Promise<void> {
    const params = [JSON.stringify(results)];
    return this.database.write([
      {
        sql: `UPDATE operations SET retry = 0, stamp = value ->> 'stamp',
                state = iif(value ->> 'outcome' = 'applied', 'sent', 'held'),
                reason = value ->> 'reason', problems = value -> 'problems'
              FROM json_each(?) WHERE opId = value ->> 'opId'`,
        params,
      },
      ...lift({
        sql: `SELECT value ->> 'opId' FROM json_each(?) WHERE value ->> 'outcome' = 'held'`,
        params,
      }),
      ...RESTACK,
      { sql: 'UPDATE viewers SET mark = ? WHERE slot = ?', params: [mark, this.viewer] },
    ]);
  }

  async awaitsConfirmation(): Promise<boolean> {
    const sent = await this.database.read({
      sql: `SELECT 1 FROM operations WHERE viewer = ? AND state = 'sent' LIMIT 1`,
      params: [this.viewer],
    });
    return sent.length > 0;
  }

  async held(): Promise<HeldOperation[]> {
    const rows = await this.database.read<Stored<HeldOperation>>({
      sql: `SELECT opId, edits, madeAt, seenAt, stamp, reason, problems FROM operations
            WHERE viewer = ? AND state = 'held' ORDER BY seq DESC`,
      params: [this.viewer],
    });
    return rows.map(revived<HeldOperation>);
  }

  /** Takes a held operation off the list, at the person's own wish. */
  dismiss(opId: string): Promise<void> {
    return this.database.write([
      {
        sql: `DELETE FROM operations WHERE viewer = ? AND opId = ? AND state = 'held'`,
        params: [this.viewer, opId],
      },
    ]);
  }

  async counts(): Promise<{ waiting: number; held: number }> {
    const count = 'SELECT count(*) FROM operations WHERE viewer = ?1 AND state =';
    const [counts] = await this.database.read<{ waiting: number; held: number }>({
      sql: `SELECT (${count} 'queued') AS waiting, (${count} 'held') AS held`,
      params: [this.viewer],
    });
    return counts ?? { waiting: 0, held: 0 };
  }
}
