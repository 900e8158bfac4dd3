import type { Query, Table } from '@sternlight/domain';
import type { SqlValue, Statement } from './database';

/** Field names come from the code, never from users. An index must spell them just as a query does. */
export const fieldSql = (name: string) => (name === 'id' ? 'id' : `shown ->> '${name}'`);

/** Translates a query into one statement, whose one row holds the records as a JSON list. */
export function selectRecords(viewer: number, table: Table, query: Query): Statement {
  const { withDeleted, where = {}, range, greatest, orderBy, descending, limit = -1 } = query;
  const params: SqlValue[] = [];
  const bind = (value: SqlValue) => `?${params.push(value)}`;

  const conditions = [
    `viewer = ${bind(viewer)} AND kind = '${table}'`,
    withDeleted ? 'shown IS NOT NULL' : `${fieldSql('deleted')} = 0`,
  ];
  const listed = greatest && where[greatest.per];
  const seeks = Array.isArray(listed);
  for (const [name, value] of Object.entries(where)) {
    if (value === undefined || (seeks && name === greatest?.per)) continue;
    conditions.push(
      typeof value === 'object' && value
        ? `${fieldSql(name)} IN (SELECT value FROM json_each(${bind(JSON.stringify(value))}))`
        : `${fieldSql(name)} IS ${bind(typeof value === 'boolean' ? Number(value) : value)}`,
    );
  }
  if (range?.from !== undefined) conditions.push(`${fieldSql(range.field)} >= ${bind(range.from)}`);
  if (range?.to !== undefined) conditions.push(`${fieldSql(range.field)} <= ${bind(range.to)}`);

  const matching = `records WHERE ${conditions.join(' AND ')}`;
  let from = matching;
  if (greatest) {
    const [of, per] = [fieldSql(greatest.of), fieldSql(greatest.per)];
    // Where the groups are listed, each one's greatest is a step in an index and no history is read.
    const tops = seeks
      ? `SELECT DISTINCT wanted.value AS per,
           (SELECT ${of} FROM ${matching} AND ${per} = wanted.value ORDER BY 1 DESC LIMIT 1) AS top
         FROM json_each(${bind(JSON.stringify(listed))}) AS wanted`
      : `SELECT ${per} AS per, max(${of}) AS top FROM ${matching} GROUP BY 1`;
    from = `(${tops}) CROSS JOIN ${matching} AND ${per} IS per AND ${of} = top`;
  }
  const order = orderBy ? `ORDER BY ${fieldSql(orderBy)} ${descending ? 'DESC' : ''}` : '';
  return {
    sql: `SELECT '[' || coalesce(group_concat(shown), '') || ']' AS list
          FROM (SELECT shown FROM ${from} ${order} LIMIT ${limit})`,
    params,
  };
}
