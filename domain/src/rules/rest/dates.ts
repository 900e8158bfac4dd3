import { daysBetween, plusDays, plusMonths, type CalendarDate } from '../calendar.ts';

/** Both ends count. */
export interface DateSpan {
  from: CalendarDate;
  to: CalendarDate;
}

/** `YYYY-MM` */
export const monthOf = (date: CalendarDate): string => date.slice(0, 7);

export function spanOfMonth(month: string): DateSpan {
  const from = `${month}-01`;
  return { from, to: plusDays(plusMonths(from, 1), -1) };
}

export const datesIn = ({ from, to }: DateSpan): CalendarDate[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => plusDays(from, index));
