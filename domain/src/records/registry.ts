import type * as z from 'zod';
import { certificatesKinds } from './certificates.ts';
import { documentsKinds } from './documents.ts';
import { drillsKinds } from './drills.ts';
import { filesKinds } from './files.ts';
import { fleetKinds } from './fleet.ts';
import { importsKinds } from './imports.ts';
import { logbookKinds } from './logbook.ts';
import { maintenanceKinds } from './maintenance.ts';
import { remindersKinds } from './reminders.ts';
import { restKinds } from './rest.ts';
import { riskKinds } from './risk.ts';
import { safetyKinds } from './safety.ts';
import type { DerivedTraits } from './kind.ts';

/** Every kind of record that syncs, by its table name. */
export const kinds = {
  ...fleetKinds,
  ...certificatesKinds,
  ...documentsKinds,
  ...drillsKinds,
  ...filesKinds,
  ...importsKinds,
  ...logbookKinds,
  ...maintenanceKinds,
  ...remindersKinds,
  ...restKinds,
  ...riskKinds,
  ...safetyKinds,
};

export type Table = keyof typeof kinds;
export const TABLES = Object.keys(kinds) as Table[];
export const isTable = (name: string): name is Table => Object.hasOwn(kinds, name);

/** What every record carries beside its own fields. */
export interface RecordMeta {
  id: string;
  updatedAt: string;
  updatedBy: string;
  /** A tombstone. For an append-only record it means voided, by `updatedBy` at `updatedAt`. */
  deleted: boolean;
}

type Schemas = { [T in Table]: (typeof kinds)[T]['schema'] };
export type FieldsOf<T extends Table> = { [K in Table]: z.output<Schemas[K]> }[T];
/** What it takes to create a record: fields with a default may be left out. */
export type DraftOf<T extends Table> = { [K in Table]: z.input<Schemas[K]> }[T];
export type RecordOf<T extends Table> = FieldsOf<T> & RecordMeta;

export type Organisation = RecordOf<'organisations'>;
export type Member = RecordOf<'members'>;
export type Vessel = RecordOf<'vessels'>;

/** The fields of a record whose kind is only known at run time. */
export type Fields = Record<string, unknown>;

export interface AnyKind extends DerivedTraits {
  schema: z.ZodObject<Record<string, z.ZodType>>;
  derivedId?(fields: Fields): string;
}

export const kindOf = (table: Table): AnyKind => kinds[table];
