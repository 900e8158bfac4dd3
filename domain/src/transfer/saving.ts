import { TEXT_LIMITS } from '../records/fields.ts';
import { IMPORT_PART_ROWS } from '../records/imports.ts';
import type { Fields } from '../records/registry.ts';
import { groupBy } from '../rules/collections.ts';
import { creating, editing, type Edit } from '../sync/edits.ts';
import type { Line } from './register.ts';
import { markOf, type ImportTable } from './workSince.ts';

interface Occasion {
  importId: string;
  fileName: string;
  at: string;
  newId: () => string;
}

export const inBatches = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

function writing(table: ImportTable, { existing, fields }: Line, newId: () => string) {
  const stored: Fields = { ...existing?.record };
  const edit: Edit = existing
    ? editing(table, existing.record, fields)
    : { table, id: newId(), fields, create: true, deleted: false };
  const before = existing
    ? Object.fromEntries(Object.keys(edit.fields).map((name) => [name, stored[name]]))
    : null;
  const after = { ...stored, ...edit.fields };
  return { edit, after, entry: { id: edit.id, before, mark: markOf(table, after, before) } };
}

/**
 * The operations that carry out a preview. Each row is one, so that a row which the server refuses
 * holds back no other. Ahead of each hundred goes the record from which they can be undone.
 */
export function importing(
  table: ImportTable,
  lines: readonly Line[],
  { newId, fileName, ...occasion }: Occasion,
): Edit[][] {
  const scope = table === 'certificates' ? 'memberId' : 'vesselId';
  const writes = lines
    .filter(({ outcome }) => outcome === 'add' || outcome === 'update')
    .map((line) => writing(table, line, newId));
  const whole = {
    ...occasion,
    parentTable: table,
    fileName: [...fileName].slice(0, TEXT_LIMITS.line / 2).join(''),
    leftOut: lines.length - writes.length,
  };
  return [...groupBy(writes, ({ after }) => String(after[scope]))].flatMap(([owner, own]) =>
    inBatches(own, IMPORT_PART_ROWS).flatMap((batch) => {
      const entries = batch.map(({ entry }) => entry);
      const part = creating('importParts', newId(), { ...whole, [scope]: owner, entries });
      return [[part], ...batch.map(({ edit }) => [edit])];
    }),
  );
}
