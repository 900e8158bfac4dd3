import type { EntityManager, EntityMetadata, EntityTarget } from 'typeorm';
import { arrayOf } from './arrays.ts';
import { prepared } from './prepared.ts';

type Column = EntityMetadata['columns'][number];

/** Adds a parameter and names it. */
type Bind = (value: unknown) => string;

const each = (type: string, values: unknown[], bind: Bind) =>
  `unnest(${bind(arrayOf(type, [values]))}::${type}[])`;

/** Slices of one long array, since an array of arrays must be square. A null bound gives null. */
function eachList(type: string, lists: (unknown[] | null)[], bind: Bind): string {
  if (type === 'text') {
    // Texts differ in length, so each slice would step over all those before it.
    const literals = lists.map((list) => list && arrayOf(type, [list]));
    return `${each(type, literals, bind)}::text[]`;
  }
  let end = 0;
  const ends = lists.map((list) => list && (end += list.length));
  const starts = lists.map((list, index) => list && Number(ends[index]) - list.length + 1);
  const present = lists.filter((list) => list !== null);
  const all = `${bind(arrayOf(type, present))}::${type}[]`;
  return `(${all})[${each('integer', starts, bind)}:${each('integer', ends, bind)}]`;
}

/** The expression that gives a column's values in turn. */
function sourceOf(column: Column, values: unknown[], bind: Bind): string {
  const type = String(column.type);
  if (column.isArray) return eachList(type, values as (unknown[] | null)[], bind);
  if (values.some((value) => value && typeof value === 'object')) {
    // As lines of their own, since quoting JSON is slow at both ends.
    const lines = values.map((value) => JSON.stringify(value)).join('\n');
    return `string_to_table(${bind(Buffer.from(lines))}, E'\\n', 'null')::${type}`;
  }
  if (values.every((value) => value === values[0])) return `${bind(values[0])}::${type}`;
  return each(type, values, bind);
}

/** For the columns whose values are a row's properties of the same names. */
export const properties = <Name extends string>(...names: Name[]) =>
  Object.fromEntries(
    names.map((name) => [name, (row: Partial<Record<Name, unknown>>) => row[name]]),
  );

/**
 * Inserts rows with one statement, sent a column at a time: PostgreSQL reads that twice as fast as
 * a JSON object for each row. `columns` says how to get each value, and an object is stored as JSON.
 * With `replace`, which is slower, a row whose key is taken overwrites those columns.
 */
export async function bulkInsert<Row>(
  manager: EntityManager,
  target: EntityTarget<object>,
  rows: readonly Row[],
  columns: Record<string, (row: Row) => unknown>,
  replace?: readonly string[],
): Promise<void> {
  if (rows.length === 0) return;
  const entity = manager.dataSource.getMetadata(target);
  const params: unknown[] = [];
  const bind = (value: unknown) => `$${params.push(value)}`;
  const given = entity.columns.flatMap((column) => {
    const valueOf = columns[column.propertyName];
    if (!valueOf) return [];
    const values = rows.map((row) => valueOf(row) ?? null);
    return { name: `"${column.databaseName}"`, source: sourceOf(column, values, bind) };
  });
  const key = entity.primaryColumns.map(({ databaseName }) => `"${databaseName}"`);
  const updates = replace?.map((name) => `"${name}" = excluded."${name}"`);
  await prepared(
    manager,
    `INSERT INTO "${entity.tableName}" (${given.map(({ name }) => name).join()})
     SELECT ${given.map(({ source }) => source).join()}
     ${updates ? `ON CONFLICT (${key.join()}) DO UPDATE SET ${updates.join()}` : ''}`,
    params,
  );
}
