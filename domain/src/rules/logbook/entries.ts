import sameValue from 'fast-deep-equal';
import { may } from '../../access/may.ts';
import type { Viewer } from '../../access/policies.ts';
import { ENTRY_PARTS, type EntryPart } from '../../records/logbook.ts';
import type { RecordOf } from '../../records/registry.ts';
import { ascending, byId, groupBy } from '../collections.ts';
import type { Position } from './position.ts';

export type LogEntry = RecordOf<'logEntries'>;

const PHASE_ORDER = { pre_trip: 0, transit: 1, post_trip: 2, addendum: 3 };

/** The phase that its author gave it, even if it arrived after closing and became an addendum. */
export const writtenPhase = ({ phase, afterClosing }: LogEntry) =>
  phase === 'addendum' ? (afterClosing?.phase ?? phase) : phase;

/** By the time they describe, whenever they were written. */
export const byEntryTime = (a: LogEntry, b: LogEntry): number =>
  ascending(a.at, b.at) ||
  PHASE_ORDER[writtenPhase(a)] - PHASE_ORDER[writtenPhase(b)] ||
  ascending(a.updatedAt, b.updatedAt);

export const positionOf = ({ lat, lon }: LogEntry): Position | undefined =>
  lat === null || lon === null ? undefined : { lat, lon };

const partsOf = (entry: LogEntry): Record<EntryPart, unknown> => ({
  ...entry,
  phase: writtenPhase(entry),
  time: [entry.at, entry.utcOffset],
  position: positionOf(entry),
  speed: entry.speedKnots,
  hours: [entry.readings, entry.engineHours],
});

export function changedParts(before: LogEntry, after: LogEntry): EntryPart[] {
  const [was, is] = [partsOf(before), partsOf(after)];
  return ENTRY_PARTS.filter((part) => !sameValue(was[part], is[part]));
}

/** Those in command add addenda to any entry or to the trip; others who log, to their own entries. */
export const mayAmend = (viewer: Viewer, vesselId: string, entry?: LogEntry): boolean =>
  may(viewer, 'edit', 'logEntries', entry ?? { vesselId });

/** An entry with all that amends it, in the order that was written. */
export interface EntryThread {
  entry: LogEntry;
  addenda: LogEntry[];
}

/** A trip's timeline. An addendum stands by itself if it amends nothing that is here. */
export function threadsOf(entries: readonly LogEntry[]): EntryThread[] {
  const known = byId(entries);
  const amending = groupBy(entries, ({ amendsId }) => amendsId);
  return entries
    .filter(({ amendsId }) => amendsId === null || !known.has(amendsId))
    .sort(byEntryTime)
    .map((entry) => {
      const thread = [entry];
      for (const { id } of thread) thread.push(...(amending.get(id) ?? []));
      const addenda = thread.slice(1).sort((a, b) => ascending(a.updatedAt, b.updatedAt));
      return { entry, addenda };
    });
}
