import { useNavigation } from '@react-navigation/native';
import { formatDate, thresholdsOf, type ExpiringArea } from '@sternlight/domain';
import { Card, Facts, Section, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { PermissionNotice } from './PermissionNotice';
import { useExpiries, useReminderSettings } from './queries';
import { describeLead } from './words';

/** The days on which this member is reminded of an item. Nothing, if it is not in their charge. */
export function ComingReminders({ area, id }: { area: ExpiringArea; id: string }) {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const settings = useReminderSettings();
  const expiry = useExpiries(area)?.find((one) => one.id === id);
  if (!settings || !expiry || expiry.expiresAt < today) return null;

  const coming = thresholdsOf(expiry, settings.leadDays)
    .filter(({ date }) => date >= today)
    .map(({ date, daysLeft }) => ({
      label: describeLead(daysLeft),
      value: date === today ? t('common:today') : formatDate(date, 'EEE d MMM yyyy'),
    }));
  return (
    <Section
      title={t('reminders.title')}
      action={{ label: t('reminders.change'), onPress: () => navigation.navigate('Reminders') }}
    >
      <PermissionNotice />
      <Card>
        {coming.length > 0 ? (
          <Facts items={coming} />
        ) : (
          <Text tone="muted">{t('reminders.none')}</Text>
        )}
      </Card>
    </Section>
  );
}
