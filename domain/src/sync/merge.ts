import { problemsOf } from '../records/problem.ts';
import { kindOf, type Fields, type Table } from '../records/registry.ts';
import type { StoredRecord } from './book.ts';
import type { Edit } from './edits.ts';
import { Refusal } from './guard.ts';

export interface Hand {
  memberId: string;
  /** When they acted, on the server's clock. */
  stamp: string;
  /** The same in milliseconds. */
  time: number;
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
  const { groups = [], editable } = kindOf(table);
  const fields = Object.assign({}, stored?.fields);
  const stamps = Object.assign({}, stored?.stamps);
  let won = !stored || deleted;

  for (const name in edit.fields) {
    const value = edit.fields[name];
    const group = groups.find((names) => names.includes(name));
    const key = group?.[0] ?? name;
    // When two devices create one record, a field that one left blank yields to the other's.
    if (edit.create && !group && (value === null || value === '')) {
      if (!stored) fields[name] = value;
    } else if (hand.overriding || hand.time >= (stamps[key] ?? 0)) {
      fields[name] = value;
      if (!hand.keepStamps && editable.includes(name))
        stamps[key] = Math.max(hand.time, stamps[key] ?? 0);
      won = true;
    }
  }
  if (stored && !won) return stored;

  const last =
    stored && !deleted && stored.updatedAt > hand.stamp
      ? stored
      : { updatedAt: hand.stamp, updatedBy: hand.memberId };
  const { updatedAt, updatedBy } = last;
  return { table, id, fields: validated(table, fields), stamps, updatedAt, updatedBy, deleted };
}
