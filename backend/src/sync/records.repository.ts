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
import { uuidArray } from '../database/arrays.ts';
import { bulkInsert, properties } from '../database/bulk-insert.ts';
import { byIndex } from '../database/prepared.ts';
import type { RecordTable, RecordTables } from './record-tables.ts';

type Row = Pick<StoredRecord, 'stamps'> & { text: string };

const selecting = ({ packed }: RecordTable) => `SELECT ${packed} AS text, t.stamps`;

const recordsIn = (rows: Row[], { table, fields }: RecordTable) =>
  rows.map(({ text, stamps }): StoredRecord =>
    Object.assign(unpackRecord(JSON.parse(text) as PackedRecord, fields), { table, stamps }),
  );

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

  /**
   * The records, tombstones too, whose `field` is one of `values`, by one index lookup for each.
   * Where its statistics know little of the organisation, the planner would sooner read its every
   * row for each value. So it is not told which one that is, and is asked for the index's order.
   */
  async matching(table: Table, field: string, values: string[]): Promise<StoredRecord[]> {
    const kind = this.tables.of[table];
    const [column, type] = [kind.column(field), kind.typeOf(field)];
    const rows = await byIndex<Row[]>(
      this.manager,
      `${selecting(kind)} FROM unnest($2::${type}[]) wanted, LATERAL (
         SELECT * FROM ${kind.name} t
         WHERE t."orgId" = (SELECT $1::uuid) AND ${column} BETWEEN wanted AND wanted
         ORDER BY ${column} OFFSET 0
       ) t`,
      [this.orgId, type === 'uuid' ? uuidArray(values) : values],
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
