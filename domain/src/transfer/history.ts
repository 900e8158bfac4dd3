import type { RecordSource } from '../records/query.ts';
import { kindOf, type Fields } from '../records/registry.ts';
import { ascending, byId, groupBy } from '../rules/collections.ts';
import { editing, removing, type Edit } from '../sync/edits.ts';
import { DEPENDANTS, workedOn, type ImportPart } from './workSince.ts';

/** One import, as far as the reader may see it. */
export interface PastImport extends Pick<
  ImportPart,
  'importId' | 'parentTable' | 'fileName' | 'at' | 'authorId' | 'leftOut' | 'undone'
> {
  parts: ImportPart[];
  added: number;
  updated: number;
  /** How many records undoing it left alone. */
  kept: number;
}

/** The imports that these parts belong to, newest first. */
export const pastImports = (all: readonly ImportPart[]): PastImport[] =>
  [...groupBy(all, ({ importId }) => importId).values()]
    .map((parts) => {
      const entries = parts.flatMap((part) => part.entries);
      const updated = entries.filter(({ before }) => before).length;
      return {
        ...parts[0],
        parts,
        added: entries.length - updated,
        updated,
        kept: parts.flatMap(({ keptIds }) => keptIds).length,
        undone: parts.every(({ undone }) => undone),
      };
    })
    .sort((a, b) => ascending(b.at, a.at));

/**
 * The operations that remove what an import added and restore what it updated. A record that
 * someone has since changed or built on is kept as it is.
 */
export async function undoing(source: RecordSource, { parentTable, parts }: PastImport) {
  const open = parts.filter(({ undone }) => !undone);
  const ids = open.flatMap(({ entries }) => entries.map(({ id }) => id));
  const records = byId(await source.find(parentTable, { where: { id: ids } }));
  const builtOn = new Set<unknown>();
  for (const { table, field } of DEPENDANTS[parentTable]) {
    const dependants = await source.find(table, { where: { [field]: ids } });
    for (const dependant of dependants) builtOn.add(({ ...dependant } as Fields)[field]);
  }

  return open.map((part): Edit[] => {
    const keptIds: string[] = [];
    const edits = part.entries.flatMap((entry) => {
      const { id, before } = entry;
      const record = records.get(id);
      if (!record) return [];
      const fits =
        !before || kindOf(parentTable).schema.safeParse({ ...record, ...before }).success;
      if (fits && !workedOn(parentTable, entry, { ...record }, builtOn.has(id))) {
        return before ? editing(parentTable, record, before) : removing(parentTable, id);
      }
      keptIds.push(id);
      return [];
    });
    // The part goes first, so that the server checks its records before any of them changes.
    return [editing('importParts', part, { undone: true, keptIds }), ...edits];
  });
}
