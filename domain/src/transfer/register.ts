import type { RecordSource } from '../records/query.ts';
import type { Fields, RecordOf } from '../records/registry.ts';
import type { CalendarDate } from '../rules/calendar.ts';
import {
  engineOf,
  enginesOf,
  type Engine,
  type EngineNames,
} from '../rules/maintenance/engines.ts';
import { fold } from '../rules/text.ts';
import type { Named } from './cells/names.ts';
import type { Column } from './columns.ts';
import type { Cell, Listing } from './grid.ts';
import type { CellProblem, RowReader } from './row.ts';
import type { ImportTable } from './workSince.ts';

/** Where an import goes, or an export comes from. */
export interface Setting {
  source: RecordSource;
  /** Certificates need none. */
  vessel: (EngineNames & { id: string }) | null;
  /** Those whose certificates are within reach. */
  people: readonly Named[];
  now: () => string;
  today: CalendarDate;
}

/** A record's cells, by the keys of their columns. */
type Cells = Partial<Record<string, Cell | boolean | null>>;

/** What writing some changes to a record comes to. */
export interface Revision {
  values: Fields;
  notes: string[];
  /** It is overdue or expired now, and would no longer be. */
  clears: boolean;
}

/** A record that the register has already. */
export interface Existing {
  record: RecordOf<ImportTable>;
  /** The identities under which a row may name it. */
  keys: string[];
  /** As people see it and as it is exported, which is what a row is compared with. */
  cells: Cells;
  revise?: (changes: Fields) => Revision;
}

/** A record as one row describes it. */
export interface Candidate {
  /** Its identities, the surest first. */
  keys: string[];
  /** What may update an existing record. Undefined, from an empty cell, leaves a field alone. */
  values: Fields;
  /** What else a new record takes. */
  whenNew: Fields;
  /** What to say of it if it is new. */
  notes?: string[];
  /** Two such rows are two things, as lifejackets with no serial numbers are. */
  countable?: boolean;
}

export type Outcome = 'add' | 'update' | 'same' | 'skip' | 'problem';

/** What the preview says of a row, or of one of the records that a row gives. */
export interface Line {
  row: RowReader;
  candidate?: Candidate;
  existing?: Existing;
  outcome: Outcome;
  /** All the fields of a record to add, or those to update. */
  fields: Fields;
  problems: CellProblem[];
  notes: string[];
  clears: boolean;
}

/** One of the registers that go in and out as spreadsheets, with the records it has now. */
export interface Register {
  name: string;
  table: ImportTable;
  /** The first is what a row is known by. */
  columns: readonly [Column, ...Column[]];
  /** A sheet must have one column from each of these lists. */
  needs: readonly (readonly string[])[];
  /** The engines or people that its rows may name. */
  names: readonly Named[];
  existing: Existing[];
  examples: Cells[];
  read: (row: RowReader) => Candidate[];
  /** Checks the lines to be added against each other and the register, and amends them. */
  review?: (added: Line[]) => void;
}

/** An identity that letter case, accents and stray spaces do not change. */
export const keyOf = (...parts: (string | number | null | undefined)[]): string =>
  fold(parts.join('\0')).replace(/\s+/g, '');

/** The vessel's engines, and after them the removed ones, which its older records still name. */
export function everyEngine({ vessel }: Setting): Engine[] {
  if (!vessel) return [];
  const all = [
    ...enginesOf(vessel),
    ...vessel.formerEngines.map(({ was }) => engineOf(vessel, was)),
  ];
  return [...new Map(all.map((engine) => [engine.key, engine])).values()];
}

export function skip(line: Line, note: string): void {
  Object.assign(line, { outcome: 'skip', fields: {}, notes: [note] });
}

export function fault(line: Line, key: string, message: string): void {
  Object.assign(line, { outcome: 'problem', fields: {}, notes: [] });
  line.problems.push(line.row.problemAt(key, message));
}

function listingOf({ name, columns: all }: Register, records: readonly Cells[]): Listing {
  const columns = all.filter(({ foreign }) => !foreign);
  const cellOf = (value: Cells[string]) =>
    typeof value === 'boolean' ? (value ? 'Yes' : 'No') : (value ?? '');
  const rows = records.map((cells) =>
    columns.map(({ key, words }) => words?.[String(cells[key])] ?? cellOf(cells[key])),
  );
  return { name, columns, rows };
}

export const exportOf = (register: Register): Listing =>
  listingOf(
    register,
    register.existing.map(({ cells }) => cells),
  );

export const templateOf = (register: Register): Listing => listingOf(register, register.examples);
