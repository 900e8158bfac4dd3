import { daysBetween, type CalendarDate } from '../rules/calendar.ts';
import type { Reason, Verdict } from './finding.ts';

type Deadline = Extract<Reason, { days: number }>['code'];

const EXPIRY_WARNING_DAYS = 90;

/** Red from the day after `date`, and amber for `warningDays` before it. */
export function deadlineVerdict(
  code: Deadline,
  date: CalendarDate,
  today: CalendarDate,
  warningDays: number,
): Verdict {
  const days = daysBetween(today, date);
  return {
    level: days < 0 ? 'red' : days <= warningDays ? 'amber' : 'green',
    reason: { code, days },
  };
}

/** For a certificate, a safety item or a document. It is valid through its expiry day. */
export const expiryVerdict = (expiresAt: CalendarDate, today: CalendarDate): Verdict =>
  deadlineVerdict('expiry', expiresAt, today, EXPIRY_WARNING_DAYS);
