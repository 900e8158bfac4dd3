import { formatDate, type CalendarDate } from '@sternlight/domain';
import { i18n, translateSentence } from '../i18n';

const MINUTE = 60_000;

/** `1230.5`, never grouped: "1,230" is a different number to half of a crew. */
export const formatNumber = (value: number): string => String(Number(value.toFixed(2)));

/** `1230.5 h` */
export const formatHours = (hours: number): string =>
  i18n.t('hours', { value: formatNumber(hours) });

/** `UTC`, `UTC+2` or `UTC-3:30`, from minutes east of Greenwich. */
export function formatOffset(offset: number): string {
  if (offset === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offset) / 60);
  const minutes = String(Math.abs(offset) % 60).padStart(2, '0');
  return `UTC${offset < 0 ? '-' : '+'}${hours}${minutes === '00' ? '' : `:${minutes}`}`;
}

/** What a clock shows at an instant: the device's, or one `offset` minutes east of Greenwich. */
export function wallClock(instant: string, offset?: number): { date: CalendarDate; time: string } {
  const moment = new Date(instant);
  const shift = (offset ?? -moment.getTimezoneOffset()) * MINUTE;
  const shown = new Date(moment.getTime() + shift).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/** `14 Feb 2027 09:30` by the device's clock, or `14 Feb 2027 11:30 UTC+2` given an offset. */
export function formatDateTime(instant: string, offset?: number): string {
  const { date, time } = wallClock(instant, offset);
  return `${formatDate(date)} ${time}${offset === undefined ? '' : ` ${formatOffset(offset)}`}`;
}

/** `just now`, `5 min ago`, `3 h ago`, and after a day the date and time. */
export function formatAgo(instant: string, now = Date.now()): string {
  const minutes = Math.floor((now - Date.parse(instant)) / MINUTE);
  if (minutes < 1) return i18n.t('justNow');
  if (minutes < 60) return i18n.t('minutesAgo', { count: minutes });
  if (minutes < 24 * 60) return i18n.t('hoursAgo', { count: Math.floor(minutes / 60) });
  return formatDateTime(instant);
}

/** As SQLite, browsers and phones each say it. On the web a failed write may show only as the last. */
const OUT_OF_SPACE =
  /disk is full|disk I\/O error|QuotaExceeded|ENOSPC|no space left|enough space|out of space|Error finalizing statement/i;

/** The sentence to show for whatever was thrown. */
export function describeError(error: unknown): string {
  if (OUT_OF_SPACE.test(String(error))) return i18n.t('failure.deviceFull');
  const message = error instanceof Error ? error.message : error;
  return typeof message === 'string' && message !== ''
    ? translateSentence(message)
    : i18n.t('failure.unknown');
}
