import type { Fields } from '../records/registry.ts';
import type { Change, OperationResult, PullReply, WireRecord } from './wire.ts';

/** A record without the names of its fields. */
export type PackedRecord = [
  table: string,
  id: string,
  updatedAt: string,
  updatedBy: string,
  deleted: boolean,
  ...values: unknown[],
];
const FIRST_VALUE = 5;

/** A page that names each table's fields once, which halves the text to write, compress and read. */
export interface PackedReply extends Omit<PullReply, 'records'> {
  names: Record<string, readonly string[]>;
  rows: PackedRecord[];
}

export function unpackRecord(row: PackedRecord, names: readonly string[] = []): WireRecord {
  const fields: Fields = {};
  names.forEach((name, place) => (fields[name] = row[FIRST_VALUE + place]));
  return {
    table: row[0],
    id: row[1],
    fields,
    updatedAt: row[2],
    updatedBy: row[3],
    deleted: row[4],
  };
}

export const unpackReply = ({ names, rows, ...page }: PackedReply): PullReply => ({
  records: rows.map((row) => unpackRecord(row, names[row[0]])),
  ...page,
});

/** An applied operation's stamp alone, or a result in full. */
export type PackedResult = string | OperationResult;

/** Ids do not compress. The last result keeps its own, which ties the reply to its push. */
export const packResults = (results: OperationResult[]): PackedResult[] =>
  results.map((result) =>
    result.outcome === 'applied' && result !== results.at(-1) ? result.stamp : result,
  );

/** Gives each stamp the id of the operation that has its place among `changes`. */
export function unpackResults(results: PackedResult[], changes: Change[]): OperationResult[] {
  const opIds = [...new Set(changes.map(({ opId }) => opId))];
  return results.map((result, index) =>
    typeof result === 'string'
      ? { opId: opIds[index] ?? '', outcome: 'applied', stamp: result }
      : result,
  );
}
