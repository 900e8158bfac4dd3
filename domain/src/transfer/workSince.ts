import { NIL, v5 as uuidFrom } from 'uuid';
import { kindOf, type Fields, type RecordOf, type Table } from '../records/registry.ts';

export type ImportPart = RecordOf<'importParts'>;
export type ImportTable = ImportPart['parentTable'];

/** The records that people attach to an imported one as they work with it. */
export const DEPENDANTS: Record<ImportTable, { table: Table; field: string }[]> = {
  maintenanceTasks: [{ table: 'maintenanceCompletions', field: 'taskId' }],
  safetyItems: [
    { table: 'safetyServices', field: 'itemId' },
    { table: 'faultLogs', field: 'itemId' },
  ],
  certificates: [
    { table: 'attachments', field: 'parentId' },
    { table: 'certificates', field: 'renewsId' },
  ],
  engineHoursReadings: [],
};

/** A digest of the fields that an import replaced, or of all those of a record that it added. */
export function markOf(table: ImportTable, record: Fields, before: Fields | null): string {
  const { schema, author } = kindOf(table);
  const names = Object.keys(before ?? schema.shape).filter((name) => name !== author);
  return uuidFrom(JSON.stringify(names.sort().map((name) => record[name])), NIL).slice(-12);
}

/** Whether taking back this entry would destroy something that was done after the import. */
export const workedOn = (
  table: ImportTable,
  { mark, before }: ImportPart['entries'][number],
  record: Fields,
  hasDependants: boolean,
): boolean => (!before && hasDependants) || markOf(table, record, before) !== mark;
