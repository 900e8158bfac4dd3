import type { Reason } from '@sternlight/domain';
import { i18n } from '../i18n';
import { formatHours } from './format';

/** Says why something has its colour: "12 h overdue", "Expires in 30 days". */
export function describeReason(reason: Reason): string {
  if ('days' in reason) {
    const { code, days } = reason;
    if (days === 0) return i18n.t(`reason.${code}.today`);
    return i18n.t(`reason.${code}.${days < 0 ? 'past' : 'ahead'}`, { count: Math.abs(days) });
  }
  if ('hours' in reason) {
    if (reason.hours === 0) return i18n.t('reason.dueHours.now');
    const hours = formatHours(Math.abs(reason.hours));
    return i18n.t(`reason.dueHours.${reason.hours < 0 ? 'past' : 'ahead'}`, { hours });
  }
  return 'count' in reason
    ? i18n.t(`reason.${reason.code}`, { count: reason.count })
    : i18n.t(`reason.${reason.code}`);
}
