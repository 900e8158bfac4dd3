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
  for (const [name, value] of Object.entries(where)) {
    if (value === undefined) continue;
    conditions.push(
      typeof value === 'object' && value
        ? `${fieldSql(name)} IN (SELECT value FROM json_each(${bind(JSON.stringify(value))}))`
        : `${fieldSql(name)} IS ${bind(typeof value === 'boolean' ? Number(value) : value)}`,
    );
  }
  if (range?.from !== undefined) conditions.push(`${fieldSql(range.field)} >= ${bind(range.from)}`);
  if (range?.to !== undefined) conditions.push(`${fieldSql(range.field)} <= ${bind(range.to)}`);

  const matching = `records WHERE ${conditions.join(' AND ')}`;
  const from = greatest
    ? `(SELECT ${fieldSql(greatest.per)} AS per, max(${fieldSql(greatest.of)}) AS top
        FROM ${matching} GROUP BY 1)
       CROSS JOIN ${matching} AND ${fieldSql(greatest.per)} IS per AND ${fieldSql(greatest.of)} = top`
    : matching;
  const order = orderBy ? `ORDER BY ${fieldSql(orderBy)} ${descending ? 'DESC' : ''}` : '';
  return {
    sql: `SELECT '[' || coalesce(group_concat(shown), '') || ']' AS list
          FROM (SELECT shown FROM ${from} ${order} LIMIT ${bind(limit)})`,
    params,
  };
}
