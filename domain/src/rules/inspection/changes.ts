import sameValue from 'fast-deep-equal';
import type { Effect, HistoryEntry } from '../../sync/history.ts';

export interface FieldChange {
  field: string;
  from: unknown;
  to: unknown;
  /**
   * How `to` lost a conflict: it never took the place of `from`, or it was overwritten by someone
   * who had not seen it.
   */
  lost?: 'neverApplied' | 'overwritten';
}

/** What one operation did to one record. Fields that it left as they were are not listed. */
export interface RecordChange {
  effect: Effect;
  fields: FieldChange[];
}

interface Write {
  memberId: string;
  seenAt: string | undefined;
}

const missed = (later: Write | undefined, { memberId, receivedAt }: HistoryEntry) =>
  !!later?.seenAt &&
  later.memberId !== memberId &&
  Date.parse(later.seenAt) < Date.parse(receivedAt);

/** What each entry changed, from what to what. Takes and gives them newest first. */
export function changesIn(entries: readonly HistoryEntry[]) {
  const nextWrites = new Map<string, Write>();

  function fieldsOf(entry: HistoryEntry, { id, fields, was, lost, seenAt }: Effect) {
    return Object.entries(fields).flatMap(([field, to]): FieldChange | [] => {
      const change = { field, from: was?.[field], to };
      if (sameValue(change.from, to)) return [];
      if (lost?.includes(field)) return { ...change, lost: 'neverApplied' };
      const later = nextWrites.get(`${id}/${field}`);
      nextWrites.set(`${id}/${field}`, { memberId: entry.memberId, seenAt });
      return missed(later, entry) ? { ...change, lost: 'overwritten' } : change;
    });
  }

  return entries.map((entry) => ({
    entry,
    records: entry.effects.map((effect): RecordChange => ({
      effect,
      fields: fieldsOf(entry, effect),
    })),
  }));
}
