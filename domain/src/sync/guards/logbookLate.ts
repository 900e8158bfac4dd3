import { logbookKinds, type EntryPart } from '../../records/logbook.ts';
import { changedParts, writtenPhase, type LogEntry } from '../../rules/logbook/entries.ts';
import { entryHoursFields } from '../../rules/logbook/entryHours.ts';
import type { GuardContext } from '../guard.ts';
import { feedMeters, standingReadings } from './logbookHours.ts';

type Latecomer = NonNullable<LogEntry['afterClosing']>['was'];

export const movesMeters = (parts: readonly EntryPart[]): boolean =>
  parts.includes('hours') || parts.includes('time');

function append(entry: LogEntry, was: Latecomer, parts: EntryPart[], context: GuardContext) {
  const afterClosing = { was, parts, phase: writtenPhase(entry), receivedAt: context.now };
  const addendum = { ...entry, phase: 'addendum', afterClosing };
  context.put('logEntries', entry.id, logbookKinds.logEntries.schema.parse(addendum));
}

/** An edit that leaves the closed entry as it is takes back its author's earlier late edits. */
function partsEdited(before: LogEntry, after: LogEntry, { viewer, where }: GuardContext) {
  const changed = changedParts(before, after);
  if (changed.length > 0) return changed;
  const earlier = where('logEntries', 'amendsId', before.id)
    .filter(({ authorId }) => authorId === viewer.me.id)
    .flatMap(({ afterClosing }) => afterClosing?.parts ?? []);
  return [...new Set(earlier)];
}

/** Keeps an entry, edit or deletion that reached a closed trip as an addendum. Its hours still count. */
export function receiveAfterClosing(
  before: LogEntry | undefined,
  after: LogEntry,
  context: GuardContext,
): void {
  if (!before) {
    if (after.deleted) return;
    append(after, 'entry', [], context);
    return feedMeters(after, [], context);
  }

  const addendum = { ...after, id: context.idFor('addendum'), amendsId: before.id };
  const standing = standingReadings(before.id, context);
  if (after.deleted) {
    const withdrawal = { ...addendum, ...entryHoursFields([]) };
    append(withdrawal, 'deletion', [], context);
    return feedMeters(withdrawal, standing, context);
  }

  const parts = partsEdited(before, after, context);
  if (parts.length > 0) append(addendum, 'edit', parts, context);
  if (movesMeters(parts)) feedMeters(addendum, standing, context);
}
