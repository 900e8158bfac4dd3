import type { Viewer } from '../access/policies.ts';
import type { Problem } from '../records/problem.ts';
import type { DraftOf, FieldsOf, RecordOf, Table } from '../records/registry.ts';
import type { Upload } from './book.ts';
import type { HoldReason } from './wire.ts';

/** Thrown while applying an operation, to hold the whole of it. */
export class Refusal extends Error {
  constructor(
    readonly reason: HoldReason,
    readonly problems: Problem[],
  ) {
    super(reason);
  }
}

export function refuse(reason: HoldReason, message: string, field = ''): never {
  throw new Refusal(reason, [{ field, message }]);
}

/** A change that is authorised, merged and valid in itself, and not yet stored. */
export interface Write<T extends Table> {
  /** Undefined when the record is being created. */
  before: RecordOf<T> | undefined;
  after: RecordOf<T>;
}

/** The organisation's records as they stand, with the operation's earlier changes applied. */
export interface GuardContext {
  viewer: Viewer;
  /** The server's time. */
  now: string;
  /** When the person acted, corrected for their device's clock. */
  stamp: string;
  /** Gives tombstones too. */
  get: <T extends Table>(table: T, id: string) => RecordOf<T> | undefined;
  /** The live records whose `field` is `value`. Index that column on the server. */
  where: <T extends Table>(
    table: T,
    field: keyof FieldsOf<T> & string,
    value: string,
  ) => RecordOf<T>[];
  /** A file that this change names by its `fileKey`, if the organisation has uploaded it. */
  upload: (fileKey: string) => Upload | undefined;
  /** The members whom this push reactivates, but who have since joined another organisation. */
  engagedElsewhere: readonly string[];
  /** An id that is the same whenever this change is applied. */
  idFor: (purpose: string) => string;
  /**
   * Creates or changes a record right after this one: validated, but not authorised or guarded.
   * With `keepStamps`, an earlier edit of these fields that arrives later still reaches its guard.
   */
  put: <T extends Table>(
    table: T,
    id: string,
    fields: Partial<DraftOf<T>>,
    manner?: { keepStamps: boolean },
  ) => void;
  /** Makes a record a tombstone as a consequence of this one. */
  remove: (table: Table, id: string) => void;
}

/**
 * A kind's rules that depend on other records. A guard may `refuse`, write consequences, or return
 * `'instead'` to say that what it wrote takes the place of the change.
 */
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- most guards return nothing
export type Guard<T extends Table> = (write: Write<T>, context: GuardContext) => 'instead' | void;

export type Guards = { [T in Table]?: Guard<T> };

const DAY_MS = 86_400_000;

/** Refuses a date or instant that lies ahead. A day's grace covers every time zone. */
export function refuseFuture(value: string, field: string, { now }: GuardContext): void {
  if (Date.parse(value) > Date.parse(now) + DAY_MS) {
    refuse('invalid', 'This cannot be dated in the future.', field);
  }
}
