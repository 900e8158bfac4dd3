import { field, formatDate, type CalendarDate } from '@sternlight/domain';

const twoDigits = (value: string | number) => String(value).padStart(2, '0');

const MONTHS = Array.from({ length: 12 }, (_, index) =>
  formatDate(`2000-${twoDigits(index + 1)}-01`, 'MMMM').toLowerCase(),
);
const DAY_MONTH_YEAR = /^(\d{1,2})[ ./-]*([a-z]{3,9})[ .,/-]*(\d{4})$/;
const TIME = /^([01]?\d|2[0-3])[:.,]?([0-5]\d)$/;

/** Reads `14 Feb 2027` or `2027-02-14`. Not `02/03/2027`, which crews read in two ways. */
export function readDate(typed: string): CalendarDate | undefined {
  const iso = typed
    .trim()
    .toLowerCase()
    .replace(DAY_MONTH_YEAR, (_, day: string, name: string, year: string) => {
      const month = MONTHS.findIndex((full) => full.startsWith(name)) + 1;
      return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
    });
  return field.date.safeParse(iso).data;
}

export const clockTime = (hours: string | number, minutes: string | number): string =>
  `${twoDigits(hours)}:${twoDigits(minutes)}`;

/** Reads `09:30`, `9.30` or `0930` as `09:30`. */
export function readTime(typed: string): string | undefined {
  const [, hours, minutes] = TIME.exec(typed.trim()) ?? [];
  return hours && minutes ? clockTime(hours, minutes) : undefined;
}

/** The instant at which a clock shows this: the device's, or one `offset` minutes east of Greenwich. */
export function instantAt(date: CalendarDate, time: string, offset?: number): string {
  if (offset === undefined) return new Date(`${date}T${time}:00`).toISOString();
  return new Date(Date.parse(`${date}T${time}:00Z`) - offset * 60_000).toISOString();
}
