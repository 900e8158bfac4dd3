import type { Table } from '@sternlight/domain';
import type { Column } from '../database/bulk-insert.ts';

/** A control character, which JSON text never contains. */
export const SEPARATOR = '\x1e';

/** These need no escapes, so the database need not quote them. */
const comesBare = ({ type, isArray }: Column) =>
  !isArray && (type === 'uuid' || type === 'date' || type === 'timestamptz');

/** The SQL for a column's value as JSON text, or bare. A null is empty. */
function textOf({ databaseName, type, isArray, isNullable }: Column): string {
  let value = `t."${databaseName}"`;
  if (isArray || type === 'text') value = `to_json(${value})`;
  else if (type === 'boolean') value = `${value}::text`;
  else if (type === 'timestamptz')
    value = `to_char(${value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  return isNullable ? `coalesce(${value}::text, '')` : value;
}

/**
 * Reads records as the JSON text that a pull sends. The database gives only the values, and the
 * names are put in here, since `row_to_json` takes twice as long.
 */
export function recordText(table: Table, meta: Column[], fields: Column[]) {
  const columns = [...meta, ...fields];
  const bare = columns.map(comesBare);
  const members = (some: Column[]) => some.map((each) => `"${each.propertyName}":?`).join();
  /** Each odd place is a value's. */
  const template = `{"table":"${table}",${members(meta)},"fields":{${members(fields)}}}`.split(
    /(\?)/,
  );

  return {
    /** The values of a row of `t` and then its kind, joined by `SEPARATOR`. */
    sql: `concat_ws('${SEPARATOR}', ${columns.map(textOf).join()}, '${table}')`,
    /** Picks one field that holds an id or a name out of the values, if the kind has it. */
    picker(field: string): (values: string[]) => string | null {
      const place = columns.findIndex(({ propertyName }) => propertyName === field);
      if (place < 0) return () => null;
      return (values) => (bare[place] ? values[place] : values[place]?.slice(1, -1)) || null;
    },
    json(values: string[]): string {
      bare.forEach((isBare, place) => {
        const value = values[place];
        template[2 * place + 1] = (isBare && value ? `"${value}"` : value) || 'null';
      });
      return template.join('');
    },
  };
}
