import { useNavigation } from '@react-navigation/native';
import {
  nextPhase,
  TRIP_PHASES,
  type LogEntry,
  type TripLog,
  type TripPhase,
} from '@sternlight/domain';
import { Blank, ChoiceField, FormGate, FormScreen, Screen, TextField } from '../../components';
import { ObservationFields } from '../../features/logbook/ObservationFields';
import { useLogAsOpened } from '../../features/logbook/queries';
import { ShipTimeFields } from '../../features/logbook/ShipTimeFields';
import { useEntryForm } from '../../features/logbook/useEntryForm';
import { tripName } from '../../features/logbook/words';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { deviceOffset } from '../../utils/clock';

interface Props {
  title: string;
  log: TripLog;
  entry?: LogEntry;
  phase?: TripPhase;
}

function LogEntryForm({ title, log, entry, phase = nextPhase(log.entries) }: Props) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const last = log.entries.at(-1);
  const { form, engines, saveEntry } = useEntryForm(log, entry, {
    phase,
    at: new Date().toISOString(),
    utcOffset: (last ?? log.trip).utcOffset ?? deviceOffset(),
    ...(last && { weather: last.weather, seaState: last.seaState }),
  });
  const { control } = form;
  return (
    <FormScreen
      title={title}
      subtitle={tripName(log.trip)}
      form={form}
      onSubmit={async (values) => (await saveEntry(values)) && navigation.goBack()}
    >
      <ChoiceField
        control={control}
        name="phase"
        label={t('part.phase')}
        options={TRIP_PHASES.map((value) => ({ value, label: t(`phase.${value}`) }))}
      />
      <ShipTimeFields control={control} name="at" label={t('part.time')} />
      <ObservationFields {...{ form, engines, log }} />
      <TextField control={control} name="notes" label={t('part.notes')} multiline optional />
    </FormScreen>
  );
}

export function LogEntryFormScreen({ navigation, route }: ScreenProps<'LogEntryForm'>) {
  const { vesselId, tripId, entryId, phase } = route.params;
  const { t } = useTranslation('logbook');
  const { can } = useViewer();
  const log = useLogAsOpened({ vesselId, id: tripId, status: 'open' });
  const entry = log?.entries.find(({ id }) => id === entryId);
  const title = t(entryId ? 'entry.edit' : 'entry.new');

  if (log === null) {
    const mayStart = can('create', 'trips', { vesselId });
    const onPress = () => navigation.replace(mayStart ? 'TripForm' : 'Logbook', { vesselId });
    return (
      <Screen title={title}>
        <Blank
          icon="book-outline"
          title={t('entry.noOpenTrip')}
          message={t('entry.noOpenTripHint')}
          action={{ label: t(mayStart ? 'newTrip' : 'entry.openLogbook'), onPress }}
        />
      </Screen>
    );
  }
  return (
    <FormGate
      title={title}
      record={log && entryId && !entry ? null : log}
      allowed={() => can(entry ? 'edit' : 'create', 'logEntries', entry ?? { vesselId })}
    >
      {(opened) => <LogEntryForm log={opened} {...{ title, entry, phase }} />}
    </FormGate>
  );
}
