import * as field from '../records/fields.ts';
import type { Table } from '../records/registry.ts';
import type { Book, StoredRecord } from './book.ts';

/** A map that makes each value as it is first asked for. Nested, it is quicker than joined keys. */
class Drawers<Key, Value> extends Map<Key, Value> {
  constructor(private readonly make: (key: Key) => Value) {
    super();
  }

  of(key: Key): Value {
    let value = this.get(key);
    if (value === undefined) this.set(key, (value = this.make(key)));
    return value;
  }
}

type Records = Drawers<Table, Map<string, StoredRecord>>;
const noRecords = (): Records => new Drawers(() => new Map<string, StoredRecord>());

/** The ids of the records that have each value of one field. */
type Index = Drawers<unknown, Set<string>>;
const noSets = <Key>() => new Drawers<Key, Set<string>>(() => new Set());

/** The records that a push has loaded, with its own writes laid over them. */
export class Workspace {
  private readonly written = noRecords();
  private undo: { after: StoredRecord; before: StoredRecord | undefined }[] = [];
  private readonly indexes = new Drawers(
    (table: Table) => new Drawers((field: string) => this.index(table, field)),
  );

  constructor(
    private readonly loaded: Records,
    private readonly need: (table: Table, field: string, value: string) => void,
  ) {}

  get(table: Table, id: string): StoredRecord | undefined {
    const record = this.atHand(table, id);
    if (!record) this.need(table, 'id', id);
    return record;
  }

  where(table: Table, field: string, value: string): StoredRecord[] {
    this.need(table, field, value);
    return [...this.indexes.of(table).of(field).of(value)]
      .flatMap((id) => this.atHand(table, id) ?? [])
      .filter((record) => !record.deleted && record.fields[field] === value);
  }

  put(after: StoredRecord): void {
    const { table, id, fields } = after;
    this.undo.push({ after, before: this.written.of(table).get(id) });
    this.written.of(table).set(id, after);
    this.indexes.get(table)?.forEach((index, field) => index.of(fields[field]).add(id));
  }

  /** Keeps what was put since the last commit or rollback. */
  commit(): void {
    this.undo = [];
  }

  rollback(): void {
    for (const { before, after } of this.undo.reverse()) {
      if (before) this.written.of(after.table).set(after.id, before);
      else this.written.of(after.table).delete(after.id);
    }
    this.commit();
  }

  writes(): { before: StoredRecord | undefined; after: StoredRecord }[] {
    return [...this.written].flatMap(([table, records]) =>
      [...records.values()].map((after) => ({
        before: this.loaded.of(table).get(after.id),
        after,
      })),
    );
  }

  private atHand(table: Table, id: string): StoredRecord | undefined {
    return this.written.of(table).get(id) ?? this.loaded.of(table).get(id);
  }

  /** An index only ever grows: `where` checks each record it names. */
  private index(table: Table, field: string): Index {
    const index: Index = noSets();
    for (const records of [this.loaded, this.written]) {
      for (const { id, fields } of records.of(table).values()) index.of(fields[field]).add(id);
    }
    return index;
  }
}

/**
 * Lets pure rules read any record without declaring it first. `run` is tried on what is loaded;
 * whatever else it asked for is then fetched in bulk and it is tried again, until it lacks nothing.
 * Later runs see what it wrote.
 */
export function recordLoader(book: Pick<Book, 'fetch'>) {
  const loaded = noRecords();
  const asked = new Drawers<Table, Drawers<string, Set<string>>>(noSets);
  const wanted = new Drawers<Table, Drawers<string, Set<string>>>(noSets);

  function need(table: Table, name: string, value: string) {
    const known = asked.of(table).of(name);
    if (known.has(value)) return;
    known.add(value);
    if (name !== 'id' || field.id.safeParse(value).success) wanted.of(table).of(name).add(value);
  }

  return async <Result>(run: (workspace: Workspace) => Result): Promise<Result> => {
    for (;;) {
      const workspace = new Workspace(loaded, need);
      const result = run(workspace);
      if (wanted.size === 0) {
        for (const { after } of workspace.writes()) loaded.of(after.table).set(after.id, after);
        return result;
      }

      const fetches = [...wanted].flatMap(([table, fields]) =>
        [...fields].map(([name, values]) => book.fetch(table, name, [...values])),
      );
      for (const record of (await Promise.all(fetches)).flat()) {
        if (!loaded.of(record.table).has(record.id)) loaded.of(record.table).set(record.id, record);
      }
      wanted.clear();
    }
  };
}
