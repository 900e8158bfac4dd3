import { millisecondsInHour } from 'date-fns/constants';
import type { RecordOf } from '../../records/registry.ts';
import type { CalendarDate } from '../calendar.ts';
import { ascending } from '../collections.ts';

export type EngineHoursReading = RecordOf<'engineHoursReadings'>;

/** What a meter showed, and when. */
export type Sighting = Pick<EngineHoursReading, 'at' | 'hours'>;

/** People round a meter's tenths, and write a reading down a little after taking it. */
const ROUNDING_HOURS = 1;
/** Of the hours on a completion only the day is known. */
export const COMPLETION_SLACK_HOURS = 24;

export const hoursBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / millisecondsInHour;

export const plusHours = (instant: string, hours: number): string =>
  new Date(Date.parse(instant) + hours * millisecondsInHour).toISOString();

/** The nearest instant before (-1) or after (1), for an order or a range that leaves this one out. */
export const adjoining = (instant: string, side: -1 | 1): string =>
  new Date(Date.parse(instant) + side).toISOString();

/** From when a calendar day begins in the first time zone until it ends in the last. */
export const anywhereOn = (date: CalendarDate) => ({
  from: plusHours(date, -14),
  to: plusHours(date, 24 + 12),
});

/** Drops the error that binary fractions leave, so that 1000.1 + 250.2 is reached at 1250.3. */
export const exactHours = (hours: number): number => Math.round(hours * 1e6) / 1e6 + 0;

/** Readings given the same time keep the order in which they were entered. */
export const byReadingTime = (a: EngineHoursReading, b: EngineHoursReading): number =>
  ascending(a.at, b.at) || ascending(a.updatedAt, b.updatedAt);

/** Whether the meter rose by more hours than went by. */
export const outrunsClock = (earlier: Sighting, later: Sighting, slack = ROUNDING_HOURS): boolean =>
  later.hours - earlier.hours > hoursBetween(earlier.at, later.at) + slack;

export interface Neighbours {
  before?: EngineHoursReading;
  after?: EngineHoursReading;
}

export interface ReadingDoubt {
  /** Lower than the reading before, higher than the one after, or too far from either. */
  code: 'lower' | 'higher' | 'tooFast';
  other: EngineHoursReading;
}

/** What speaks against a new reading, given its neighbours in time, the gravest first. */
export function doubtsAbout(
  reading: Sighting,
  { before, after }: Neighbours,
  slack?: number,
): ReadingDoubt[] {
  const next = after?.meterReplaced ? undefined : after;
  const doubts: ReadingDoubt[] = [];
  if (next && reading.hours > next.hours) doubts.push({ code: 'higher', other: next });
  if (before && reading.hours < before.hours) doubts.push({ code: 'lower', other: before });
  if (before && outrunsClock(before, reading, slack))
    doubts.push({ code: 'tooFast', other: before });
  else if (next && outrunsClock(reading, next, slack))
    doubts.push({ code: 'tooFast', other: next });
  return doubts;
}

/**
 * A time for hours of which only the day is known: just before the first of that day's readings
 * that the meter went on to reach, or else after them all, and no earlier than `otherwise`.
 */
export function timeAmong(
  thatDay: readonly EngineHoursReading[],
  hours: number,
  otherwise: string,
): string {
  const isNear = (reading: Sighting) => Math.abs(reading.hours - hours) <= 24;
  const next = thatDay.find((reading, index) => {
    const previous = thatDay[index - 1];
    if (reading.meterReplaced) return !isNear(reading) && (!previous || previous.hours <= hours);
    return reading.hours > hours && isNear(reading);
  });
  if (next) return adjoining(next.at, -1);
  const last = thatDay.at(-1);
  return last && last.at >= otherwise ? adjoining(last.at, 1) : otherwise;
}
