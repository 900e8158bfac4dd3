import { plusDays, type CalendarDate } from '../../rules/calendar.ts';
import type { Cell } from '../grid.ts';
import type { TwoWays } from './twoWays.ts';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TIME =
  /(?:^|,? |t)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([ap]m)? ?(z|utc|gmt)?(?:([+-])(\d\d?):?(\d\d)?)?$/;

const EXCEL_DAY_ZERO = '1899-12-30';
/** 2000 to 2099. A smaller number in a column of dates is more likely an hour meter's. */
const EXCEL_DAYS = { from: 36_526, to: 73_050 };
/** Two-digit years from here on lie in the 1900s. */
const CENTURY_TURN = 70;

const twoDigits = (value: string | number) => String(value).padStart(2, '0');

function dateFrom(year: string, month: string, day: string): CalendarDate | undefined {
  if (!/^(\d\d|(19|20|21)\d\d)$/.test(year) || !/^\d\d?$/.test(day)) return undefined;
  const century = year.length === 4 ? '' : Number(year) < CENTURY_TURN ? '20' : '19';
  const number =
    month.length > 2 ? MONTHS.findIndex((name) => name.startsWith(month)) + 1 : Number(month);
  const reckoned = new Date(Date.UTC(Number(century + year), number - 1, Number(day)));
  if (reckoned.getUTCMonth() !== number - 1) return undefined;
  return `${century}${year}-${twoDigits(number)}-${twoDigits(day)}`;
}

function unmistakable(text: string, [a = '', b = '', c = '']: string[]) {
  if (/^\d{8}$/.test(text)) return dateFrom(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const days = Number(a);
    const plausible = days >= EXCEL_DAYS.from && days <= EXCEL_DAYS.to;
    return plausible ? plusDays(EXCEL_DAY_ZERO, days) : undefined;
  }
  if (/^\d{4}$/.test(a)) return dateFrom(a, b, c);
  if (/^[a-z]/.test(a)) return dateFrom(c, a, b);
  return /^[a-z]/.test(b) ? dateFrom(c, b, a) : undefined;
}

/** A cell's date, read day first and month first. */
export function readDate(cell: Cell): TwoWays<CalendarDate> {
  const text = String(cell).toLowerCase().replace(TIME, '').replace(WEEKDAY, '');
  const parts = text.replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '').match(/\d+|[^\d\s.,/'-]+/g) ?? [];
  if (parts.length > 3) return [undefined, undefined];
  const date = unmistakable(text, parts);
  const [a = '', b = '', year = ''] = parts;
  return date ? [date, date] : [dateFrom(year, b, a), dateFrom(year, a, b)];
}

/** The time that a cell ends in, as `09:30:00`, with its offset from UTC if it gives one. */
export function readTime(cell: Cell): string | undefined {
  const [, hour, minute, second = '00', half, utc, sign, hours = '', minutes = '00'] =
    TIME.exec(String(cell).toLowerCase()) ?? [];
  const onDial = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour);
  const offset = sign ? `${sign}${twoDigits(hours)}:${minutes}` : utc ? 'Z' : '';
  const time = `${twoDigits(onDial)}:${minute}:${second}${offset}`;
  return hour && !Number.isNaN(Date.parse(`2000-01-01T${time}`)) ? time : undefined;
}
