import {
  byId,
  flatten,
  groupBy,
  isAshore,
  kindOf,
  may,
  TABLES,
  type Member,
  type PullReply,
  type Table,
} from '@sternlight/domain';
import type { Database, Statement } from '../database';
import { drop, lift, LIFT_ARRIVED, RESTACK } from '../layers';

/** How long finished operations are kept, to replay to a server that was restored from backup. */
export const REPLAY_DAYS = 90;

/** Where one member stands with the server. */
export interface Position {
  deviceId: string;
  cursor: string;
  mark: string;
  /** When a push and a pull last both succeeded. */
  syncedAt: string | null;
  /** How many pulls from the start there have been. */
  epoch: number;
  /** A pull from the start is under way; what it does not bring is dropped at its end. */
  needsSweep: number;
  /** The crew has changed, so someone's personal records may have to go. */
  needsPrune: number;
}

export interface ReadyPage {
  statements: Statement[];
  /** Those of its records. */
  tables: string[];
}

const PERSONAL_TABLES = TABLES.filter((table) => 'memberId' in kindOf(table).schema.shape);
const PERSONAL = `viewer = ?1 AND kind IN (${PERSONAL_TABLES.map((table) => `'${table}'`).join()})`;
const SCOPE = `json_array(
  kind, confirmed ->> 'vesselId', confirmed ->> 'memberId', confirmed ->> 'parentTable')`;
type Scope = [Table, string | null, string | null, string | null];

/** Stores what one member pulls. */
export class Inbox {
  constructor(
    private readonly database: Database,
    private readonly viewer: number,
    private readonly memberId: string,
  ) {}

  async position(): Promise<Position> {
    const [position] = await this.database.read<Position>({
      sql: 'SELECT * FROM viewers WHERE slot = ?',
      params: [this.viewer],
    });
    if (!position) throw new Error('This member has no place in the database.');
    return position;
  }

  /** Makes a page ready to store with its cursor. That fails if the cursor has moved from `since`. */
  ready(page: PullReply, since: string): ReadyPage {
    const restarts = Number(page.reset || since === '');
    const tables = groupBy(page.records, ({ table }) => table);
    const crewChanged = Number(tables.has('members'));
    const statements = [
      {
        sql: `UPDATE viewers SET cursor = iif(cursor = ?2, ?3, NULL), mark = ?4, epoch = epoch + ?5,
                needsSweep = needsSweep OR ?5,
                needsPrune = needsPrune OR ?6, seenAt = ?7
              WHERE slot = ?1`,
        params: [
          this.viewer,
          since,
          page.cursor,
          page.mark,
          restarts,
          crewChanged,
          page.serverTime,
        ],
      },
      ...[...tables].map(([table, records]) => ({
        // Without the `OFFSET`, SQLite would write out each record's text once for every use of it.
        sql: `INSERT INTO records (viewer, kind, id, confirmed, epoch)
              SELECT ?1, ?2, value ->> 'id', value, (SELECT epoch FROM viewers WHERE slot = ?1)
              FROM (SELECT value FROM json_each(?3) LIMIT -1 OFFSET 0) WHERE true
              ON CONFLICT DO UPDATE SET confirmed = excluded.confirmed, epoch = excluded.epoch,
                stale = local IS NOT NULL OR confirmed IS NULL`,
        params: [this.viewer, table, JSON.stringify(records.map(flatten))],
      })),
      LIFT_ARRIVED,
      ...RESTACK,
      {
        // What was held for lack of another record may apply now that more has arrived.
        sql: `UPDATE operations SET retry = 1
              WHERE viewer = ? AND state = 'held' AND reason = 'missing' AND ?`,
        params: [this.viewer, page.records.length],
      },
    ];
    return { statements, tables: [...tables.keys()] };
  }

  /** Stores all of these pages, or none. */
  store(pages: ReadyPage[]): Promise<void> {
    return this.database.write(pages.flatMap(({ statements }) => statements));
  }

  /**
   * Ends a pull: drops what the member may no longer have, and retires what is now confirmed.
   * Gives the tables that this may have changed.
   */
  async finish(serverTime: string, syncedAt: string | null): Promise<string[]> {
    const { epoch, needsSweep, needsPrune } = await this.position();
    const params = [this.viewer];
    const outdated = 'viewer = ?1 AND epoch < (SELECT epoch FROM viewers WHERE slot = ?1)';
    const drops = [
      ...(needsSweep && epoch > 1 ? drop({ sql: outdated, params }) : []),
      ...(needsPrune ? await this.dropLeavers() : []),
    ];
    const sent = `SELECT opId FROM operations WHERE viewer = ? AND state = 'sent'`;
    const layered = await this.database.read<{ kind: string }>({
      sql: `SELECT DISTINCT kind FROM layers WHERE opId IN (${sent})`,
      params,
    });
    await this.database.write([
      ...drops,
      ...lift({ sql: sent, params }),
      ...RESTACK,
      { sql: `UPDATE operations SET state = 'done' WHERE viewer = ? AND state = 'sent'`, params },
      {
        sql: `DELETE FROM operations
              WHERE viewer = ? AND state = 'done' AND stamp < date(?, '-${REPLAY_DAYS} days')`,
        params: [this.viewer, serverTime],
      },
      {
        sql: `UPDATE viewers SET syncedAt = coalesce(?2, syncedAt), needsSweep = 0, needsPrune = 0
              WHERE slot = ?1 AND cursor != ''`,
        params: [this.viewer, syncedAt],
      },
    ]);
    return needsSweep || drops.length > 0 ? TABLES : layered.map(({ kind }) => kind);
  }

  /** For a restored server: sends every kept operation again, and then pulls from the start. */
  rewind(): Promise<void> {
    const params = [this.viewer];
    return this.database.write([
      {
        sql: `UPDATE operations SET retry = 1 WHERE viewer = ? AND state IN ('sent', 'done')`,
        params,
      },
      { sql: `UPDATE viewers SET cursor = '', mark = '' WHERE slot = ?`, params },
    ]);
  }

  /** Forgets all that came from the server. The member's own operations stay. */
  clear(): Promise<void> {
    const params = [this.viewer];
    return this.database.write([
      ...drop({ sql: 'viewer = ?', params }),
      ...RESTACK,
      { sql: `UPDATE viewers SET cursor = '', syncedAt = NULL WHERE slot = ?`, params },
    ]);
  }

  /** Applies the server's read rule, on the server's word of who serves where, to personal records. */
  private async dropLeavers(): Promise<Statement[]> {
    const params = [this.viewer];
    const roster = await this.database.read<{ confirmed: string }>({
      sql: `SELECT confirmed FROM records
            WHERE viewer = ? AND kind = 'members' AND confirmed IS NOT NULL`,
      params,
    });
    const members = byId(roster.map(({ confirmed }) => JSON.parse(confirmed) as Member));
    const me = members.get(this.memberId);
    // What shore staff may read does not depend on who serves where.
    if (!me || isAshore(me.role)) return [];

    const scopes = await this.database.read<{ scope: string }>({
      sql: `SELECT DISTINCT ${SCOPE} AS scope FROM records WHERE ${PERSONAL} AND confirmed IS NOT NULL`,
      params,
    });
    return scopes.flatMap(({ scope }) => {
      const [table, vesselId, memberId, parentTable] = JSON.parse(scope) as Scope;
      return may({ me, members }, 'read', table, { vesselId, memberId, parentTable })
        ? []
        : drop({
            sql: `viewer = ? AND kind = ? AND ${SCOPE} = ?`,
            params: [...params, table, scope],
          });
    });
  }
}
