import { daysBetween, plusDays, type CalendarDate } from '../calendar.ts';
import type { ReadingFinder } from './lookups.ts';
import { hoursRun } from './meters.ts';
import { hoursBetween, plusHours } from './readings.ts';
import type { TaskSchedule } from './schedule.ts';

const RECENT_DAYS = 60;
/** One day's passage says little about a season. */
const LEAST_DAYS = 3;
const HORIZON_DAYS = 3650;

/** How much an engine has run of late, up to the day of its last reading. */
export interface Running {
  hoursPerDay: number;
  until: CalendarDate;
}

export async function findRunning(
  find: ReadingFinder,
  today: CalendarDate,
): Promise<Running | null> {
  const recent = await find({ range: { field: 'at', from: plusHours(today, -24 * RECENT_DAYS) } });
  const [first, last] = [recent[0], recent.at(-1)];
  if (!first || !last) return null;
  const days = hoursBetween(first.at, last.at) / 24;
  if (days < LEAST_DAYS) return null;
  return { hoursPerDay: hoursRun(recent) / days, until: last.at.slice(0, 10) };
}

/** The day on which a task's hours will run out at that pace, unless its date comes sooner. */
export function likelyDueAt(
  { status, nextDueAt, nextDueHours, currentHours }: TaskSchedule,
  { hoursPerDay, until }: Running,
  today: CalendarDate,
): CalendarDate | null {
  if (status === 'overdue' || nextDueHours === null || currentHours === null) return null;
  const days = Math.ceil((nextDueHours - currentHours) / hoursPerDay);
  if (days > HORIZON_DAYS) return null;
  const likely = plusDays(until, Math.max(days, daysBetween(until, today)));
  return nextDueAt && nextDueAt <= likely ? null : likely;
}
