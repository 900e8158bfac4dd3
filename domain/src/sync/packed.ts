import type { Fields } from '../records/registry.ts';
import type { PullReply, WireRecord } from './wire.ts';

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
