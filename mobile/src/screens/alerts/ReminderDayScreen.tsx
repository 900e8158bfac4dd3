import { expiryAsFinding, field, formatDate } from '@sternlight/domain';
import { ListScreen } from '../../components';
import { useReminderDays } from '../../features/alerts/queries';
import { useWhereabouts } from '../../features/alerts/words';
import { FindingRow } from '../../features/fleet/FindingRow';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

/** The items that one day's notification joins. */
export function ReminderDayScreen({ route }: ScreenProps<'ReminderDay'>) {
  const { t } = useTranslation('alerts');
  const { placeOf } = useWhereabouts();
  const today = useToday();
  const date = field.date.safeParse(route.params.date).data ?? today;
  const days = useReminderDays(date);
  const thresholds = days && (new Map(days).get(date) ?? []);
  return (
    <ListScreen
      narrow
      title={t('reminders.title')}
      subtitle={formatDate(date)}
      items={thresholds?.map(({ expiry }) => expiryAsFinding(expiry, today))}
      keyOf={({ id }) => id}
      card={(finding) => <FindingRow finding={finding} place={placeOf(finding)} />}
      empty={{
        icon: 'checkmark-done',
        title: t('reminders.dayEmpty'),
        message: t('reminders.dayEmptyHint'),
      }}
    />
  );
}
