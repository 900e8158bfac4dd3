import {
  formatDate,
  restPeriodsOf,
  timeOfCell,
  type CalendarDate,
  type CellPeriod,
  type RestDay,
  type RestEntry,
} from '@sternlight/domain';
import type { IconName } from '../../components';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';
import { formatHours } from '../../utils/format';
import { inOneLine } from '../../utils/inOneLine';

const t = i18n.getFixedT(null, 'rest');

export const DAY_LOOKS = {
  unrecorded: { tone: 'neutral', icon: 'ellipse-outline' },
  free: { tone: 'neutral', icon: 'remove' },
  elsewhere: { tone: 'neutral', icon: 'boat-outline' },
  planned: { tone: 'info', icon: 'calendar-outline' },
  plannedBreach: { tone: 'amber', icon: 'warning' },
  toConfirm: { tone: 'amber', icon: 'help-circle' },
  breach: { tone: 'red', icon: 'alert-circle' },
  leave: { tone: 'green', icon: 'sunny' },
  compliant: { tone: 'green', icon: 'checkmark-circle' },
  approved: { tone: 'green', icon: 'lock-closed' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

export type DayStatus = keyof typeof DAY_LOOKS;

export function statusOf(day: RestDay, today: CalendarDate): DayStatus {
  const ahead = day.date > today;
  if (day.state === 'unrecorded')
    return day.elsewhere ? 'elsewhere' : ahead ? 'free' : 'unrecorded';
  if (day.state === 'planned') {
    return !day.compliant ? 'plannedBreach' : ahead ? 'planned' : 'toConfirm';
  }
  if (!day.compliant) return 'breach';
  return day.locked ? 'approved' : day.leave ? 'leave' : 'compliant';
}

/** A status as an icon, a colour and a word. */
export const lookOf = (status: DayStatus) => ({
  ...DAY_LOOKS[status],
  label: t(`status.${status}`),
});

export const shortDate = (date: CalendarDate) => formatDate(date, 'EEE d MMM');

export const describePeriod = ({ start, end }: CellPeriod) =>
  `${timeOfCell(start)}–${timeOfCell(end)}`;

export function describeHours({ restCells, leave }: RestEntry): string {
  if (!restCells) return t('status.unrecorded');
  if (leave) return t('status.leave');
  return restPeriodsOf(restCells).map(describePeriod).join(', ') || t('amendment.noRest');
}

export const describeEntry = (entry: RestEntry) => inOneLine(describeHours(entry), entry.comment);

/** All that a day's picture shows, for a screen reader. */
export const describeDay = (day: RestDay, today: CalendarDate) =>
  inOneLine(
    shortDate(day.date),
    lookOf(statusOf(day, today)).label,
    day.verdict && t('day.rested', { hours: formatHours(day.verdict.restHours) }),
    day.locked && !day.compliant && t('status.approved'),
  );
