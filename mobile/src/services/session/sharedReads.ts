import type { Query, RecordOf, RecordSource, Table } from '@sternlight/domain';

/** About ten megabytes. */
const MOST_RECORDS = 12_000;

interface Read {
  table: string;
  records: Promise<unknown[]>;
  /** One for the question, and one for each record once they have come. */
  weight: number;
}

const asksForNone = ({ where = {} }: Query) =>
  Object.values(where).some((value) => Array.isArray(value) && value.length === 0);

/**
 * Reads each question once until its table changes. Screens and badges mostly start from the same
 * few, and after a save only those about the saved tables need another trip to the database.
 */
export class SharedReads implements RecordSource {
  /** The one that was wanted longest ago comes first. */
  private readonly reads = new Map<string, Read>();
  private weight = 0;

  constructor(
    private readonly source: RecordSource,
    private readonly mostRecords = MOST_RECORDS,
  ) {}

  /** The list is the caller's own to sort. The records in it are shared. */
  async find<T extends Table>(table: T, query: Query<RecordOf<T>> = {}): Promise<RecordOf<T>[]> {
    if (asksForNone(query)) return [];
    const question = JSON.stringify([table, query]);
    const read = this.reads.get(question) ?? this.begin(question, table, query);
    this.keep(question, read);
    return [...(await read.records)] as RecordOf<T>[];
  }

  /** Drops what was read of these tables, and what is still being read. */
  forget(tables: readonly string[]): void {
    for (const [question, { table }] of this.reads) if (tables.includes(table)) this.drop(question);
  }

  private begin<T extends Table>(question: string, table: T, query: Query<RecordOf<T>>): Read {
    const records = this.source.find(table, query);
    const read = { table, records, weight: 1 };
    const isKept = () => this.reads.get(question) === read;
    records.then(
      ({ length }) => isKept() && this.keep(question, { ...read, weight: 1 + length }),
      () => isKept() && this.drop(question),
    );
    return read;
  }

  private keep(question: string, read: Read): void {
    this.drop(question);
    this.reads.set(question, read);
    this.weight += read.weight;
    for (const oldest of this.reads.keys()) {
      if (this.weight <= this.mostRecords) break;
      this.drop(oldest);
    }
  }

  private drop(question: string): void {
    this.weight -= this.reads.get(question)?.weight ?? 0;
    this.reads.delete(question);
  }
}
