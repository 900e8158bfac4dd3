import { problemsOf, type CalendarDate } from '@sternlight/domain';
import * as z from 'zod';
import { pastDate } from '../maintenance/past';

const pastDates = z.record(z.string(), pastDate.nullable());

/** Stops a form's `onSubmit` at a date that lies ahead, with the error beside its field. */
export function requirePast(dates: Record<string, CalendarDate | null>): void {
  const { error } = pastDates.safeParse(dates);
  if (error) throw Object.assign(new Error(error.message), { problems: problemsOf(error) });
}
