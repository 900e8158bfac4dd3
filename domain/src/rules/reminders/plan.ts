import { calendarDateOf, plusDays, type CalendarDate } from '../calendar.ts';
import { ascending, groupBy } from '../collections.ts';
import type { Expiry } from './expiries.ts';

/** By the device's own clock. */
export const REMINDER_TIME = '09:00';
/** iOS keeps an app's 64 earliest notifications, and drops the rest without a word. */
const DEVICE_LIMIT = 60;

/** The day on which an expiry comes within one lead time. */
export interface Threshold {
  /** Changes with the expiry date, and with nothing else about the item. */
  key: string;
  date: CalendarDate;
  daysLeft: number;
  expiry: Expiry;
}

/** Earliest first, past ones included. */
export const thresholdsOf = (expiry: Expiry, leadDays: readonly number[]): Threshold[] =>
  [...new Set(leadDays)]
    .sort((a, b) => b - a)
    .map((daysLeft) => ({
      key: `${expiry.id}/${expiry.expiresAt}/${daysLeft}`,
      date: plusDays(expiry.expiresAt, -daysLeft),
      daysLeft,
      expiry,
    }));

/** The days from `from` on that have a threshold, in order, each with its nearest expiry first. */
export function reminderDays(
  expiries: readonly Expiry[],
  leadDays: readonly number[],
  from: CalendarDate,
): [CalendarDate, [Threshold, ...Threshold[]]][] {
  const coming = expiries
    .filter(({ expiresAt }) => expiresAt >= from)
    .flatMap((expiry) => thresholdsOf(expiry, leadDays))
    .filter(({ date }) => date >= from)
    .sort((a, b) => a.daysLeft - b.daysLeft);
  return [...groupBy(coming, ({ date }) => date)].sort(([a], [b]) => ascending(a, b));
}

/** One notification. `at` is in milliseconds since 1970. */
export interface Reminder {
  at: number;
  thresholds: [Threshold, ...Threshold[]];
}

/** A notification that a device was given earlier. Once its time has come, it has fired. */
export interface Booking {
  at: number;
  keys: readonly string[];
}

interface Planning {
  expiries: readonly Expiry[];
  leadDays: readonly number[];
  booked: readonly Booking[];
  now: Date;
  /** How many members plan on this device, and so divide its limit. */
  members?: number;
}

/**
 * The notifications that a device should hold, earliest first, with a day's thresholds joined.
 * One of today's that was never booked is due `now`, and one that has fired is never due again.
 */
export function planReminders(planning: Planning): Reminder[] {
  const { expiries, leadDays, booked, now, members = 1 } = planning;
  const today = calendarDateOf(now);
  const bookedAt = new Map(booked.flatMap(({ at, keys }) => keys.map((key) => [key, at] as const)));
  const isToCome = ({ key }: Threshold) => (bookedAt.get(key) ?? Infinity) > now.getTime();

  return reminderDays(expiries, leadDays, today)
    .flatMap(([date, thresholds]) => {
      const morning = new Date(`${date}T${REMINDER_TIME}:00`).getTime();
      const timeOf = ({ key }: Threshold) =>
        date > today ? morning : (bookedAt.get(key) ?? now.getTime());
      return [...groupBy(thresholds.filter(isToCome), timeOf)];
    })
    .map(([at, thresholds]) => ({ at, thresholds }))
    .sort((a, b) => a.at - b.at)
    .slice(0, Math.floor(DEVICE_LIMIT / members));
}
