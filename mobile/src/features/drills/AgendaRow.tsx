import { useNavigation } from '@react-navigation/native';
import { formatDate, type DrillEvent } from '@sternlight/domain';
import { LevelPill, MenuRow, Pill, VerdictPill } from '../../components';
import { useTranslation } from '../../i18n';
import { describeReason } from '../../utils/describeReason';

function EventPill({ event }: { event: DrillEvent }) {
  const { t } = useTranslation('drills');
  if (event.state === 'held') return <LevelPill level="green" label={t('state.held')} />;
  if (event.state === 'planned') return <Pill label={t('state.planned')} />;
  // Beside drills that were held, a green tick would read as done.
  if (event.level === 'green')
    return <Pill tone="accent" icon="time" label={describeReason(event.reason)} />;
  return <VerdictPill verdict={event} />;
}

export function AgendaRow({ event }: { event: DrillEvent }) {
  const navigation = useNavigation();
  return (
    <MenuRow
      label={event.type.name}
      caption={formatDate(event.date, 'EEE d MMM yyyy')}
      value={<EventPill event={event} />}
      onPress={() =>
        event.state === 'held'
          ? navigation.navigate('DrillRecord', { drillRecordId: event.record.id })
          : navigation.navigate('DrillType', { drillTypeId: event.type.id })
      }
    />
  );
}
