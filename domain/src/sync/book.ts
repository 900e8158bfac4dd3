import type { Table } from '../records/registry.ts';
import type { Effect } from './history.ts';
import type { Change, OperationResult, WireRecord } from './wire.ts';

export interface StoredRecord extends WireRecord {
  table: Table;
  /** When each field that can change was last written, in milliseconds. A group goes by its first field. */
  stamps: Record<string, number>;
}

export interface Upload {
  fileKey: string;
  memberId: string;
  mime: string;
  sizeBytes: number;
}

interface Judged<Outcome extends OperationResult['outcome'], Kept> extends OperationResult {
  memberId: string;
  outcome: Outcome;
  changes: Kept[];
  /** It was held because its sender is deactivated, and waits for a fleet manager. */
  handedIn: boolean;
}

export type AppliedOperation = Judged<'applied', Effect>;
/** One that is held keeps its changes as they were sent. */
export type LoggedOperation = AppliedOperation | Judged<'held', Change>;

export const resultOf = ({
  opId,
  outcome,
  reason,
  problems,
  stamp,
}: LoggedOperation): OperationResult =>
  reason ? { opId, outcome, reason, problems, stamp } : { opId, outcome, stamp };

/** What some operations write. */
export interface Entry {
  records: StoredRecord[];
  operations: LoggedOperation[];
  /** The ids of those among them that are stored already. */
  replaced: ReadonlySet<string>;
  /** Members who joined a vessel. Their personal records are renumbered, to reach its Master. */
  joiners: string[];
}

/** An organisation's history up to one moment. */
export interface History {
  /** The server's time in milliseconds. It never falls, whatever the machine's clock does. */
  now: number;
  /** Names the latest write. */
  mark: string;
  /** False for a mark given out after the backup that this server was restored from. */
  knowsMark(mark: string): Promise<boolean>;
}

/** One organisation's storage on the server, locked for the length of one transaction. */
export interface Book extends History {
  /** The records, tombstones too, whose `field` is one of `values`. */
  fetch(table: Table, field: string, values: string[]): Promise<StoredRecord[]>;
  results(memberId: string, opIds: string[]): Promise<OperationResult[]>;
  uploads(fileKeys: string[]): Promise<Upload[]>;
  /** Those of these members whose account is now an active member of another organisation. */
  engagedElsewhere(memberIds: string[]): Promise<string[]>;
  lastStamp(memberId: string, deviceId: string): Promise<number>;
  keepLastStamp(memberId: string, deviceId: string, stamp: number): Promise<void>;
  /** Makes a mark known, without moving `mark`. */
  keepMark(mark: string): Promise<void>;
  /**
   * Gives each record the organisation's next number, logs the operations and, if there was any
   * entry, moves `mark`. It may ask for the next entry while it is still storing the last.
   */
  write(entries: AsyncIterable<Entry> | Entry[]): Promise<void>;
}

/** Stops a whole push or pull, where a `Refusal` holds one operation. */
export class SyncStopped extends Error {
  constructor(readonly code: 'history_changed' | 'deactivated') {
    super(code);
  }
}

export async function checkMark(history: History, mark: string | undefined): Promise<void> {
  if (mark && mark !== history.mark && !(await history.knowsMark(mark))) {
    throw new SyncStopped('history_changed');
  }
}
