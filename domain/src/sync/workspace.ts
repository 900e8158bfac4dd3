import * as field from '../records/fields.ts';
import type { Table } from '../records/registry.ts';
import { groupBy } from '../rules/collections.ts';
import type { Book, StoredRecord } from './book.ts';

interface Lookup {
  table: Table;
  field: string;
  value: string;
}

type Index = Map<unknown, Set<string>>;

const keyOf = (table: Table, id: string) => `${table}/${id}`;

/** The records that a push has loaded, with its own writes laid over them. */
export class Workspace {
  private readonly written = new Map<string, StoredRecord>();
  private undo = new Map<string, StoredRecord | undefined>();
  private readonly indexes = new Map<Table, Map<string, Index>>();

  constructor(
    private readonly loaded: ReadonlyMap<string, StoredRecord>,
    private readonly need: (lookup: Lookup) => void,
  ) {}

  get(table: Table, id: string): StoredRecord | undefined {
    const key = keyOf(table, id);
    const record = this.written.get(key) ?? this.loaded.get(key);
    if (!record) this.need({ table, field: 'id', value: id });
    return record;
  }

  where(table: Table, field: string, value: string): StoredRecord[] {
    this.need({ table, field, value });
    return [...(this.index(table, field).get(value) ?? [])]
      .flatMap((key) => this.written.get(key) ?? this.loaded.get(key) ?? [])
      .filter((record) => !record.deleted && record.fields[field] === value);
  }

  put(record: StoredRecord): void {
    const key = keyOf(record.table, record.id);
    if (!this.undo.has(key)) this.undo.set(key, this.written.get(key));
    this.written.set(key, record);
    this.indexes.get(record.table)?.forEach((index, field) => file(record, field, index));
  }

  /** Keeps what was put since the last commit or rollback. */
  commit(): void {
    this.undo = new Map();
  }

  rollback(): void {
    for (const [key, record] of this.undo) {
      if (record) this.written.set(key, record);
      else this.written.delete(key);
    }
    this.commit();
  }

  writes(): { before: StoredRecord | undefined; after: StoredRecord }[] {
    return [...this.written].map(([key, after]) => ({ before: this.loaded.get(key), after }));
  }

  /** An index only ever grows: `where` checks each record it names. */
  private index(table: Table, field: string): Index {
    const ofTable = this.indexes.get(table) ?? new Map<string, Index>();
    let index = ofTable.get(field);
    if (!index) {
      index = new Map();
      this.indexes.set(table, ofTable.set(field, index));
      for (const record of [...this.loaded.values(), ...this.written.values()]) {
        if (record.table === table) file(record, field, index);
      }
    }
    return index;
  }
}

function file(record: StoredRecord, field: string, index: Index): void {
  const value = record.fields[field];
  index.set(value, (index.get(value) ?? new Set<string>()).add(keyOf(record.table, record.id)));
}

/**
 * Lets pure rules read any record without declaring it first. `run` is tried on what is loaded;
 * whatever else it asked for is then fetched in bulk and it is tried again, until it lacks nothing.
 */
export function recordLoader(book: Pick<Book, 'fetch'>) {
  const loaded = new Map<string, StoredRecord>();
  const asked = new Set<string>();

  return async <Result>(run: (workspace: Workspace) => Result): Promise<Result> => {
    for (;;) {
      const wanted: Lookup[] = [];
      const result = run(
        new Workspace(loaded, (lookup) => {
          const question = `${lookup.table}/${lookup.field}/${lookup.value}`;
          if (asked.has(question)) return;
          asked.add(question);
          if (lookup.field !== 'id' || field.id.safeParse(lookup.value).success)
            wanted.push(lookup);
        }),
      );
      if (wanted.length === 0) return result;

      for (const alike of groupBy(wanted, (each) => `${each.table}/${each.field}`).values()) {
        const values = alike.map(({ value }) => value);
        for (const record of await book.fetch(alike[0].table, alike[0].field, values)) {
          loaded.set(keyOf(record.table, record.id), record);
        }
      }
    }
  };
}
