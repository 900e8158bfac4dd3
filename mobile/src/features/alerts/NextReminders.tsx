import { useNavigation } from '@react-navigation/native';
import { formatDate } from '@sternlight/domain';
import { MenuGroup, MenuRow } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { inOneLine } from '../../utils/inOneLine';
import { useReminderDays } from './queries';
import { useWhereabouts } from './words';

const DAYS_SHOWN = 5;

/** The next few days on which this member is reminded of something. */
export function NextReminders() {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const { nameOf } = useViewer();
  const { placeOf } = useWhereabouts();
  const today = useToday();
  const days = useReminderDays(today) ?? [];
  return (
    <MenuGroup title={t('reminders.next')}>
      {days.slice(0, DAYS_SHOWN).map(([date, [{ expiry }, ...others]]) => {
        const title = inOneLine(
          expiry.title,
          expiry.memberId ? nameOf(expiry.memberId) : placeOf(expiry),
        );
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
