import { formatDate, type MaintenanceTask, type ScheduledTask } from '@sternlight/domain';
import { i18n } from '../../i18n';
import { formatHours } from '../../utils/format';

const t = i18n.getFixedT(null, 'maintenance');

const either = (parts: (string | false | null)[]) => parts.filter(Boolean).join(t('interval.or'));

interface Span {
  hours?: number | null;
  days?: number | null;
  months?: number | null;
}

const NAMED_RHYTHMS = [
  { name: 'daily', span: { days: 1 } },
  { name: 'weekly', span: { days: 7 } },
  { name: 'monthly', span: { months: 1 } },
  { name: 'yearly', span: { months: 12 } },
] as const;

/** `250 h or 12 months` */
export const describeSpan = ({ hours = null, days = null, months = null }: Span): string =>
  either([
    hours !== null && formatHours(hours),
    days !== null && t('interval.days', { count: days }),
    months !== null && t('interval.months', { count: months }),
  ]);

export const describeInterval = (task: MaintenanceTask): string =>
  describeSpan({ hours: task.intervalHours, days: task.intervalDays, months: task.intervalMonths });

/** `Every 250 h or 12 months`, or `Monthly` */
export function describeRhythm(task: MaintenanceTask): string {
  const intervals = describeInterval(task);
  const named = NAMED_RHYTHMS.find(({ span }) => describeSpan(span) === intervals);
  return named ? t(`interval.${named.name}`) : t('interval.every', { intervals });
}

/** `1 Mar 2027 at 1000 h`, or whichever half is known. */
export function describeDone(doneAt: string | null, doneHours: number | null): string {
  const date = doneAt ? formatDate(doneAt) : '';
  const hours = doneHours === null ? '' : unbroken(formatHours(doneHours));
  return date && hours ? t('history.at', { date, hours }) : date || hours;
}

/** Keeps a date on one line where its cell wraps. */
const unbroken = (words: string) => words.replaceAll(' ', '\u00a0');

/** `1250 h or 31 Mar 2027` */
export const describeNextDue = ({ nextDueAt, nextDueHours }: ScheduledTask): string =>
  either([
    nextDueHours !== null && (nextDueHours < 0 ? t('task.onOldMeter') : formatHours(nextDueHours)),
    nextDueAt && unbroken(formatDate(nextDueAt)),
  ]);

/** `Gearbox · Port` */
export const describeEquipment = ({ task, engine }: ScheduledTask): string =>
  [...new Set([task.equipment, engine?.name])].filter(Boolean).join(' · ');

/** A pace is an estimate, so it gets one decimal. */
export const describePace = (hoursPerDay: number): string =>
  formatHours(Number(hoursPerDay.toFixed(1)));
