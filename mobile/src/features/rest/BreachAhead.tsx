import type { CalendarDate, RestDay } from '@sternlight/domain';
import { Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { shortDate } from './words';

/** Warns of a planned day that would be in breach, while there is time to change it. */
export function BreachAhead({
  day,
  onOpen,
}: {
  day: RestDay;
  onOpen: (date: CalendarDate) => void;
}) {
  const { t } = useTranslation('rest');
  return (
    <Notice
      tone="amber"
      title={t('plan.breachAhead', { date: shortDate(day.date) })}
      message={inOneLine(...day.breaches.map((code) => t(`rule.${code}`)))}
      action={{ label: t('plan.open'), onPress: () => onOpen(day.date) }}
    />
  );
}
