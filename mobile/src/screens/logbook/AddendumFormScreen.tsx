import { useNavigation } from '@react-navigation/native';
import { mayAmend, type LogEntry, type TripLog } from '@sternlight/domain';
import { FormGate, FormScreen, Notice, Section, TextField } from '../../components';
import { ObservationFields } from '../../features/logbook/ObservationFields';
import { useLogAsOpened } from '../../features/logbook/queries';
import { ShipTimeFields } from '../../features/logbook/ShipTimeFields';
import { useEntryForm } from '../../features/logbook/useEntryForm';
import { shipTime, tripName } from '../../features/logbook/words';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function AddendumForm({ log, amended }: { log: TripLog; amended?: LogEntry }) {
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  // Corrected figures are those of the entry's own time, which is where the meters need them.
  const { form, engines, saveEntry } = useEntryForm(log, undefined, {
    phase: 'addendum',
    amendsId: amended?.id,
    at: amended?.at ?? new Date().toISOString(),
    utcOffset: (amended ?? log.trip).utcOffset,
  });
  const { control } = form;
  const about = amended
    ? t('addendum.amends', { when: shipTime(amended.at, amended) })
    : t('addendum.amendsTrip');
  return (
    <FormScreen
      title={t('addendum.title')}
      subtitle={tripName(log.trip)}
      form={form}
      onSubmit={async (values) => (await saveEntry(values)) && navigation.goBack()}
    >
      <Notice icon="attach" title={about} message={t('addendum.permanent')} />
      <TextField control={control} name="notes" label={t('addendum.notes')} multiline />
      {!amended && <ShipTimeFields control={control} name="at" label={t('part.time')} />}
      <Section title={t('addendum.figures')} />
      <ObservationFields {...{ form, engines, log }} />
    </FormScreen>
  );
}

export function AddendumFormScreen({ route }: ScreenProps<'AddendumForm'>) {
  const { tripId, amendsId } = route.params;
  const { t } = useTranslation('logbook');
  const { viewer } = useViewer();
  const log = useLogAsOpened({ id: tripId, status: 'closed' });
  const amended = log?.entries.find(({ id }) => id === amendsId);
  return (
    <FormGate
      title={t('addendum.title')}
      record={log && amendsId && !amended ? null : log}
      allowed={({ vessel }) => mayAmend(viewer, vessel.id, amended)}
    >
      {(opened) => <AddendumForm log={opened} amended={amended} />}
    </FormGate>
  );
}
