import sameValue from 'fast-deep-equal';
import { may } from '../../access/may.ts';
import type { LogEntry } from '../../rules/logbook/entries.ts';
import { entryHoursFields, meterChangesFor } from '../../rules/logbook/entryHours.ts';
import { enginesOf, knowsEngine } from '../../rules/maintenance/engines.ts';
import type { EngineHoursReading } from '../../rules/maintenance/readings.ts';
import { refuse, type GuardContext, type Write } from '../guard.ts';

/** The entry as written, with hours that name no engine put down to the vessel's only one. */
export function withEngineNamed({ before, after }: Write<'logEntries'>, { get }: GuardContext) {
  const vessel = get('vessels', after.vesselId);
  const [only, ...others] = vessel ? enginesOf(vessel) : [];
  const { engineHours: hours } = after;
  const isBare =
    hours !== (before?.engineHours ?? null) && sameValue(after.readings, before?.readings ?? []);
  if (!isBare) return after;
  const isClear = only && others.length === 0 && hours !== null;
  return { ...after, readings: isClear ? [{ engine: only.key, hours, meterReplaced: false }] : [] };
}

/** The readings that stand for an entry: its own, and those of the addenda that amend it. */
export const standingReadings = (entryId: string, { where }: GuardContext): EngineHoursReading[] =>
  [entryId, ...where('logEntries', 'amendsId', entryId).map(({ id }) => id)].flatMap((id) =>
    where('engineHoursReadings', 'logEntryId', id),
  );

/** Puts an entry's hours on the meters, in place of the `standing` readings. */
export function feedMeters(
  entry: LogEntry,
  standing: readonly EngineHoursReading[],
  { get, put, remove, idFor }: GuardContext,
): void {
  const vessel = get('vessels', entry.vesselId);
  const { voided, added } = meterChangesFor(entry, standing);
  for (const { id } of voided) remove('engineHoursReadings', id);
  for (const { id, draft } of added) {
    put('engineHoursReadings', get('engineHoursReadings', id) ? idFor(id) : id, draft);
  }
  if (vessel && added.some(({ draft }) => !knowsEngine(vessel, draft.engine))) {
    refuse('missing', 'The vessel has no engine of this name.', 'readings');
  }
}

/**
 * For a reading that cites a log entry and is itself added or voided. The entry's copy of its hours
 * follows for as long as the trip is open.
 */
export function checkLogReading(
  { before, after }: Write<'engineHoursReadings'>,
  { viewer, get, put }: GuardContext,
): void {
  const { vesselId, logEntryId, engine, hours, meterReplaced } = after;
  if (logEntryId === null) return;
  const entry =
    get('logEntries', logEntryId) ??
    refuse('missing', 'The log entry has not reached the server.', 'logEntryId');
  const trip = get('trips', entry.tripId);
  const maintains = may(viewer, 'create', 'engineHoursReadings', { vesselId });
  if (entry.vesselId !== vesselId || !(maintains || entry.authorId === viewer.me.id)) {
    refuse('not_permitted', 'You cannot add hours to this log entry.', 'logEntryId');
  }
  if (entry.deleted && !before) refuse('invalid', 'The log entry was deleted.', 'logEntryId');
  if (trip?.status !== 'open') return;

  const readings = after.deleted
    ? entry.readings.filter((each) => each.engine !== engine || each.hours !== hours)
    : [
        ...entry.readings.filter((each) => each.engine !== engine),
        { engine, hours, meterReplaced },
      ];
  if (!sameValue(readings, entry.readings)) put('logEntries', entry.id, entryHoursFields(readings));
}
