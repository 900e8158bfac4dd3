import type { Fields, RecordOf, Table } from './registry.ts';

type Scalar = string | number | boolean | null;

/**
 * A question about one kind of record. Rules ask in these terms, so the same rule runs over a
 * device's SQLite, the server's PostgreSQL and a plain array. The clauses apply in this order.
 */
export interface Query<Row = Fields> {
  /** Tombstones are left out unless asked for. */
  withDeleted?: boolean;
  /** Each field equals its value, or one of a list of texts. */
  where?: { [Field in keyof Row]?: (Row[Field] & Scalar) | readonly (Row[Field] & string)[] };
  /** Both ends count. */
  range?: { field: keyof Row & string; from?: string | number; to?: string | number };
  /** For each value of `per`, only the records with the greatest `of`. Ties are all kept. */
  greatest?: { of: keyof Row & string; per: keyof Row & string };
  /** A date, instant or number that every record has. Sort names in JavaScript, by locale. */
  orderBy?: keyof Row & string;
  descending?: boolean;
  limit?: number;
}

/** Where rules read records from. */
export interface RecordSource {
  find<T extends Table>(table: T, query?: Query<RecordOf<T>>): Promise<RecordOf<T>[]>;
}
