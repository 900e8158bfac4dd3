import {
  flatten,
  groupBy,
  unpackRecord,
  type Entry,
  type Horizon,
  type PackedRecord,
  type Query,
  type RecordOf,
  type RecordSource,
  type StoredRecord,
  type Table,
} from '@sternlight/domain';
import type { EntityManager } from 'typeorm';
import { arrayOf } from '../database/arrays.ts';
import { bulkInsert, properties } from '../database/bulk-insert.ts';
import { byIndex } from '../database/prepared.ts';
import type { RecordTable, RecordTables } from './record-tables.ts';

type Row = Pick<StoredRecord, 'stamps'> & { text: string };

const selecting = ({ packed }: RecordTable) => `SELECT ${packed} AS text, t.stamps`;

const recordsIn = (rows: Row[], { table, fields }: RecordTable) =>
  rows.map(({ text, stamps }): StoredRecord =>
    Object.assign(unpackRecord(JSON.parse(text) as PackedRecord, fields), { table, stamps }),
  );

/**
 * The rows of organisation $1 whose `field` is in $2, by an index on that field. Where its
 * statistics know little of the organisation, the planner would sooner read its every row. So an id
 * is looked up before the organisation is checked, and any other field in the index's order.
 */
function lookupOf(kind: RecordTable, field: string): string {
  const column = kind.column(field);
  return field === 'id'
    ? `(SELECT * FROM ${kind.name} WHERE id = ANY((SELECT $2::uuid[])::uuid[]) OFFSET 0) t
       WHERE t."orgId" = $1`
    : `unnest($2::${kind.typeOf(field)}[]) wanted, LATERAL (
         SELECT * FROM ${kind.name} t
         WHERE t."orgId" = (SELECT $1::uuid) AND ${column} BETWEEN wanted AND wanted
         ORDER BY ${column} OFFSET 0
       ) t`;
}

/** One organisation's records, of every kind. */
export class RecordsRepository implements RecordSource {
  constructor(
    private readonly manager: EntityManager,
    private readonly tables: RecordTables,
    private readonly orgId: string,
  ) {}

  async find<T extends Table>(table: T, query: Query<RecordOf<T>> = {}): Promise<RecordOf<T>[]> {
    return (await this.stored(table, query)).map(flatten<T>);
  }

  async stored(table: Table, query: Query): Promise<StoredRecord[]> {
    const { withDeleted, where = {}, range, greatest, orderBy, descending, limit = null } = query;
    const kind = this.tables.of[table];
    const params: unknown[] = [];
    const bind = (value: unknown) => `$${params.push(value)}`;

    const conditions = [
      `t."orgId" = ${bind(this.orgId)}`,
      ...(withDeleted ? [] : ['NOT t.deleted']),
    ];
    for (const [name, value] of Object.entries(where)) {
      if (value === undefined) continue;
      conditions.push(
        `${kind.column(name)} ${value === null ? 'IS NULL' : `= ANY(${bind([value].flat())})`}`,
      );
    }
    if (range?.from !== undefined)
      conditions.push(`${kind.column(range.field)} >= ${bind(range.from)}`);
    if (range?.to !== undefined)
      conditions.push(`${kind.column(range.field)} <= ${bind(range.to)}`);
    if (greatest) {
      const [of, per] = [kind.column(greatest.of), kind.column(greatest.per)];
      conditions.push(`t.id IN (SELECT id FROM (
        SELECT t.id, rank() OVER (PARTITION BY ${per} ORDER BY ${of} DESC) FROM ${kind.name} t
        WHERE ${conditions.join(' AND ')} AND ${of} IS NOT NULL) ranked WHERE rank = 1)`);
    }

    const order = orderBy ? `ORDER BY ${kind.column(orderBy)} ${descending ? 'DESC' : ''}` : '';
    const clauses = `WHERE ${conditions.join(' AND ')} ${order} LIMIT ${bind(limit)}`;
    const text = `${selecting(kind)} FROM ${kind.name} t ${clauses}`;
    return recordsIn(await this.manager.query<Row[]>(text, params), kind);
  }

  /** The records, tombstones too, whose `field` is one of `values`. */
  async matching(table: Table, field: string, values: string[]): Promise<StoredRecord[]> {
    const kind = this.tables.of[table];
    const rows = await byIndex<Row[]>(
      this.manager,
      `${selecting(kind)} FROM ${lookupOf(kind, field)}`,
      [this.orgId, arrayOf(kind.typeOf(field), [values])],
    );
    return recordsIn(rows, kind);
  }

  scan(after: number, upTo: number, horizon?: Horizon) {
    return this.tables.scan(this.manager, this.orgId, after, upTo, horizon);
  }

  /** Sends a statement for each kind, and gives them in that order. */
  store({ records, replaced }: Entry, nextNumber: () => number): Promise<void>[] {
    return [...groupBy(records, ({ table }) => table)].map(([table, rows]) => {
      const { entity, fields } = this.tables.of[table];
      const changing: Record<string, (record: StoredRecord) => unknown> = {
        seq: nextNumber,
        ...properties('stamps', 'updatedAt', 'updatedBy', 'deleted'),
      };
      for (const name of fields) changing[name] = (record) => record.fields[name];
      return bulkInsert(
        this.manager,
        entity.target,
        rows,
        { ...changing, orgId: () => this.orgId, id: ({ id }) => id },
        rows.some(({ id }) => replaced.has(id)) ? Object.keys(changing) : undefined,
      );
    });
  }

  /** Gives these members' personal records the numbers that follow `head`, and the last one used. */
  async renumber(memberIds: string[], head: number): Promise<number> {
    if (memberIds.length === 0) return head;
    for (const { name } of this.tables.all.filter(({ fields }) => fields.includes('memberId'))) {
      const [, count] = await this.manager.query<[unknown, number]>(
        `UPDATE ${name} t SET seq = $3 + theirs.place FROM (
           SELECT id, row_number() OVER (ORDER BY seq) AS place FROM ${name}
           WHERE "orgId" = $1 AND "memberId" = ANY($2)
         ) theirs WHERE t."orgId" = $1 AND t.id = theirs.id`,
        [this.orgId, memberIds, head],
      );
      head += count;
    }
    return head;
  }
}
