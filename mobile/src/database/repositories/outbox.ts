import {
  SYNC_LIMITS,
  type Edit,
  type HoldReason,
  type OperationResult,
  type Problem,
} from '@sternlight/domain';
import type { Database, Statement } from '../database';
import { lift, RESTACK } from '../layers';

/** One thing a person did. */
export interface Operation {
  /** Its place in the queue. */
  seq: number;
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

/** An operation as JSON text. Its edits and problems are that already, and are not read here. */
const AS_JSON = `'{"edits":' || edits || ',"problems":' || coalesce(problems, '[]') || ',' || substr(json_object(
  'seq', seq, 'opId', opId, 'madeAt', madeAt, 'seenAt', seenAt, 'stamp', stamp, 'reason', reason), 2)`;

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

  /** The oldest to send, or those `after` one: at least one, and about `characters` of edits at most. */
  next(characters: number, after?: Operation): Promise<Operation[]> {
    return this.list({
      sql: `seq IN (
              SELECT seq FROM (
                SELECT seq, sum(size) OVER (ORDER BY seq) - size AS ahead FROM (
                  SELECT seq, size FROM operations
                  WHERE viewer = ? AND seq > ? AND (state = 'queued' OR retry = 1)
                  ORDER BY seq LIMIT ${SYNC_LIMITS.changes}
                )
              ) WHERE ahead < ?
            )`,
      params: [this.viewer, after?.seq ?? 0, characters],
    });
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
    const condition = { sql: `viewer = ? AND state = 'held'`, params: [this.viewer] };
    return (await this.list<HeldOperation>(condition)).reverse();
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

  /** Oldest first. They come in one row, since each row is costly to bring from SQLite's thread. */
  private async list<Listed extends Operation>({ sql, params }: Statement): Promise<Listed[]> {
    const [found] = await this.database.read<{ list: string | null }>({
      sql: `SELECT group_concat(${AS_JSON}) AS list FROM operations WHERE ${sql}`,
      params,
    });
    return (JSON.parse(`[${found?.list ?? ''}]`) as Listed[]).sort((a, b) => a.seq - b.seq);
  }
}
