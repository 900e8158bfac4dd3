import type { CalendarDate } from '../calendar.ts';
import {
  anywhereOn,
  byReadingTime,
  exactHours,
  outrunsClock,
  type EngineHoursReading,
} from './readings.ts';

/** One of the hour meters that an engine has had, by its first, highest and latest reading. */
export interface Meter {
  first: EngineHoursReading;
  top: EngineHoursReading;
  latest: EngineHoursReading;
}

/**
 * A reading that the meter before it could have shown starts no new one, whatever it says. Two
 * devices may both report one replacement, and the hours between their readings must still count.
 */
const replaces = ({ top }: Meter, reading: EngineHoursReading) =>
  reading.meterReplaced && (reading.hours < top.hours || outrunsClock(top, reading));

/** An engine's meters, oldest first, from its readings in any order. */
export function metersOf(readings: readonly EngineHoursReading[]): Meter[] {
  const meters: Meter[] = [];
  for (const reading of [...readings].sort(byReadingTime)) {
    const meter = meters.at(-1);
    if (!meter || replaces(meter, reading)) {
      meters.push({ first: reading, top: reading, latest: reading });
    } else {
      meter.latest = reading;
      if (reading.hours >= meter.top.hours) meter.top = reading;
    }
  }
  return meters;
}

/** The hours that one engine ran between the first of these readings and the last. */
export const hoursRun = (readings: readonly EngineHoursReading[]): number =>
  exactHours(metersOf(readings).reduce((sum, { first, top }) => sum + top.hours - first.hours, 0));

/** Hours that someone wrote down, perhaps without a date. */
export interface HoursMark {
  hours: number;
  date: CalendarDate | null;
}

/**
 * Which meter a mark was read on. On the day of a replacement it is the one that stood nearest to
 * those hours. With no date it is the oldest that could have shown them, which errs towards overdue.
 */
function meterIndexOf({ hours, date }: HoursMark, meters: readonly Meter[]): number {
  if (date === null) {
    const fits = ({ first, top }: Meter, index: number) =>
      hours <= top.hours && (index === 0 || hours >= first.hours);
    return Math.max(0, meters.findIndex(fits));
  }
  const day = anywhereOn(date);
  const distances = meters.map(({ first, top }, index) => {
    const fitted = index > 0 ? first.at : '';
    const removed = meters[index + 1]?.first.at;
    if (fitted > day.to || (removed && removed < day.from)) return Infinity;
    return Math.abs(hours - (fitted >= day.from ? first : top).hours);
  });
  return distances.indexOf(Math.min(...distances));
}

/** A mark as today's meter would have shown it: below zero if it lies far enough back. */
export function onCurrentMeter(mark: HoursMark, meters: readonly Meter[]): number {
  const [own, ...later] = meters.slice(meterIndexOf(mark, meters));
  let hours = mark.hours;
  let stoppedAt = Math.max(hours, own?.top.hours ?? 0);
  for (const { first, top } of later) {
    hours += first.hours - stoppedAt;
    stoppedAt = top.hours;
  }
  return exactHours(hours);
}
