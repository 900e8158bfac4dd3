import sameValue from 'fast-deep-equal';
import {
  kindOf,
  type DraftOf,
  type Fields,
  type FieldsOf,
  type RecordOf,
  type Table,
} from '../records/registry.ts';

/** One record's part in something a person did. A device saves a list of them as one operation. */
export interface Edit {
  table: Table;
  id: string;
  fields: Fields;
  create: boolean;
  deleted: boolean;
  /** Shown on the device and never sent, because the server makes this change by itself. */
  foreseen?: boolean;
}

/** Creates a record. Throws if the draft is invalid, which its form will have ruled out. */
export function creating<T extends Table>(table: T, id: string, draft: DraftOf<T>): Edit {
  return { table, id, fields: kindOf(table).schema.parse(draft), create: true, deleted: false };
}

/**
 * Changes the fields in which `values` differs from `seen`, each with the rest of its group.
 * `seen` is the record as the person saw it, so a field they left alone never overwrites a newer one.
 */
export function editing<T extends Table>(
  table: T,
  seen: RecordOf<T>,
  values: Partial<FieldsOf<T>>,
): Edit {
  const { schema, groups = [] } = kindOf(table);
  const before: Fields = { ...seen };
  const after: Fields = schema.parse({ ...seen, ...values });
  const names = Object.keys(after)
    .filter((name) => name in values && !sameValue(before[name], after[name]))
    .flatMap((name) => groups.find((group) => group.includes(name)) ?? name);
  const fields = Object.fromEntries(names.map((name) => [name, after[name]]));
  return { table, id: seen.id, fields, create: false, deleted: false };
}

/** Deletes a record, or voids an append-only one. */
export const removing = (table: Table, id: string): Edit => ({
  table,
  id,
  fields: {},
  create: false,
  deleted: true,
});

export const foreseeing = (edit: Edit): Edit => ({ ...edit, foreseen: true });
