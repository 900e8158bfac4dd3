import { problemsOf } from '../records/problem.ts';
import { kindOf, type Fields, type Table } from '../records/registry.ts';
import type { StoredRecord } from './book.ts';
import type { Edit } from './edits.ts';
import { Refusal } from './guard.ts';

export interface Hand {
  memberId: string;
  stamp: number;
  /** The server's own writes land whatever their stamp. */
  overriding?: boolean;
  /** Leaves each field's stamp as it is, so that an earlier edit still on its way does not lose. */
  keepStamps?: boolean;
}

function validated(table: Table, fields: Fields): Fields {
  const parsed = kindOf(table).schema.safeParse(fields);
  if (!parsed.success) throw new Refusal('invalid', problemsOf(parsed.error));
  return parsed.data;
}

/**
 * Merges an edit into a record field by field: the later stamp wins, and on a tie the later
 * arrival. Gives back `stored` itself when nothing wins, as nothing does against a tombstone.
 */
export function merge(stored: StoredRecord | undefined, edit: Edit, hand: Hand): StoredRecord {
  if (stored?.deleted) return stored;
  const { table, id, deleted } = edit;
  const { groups = [] } = kindOf(table);
  const fields = { ...stored?.fields };
  const stamps = { ...stored?.stamps };
  let won = !stored || deleted;

  for (const [name, value] of Object.entries(edit.fields)) {
    const group = groups.find((names) => names.includes(name));
    const key = group?.[0] ?? name;
    // When two devices create one record, a field that one left blank yields to the other's.
    if (edit.create && !group && (value === null || value === '')) {
      if (!stored) fields[name] = value;
    } else if (hand.overriding || hand.stamp >= (stamps[key] ?? 0)) {
      fields[name] = value;
      if (!hand.keepStamps) stamps[key] = Math.max(hand.stamp, stamps[key] ?? 0);
      won = true;
    }
  }
  if (stored && !won) return stored;

  const at = new Date(hand.stamp).toISOString();
  const last =
    stored && !deleted && stored.updatedAt > at
      ? stored
      : { updatedAt: at, updatedBy: hand.memberId };
  const { updatedAt, updatedBy } = last;
  return { table, id, fields: validated(table, fields), stamps, updatedAt, updatedBy, deleted };
}
