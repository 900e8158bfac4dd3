import type { TripPhase } from '../../records/logbook.ts';
import type { RecordSource } from '../../records/query.ts';
import type { RecordOf, Vessel } from '../../records/registry.ts';
import { groupBy } from '../collections.ts';
import { currentEngineName } from '../maintenance/engines.ts';
import { hoursRun } from '../maintenance/meters.ts';
import { hoursBetween } from '../maintenance/readings.ts';
import { byEntryTime, positionOf, type LogEntry } from './entries.ts';
import type { LoggedHours } from './entryHours.ts';
import { milesBetween } from './position.ts';

export type Trip = RecordOf<'trips'>;

/** A trip with its entries and addenda in order of time. */
export interface TripLog {
  vessel: Vessel;
  trip: Trip;
  entries: LogEntry[];
}

export async function readTripLogs(
  source: RecordSource,
  vessel: Vessel,
  trips: readonly Trip[],
): Promise<TripLog[]> {
  const all = await source.find('logEntries', { where: { tripId: trips.map(({ id }) => id) } });
  const entries = groupBy(all.sort(byEntryTime), ({ tripId }) => tripId);
  return trips.map((trip) => ({ vessel, trip, entries: entries.get(trip.id) ?? [] }));
}

/** The phase that a trip's next entry most likely has. */
export function nextPhase(entries: readonly LogEntry[]): TripPhase {
  if (entries.length === 0) return 'pre_trip';
  return entries.some(({ phase }) => phase === 'post_trip') ? 'post_trip' : 'transit';
}

/** An entry's hours under the engines' present names. The name is empty if the entry gave none. */
export function namedHours(vessel: Vessel, { readings, engineHours }: LogEntry): LoggedHours[] {
  if (readings.length === 0 && engineHours !== null) {
    return [{ engine: '', hours: engineHours, meterReplaced: false }];
  }
  return readings.map((each) => ({ ...each, engine: currentEngineName(vessel, each.engine) }));
}

export interface TripTotals {
  /** Until the post-trip entry; without one, until the trip was closed, or until now. */
  minutes: number;
  /** From each logged position to the next. Null with fewer than two. */
  miles: number | null;
  /** For each engine that was read at least twice. */
  hoursRun: { engine: string; hours: number }[];
}

const withoutAddenda = ({ entries }: TripLog) =>
  entries.filter(({ phase }) => phase !== 'addendum');

/** When a trip began and ended, whenever it was closed. An open one runs until `now`. */
export function tripTimes(log: TripLog, now: string) {
  const [trip, entries] = [log.trip, withoutAddenda(log)];
  // A trip written up afterwards may have been under way before the start that it was given.
  const underWayBefore = entries.some(
    ({ at, phase }) => phase !== 'pre_trip' && at < trip.startedAt,
  );
  const start = (underWayBefore ? entries[0]?.at : undefined) ?? trip.startedAt;
  const end = nextPhase(entries) === 'post_trip' ? entries.at(-1)?.at : trip.closedAt;
  return { start, end: end ?? now };
}

/** Addenda do not count, so the totals of a closed trip never change. */
export function tripTotals(log: TripLog, now: string): TripTotals {
  const [vessel, entries] = [log.vessel, withoutAddenda(log)];
  const { start, end } = tripTimes(log, now);
  const track = entries.flatMap((entry) => positionOf(entry) ?? []);
  const legs = track.map((position, index) => milesBetween(track[index - 1] ?? position, position));
  const readings = entries.flatMap((entry) =>
    namedHours(vessel, entry).map((hours) => ({
      ...entry,
      ...hours,
      logEntryId: entry.id,
      completionId: null,
    })),
  );
  return {
    minutes: Math.max(0, Math.round(hoursBetween(start, end) * 60)),
    miles: track.length < 2 ? null : legs.reduce((sum, leg) => sum + leg),
    hoursRun: [...groupBy(readings, ({ engine }) => engine)]
      .filter(([, ofEngine]) => ofEngine.length > 1)
      .map(([engine, ofEngine]) => ({ engine, hours: hoursRun(ofEngine) })),
  };
}
