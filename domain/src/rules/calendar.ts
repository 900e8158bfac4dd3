import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';

/** A day as `YYYY-MM-DD`. Such texts compare and sort in calendar order. */
export type CalendarDate = string;

/** Days are reckoned in UTC, so that no device's zone or summer time can move one. */
const reckon = (date: CalendarDate) => new UTCDateMini(date);

/** The day that `moment` falls on by the device's own clock. */
export const calendarDateOf = (moment: Date): CalendarDate =>
  formatISO(moment, { representation: 'date' });

export const plusDays = (date: CalendarDate, days: number): CalendarDate =>
  calendarDateOf(addDays(reckon(date), days));

/** Calendar months: 31 January plus one month is the last day of February. */
export const plusMonths = (date: CalendarDate, months: number): CalendarDate =>
  calendarDateOf(addMonths(reckon(date), months));

/** Counted from 1 January 1970. */
export const dayNumberOf = (date: CalendarDate): number =>
  Math.floor(Date.parse(date) / millisecondsInDay);

/** How many days lie from `from` to `to`. Negative when `to` has passed. */
export const daysBetween = (from: CalendarDate, to: CalendarDate): number =>
  dayNumberOf(to) - dayNumberOf(from);

/** `14 Feb 2027`, or any other date-fns pattern. */
export const formatDate = (date: CalendarDate, pattern = 'd MMM yyyy'): string =>
  format(reckon(date), pattern);
