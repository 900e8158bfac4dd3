import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@sternlight/domain';
import { MenuGroup, MenuRow } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useReminderDays } from './queries';

const DAYS_SHOWN = 5;

/** The next few days on which this member is reminded of something. */
export function NextReminders() {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const today = useToday();
  const days = useReminderDays(today) ?? [];
  return (
    <MenuGroup title={t('reminders.next')}>
      {days.slice(0, DAYS_SHOWN).map(([date, [first, ...others]]) => {
        const { title } = first.expiry;
        return (
          <MenuRow
            key={date}
            icon="alarm-outline"
            label={date === today ? t('common:today') : formatDate(date)}
            caption={
              others.length > 0 ? t('reminders.andMore', { title, count: others.length }) : title
            }
            onPress={() => navigation.navigate('ReminderDay', { date })}
          />
        );
      })}
    </MenuGroup>
  );
}
