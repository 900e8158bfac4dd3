import * as z from 'zod';
import * as field from './fields.ts';
import { defineKind } from './kind.ts';

export const IMPORT_PART_ROWS = 100;

const entry = z.object({
  id: field.id,
  /** A digest of what the import wrote, which shows whether anyone has changed it since. */
  mark: field.label,
  /** The values that the import replaced. Null for a record that it added. */
  before: field.optional(z.record(z.string(), z.unknown())),
});

/** What an import did to some records of one vessel or person. It is as private as they are. */
const importParts = defineKind({
  access: 'parent',
  fields: {
    importId: field.id,
    parentTable: field.choice([
      'maintenanceTasks',
      'safetyItems',
      'certificates',
      'engineHoursReadings',
    ]),
    vesselId: field.optional(field.id),
    memberId: field.optional(field.id),
    fileName: field.label,
    at: field.instant,
    authorId: field.author,
    entries: field.list(entry, IMPORT_PART_ROWS),
    /** How many rows of the whole file were not imported. */
    leftOut: field.whole(0, 10_000_000).default(0),
    undone: field.flag(),
    /** The records that undoing left alone, because someone had worked on them. */
    keptIds: field.list(field.id, IMPORT_PART_ROWS).default([]),
  },
  author: 'authorId',
  editable: ['undone', 'keptIds'],
  groups: [['undone', 'keptIds']],
  removable: false,
});

export const importsKinds = { importParts };
