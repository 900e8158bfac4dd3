import { calendarDateOf, field, problemsOf, type CalendarDate } from '@sternlight/domain';
import * as z from 'zod';
import { MINUTE } from './clock';

const AHEAD = 'This cannot be dated in the future.';

const instantUpTo = (leeway: number) =>
  field.instant.refine((at) => Date.parse(at) <= Date.now() + leeway, AHEAD);

/** By the device's clock, at the moment of saving. */
export const pastDate = field.date.refine((date) => date <= calendarDateOf(new Date()), AHEAD);
export const pastInstant = instantUpTo(0);

/** For a form whose `at` says when something took place. The 12:00 entry may be written at 11:55. */
export const hasHappened = z.object({ at: instantUpTo(10 * MINUTE) });

const pastDates = z.record(z.string(), pastDate.nullable());

/** Stops a form's `onSubmit` at a date that lies ahead, with the error beside its field. */
export function requirePast(dates: Record<string, CalendarDate | null>): void {
  const { error } = pastDates.safeParse(dates);
  if (error) throw Object.assign(new Error(error.message), { problems: problemsOf(error) });
}
