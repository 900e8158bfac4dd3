import type { RestBreachCode, RestDay } from '@sternlight/domain';
import { Notice } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { formatDateTime } from '../../../utils/format';
import { describeBreach } from '../sheet/words';

/** Each breach by its rule, and whatever else explains the day's verdict. */
export function DayNotices({ day }: { day: RestDay }) {
  const { t } = useTranslation('rest');
  const { nameOf } = useViewer();
  const today = useToday();
  const { verdict, approvedBy, approvedAt } = day;
  const plan = day.state === 'planned';

  const explain = (code: RestBreachCode) => {
    const breach = verdict?.details.find((detail) => detail.code === code);
    if (!breach) return t('rule.whenApproved');
    return [
      `${describeBreach(breach)}.`,
      ...(breach.mayClear ? [t('rule.mayClear')] : []),
      ...(breach.strictOnly ? [t('rule.strictOnly')] : []),
    ].join(' ');
  };
  return (
    <>
      {day.breaches.map((code) => (
        <Notice
          key={code}
          tone={plan ? 'amber' : 'red'}
          title={t(`rule.${code}`)}
          message={explain(code)}
        />
      ))}
      {plan && (
        <Notice
          tone="info"
          icon="calendar-outline"
          title={t('plan.title')}
          message={t(day.date > today ? 'plan.ahead' : 'plan.due')}
        />
      )}
      {!!verdict?.shortBreaks.length && <Notice tone="neutral" message={t('day.shortBreak')} />}
      {verdict && day.elsewhere && (
        <Notice tone="neutral" icon="boat-outline" message={t('day.alsoElsewhere')} />
      )}
      {approvedBy !== null && approvedAt !== null && (
        <Notice
          tone="neutral"
          icon="lock-closed"
          title={t('day.approvedBy', { name: nameOf(approvedBy) })}
          message={t('day.locked', { when: formatDateTime(approvedAt) })}
        />
      )}
    </>
  );
}
