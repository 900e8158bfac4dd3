import type { FieldsOf, Trip } from '@sternlight/domain';
import { FieldRow, FormGate, FormScreen, Notice, NumberField, TextField } from '../../components';
import { MusterWarning } from '../../features/drills/MusterWarning';
import { useVesselName } from '../../features/fleet/useVesselName';
import { useRecentTrips } from '../../features/logbook/queries';
import { ShipTimeFields } from '../../features/logbook/ShipTimeFields';
import { tripName } from '../../features/logbook/words';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save, useRecord } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { deviceOffset } from '../../utils/clock';

/** How many trips back the form looks for ports to suggest. */
const RECENT_TRIPS = 30;

interface Props {
  title: string;
  vesselId: string;
  trip: Trip | null;
  recent: readonly Trip[];
}

function TripForm({ title, vesselId, trip, recent }: Props) {
  const { t } = useTranslation('logbook');
  const navigation = useStackNavigation();
  const { form, id, editOf } = useRecordForm('trips', trip, {
    vesselId,
    from: recent[0]?.to ?? '',
    startedAt: new Date().toISOString(),
    utcOffset: deviceOffset(),
  });
  const { control } = form;
  const stillOpen = recent.find(({ status }) => status === 'open');
  const suggestions = recent.flatMap(({ from, to }) => [from, to]);
  const port = { control, suggestions, autoCapitalize: 'words', optional: true } as const;

  async function submit(values: FieldsOf<'trips'>) {
    await save(editOf(values));
    if (trip) navigation.goBack();
    else navigation.replace('Trip', { tripId: id });
  }

  return (
    <FormScreen
      title={title}
      subtitle={useVesselName(vesselId)}
      form={form}
      onSubmit={submit}
      submitLabel={trip ? undefined : t('trip.start')}
    >
      {!trip && stillOpen && (
        <Notice
          title={t('trip.otherOpen')}
          message={tripName(stillOpen)}
          action={{
            label: t('trip.showOpen'),
            onPress: () => navigation.push('Trip', { tripId: stillOpen.id }),
          }}
        />
      )}
      {!trip && <MusterWarning vesselId={vesselId} />}
      <FieldRow least={240}>
        <TextField {...port} name="from" label={t('trip.from')} />
        <TextField {...port} name="to" label={t('trip.to')} />
      </FieldRow>
      <NumberField
        control={control}
        name="personsAboard"
        label={t('trip.personsAboard')}
        icon="people-outline"
        keypad="whole"
        optional
      />
      <ShipTimeFields control={control} name="startedAt" label={t('trip.startedAt')} />
    </FormScreen>
  );
}

export function TripFormScreen({ route }: ScreenProps<'TripForm'>) {
  const { vesselId, tripId } = route.params;
  const { t } = useTranslation('logbook');
  const { can } = useViewer();
  const trip = useRecord('trips', tripId);
  const vessel = useVessel(vesselId);
  const trips = useRecentTrips(vesselId, RECENT_TRIPS);
  const title = t(tripId ? 'trip.edit' : 'newTrip');
  return (
    <FormGate
      title={title}
      record={(tripId ? trip : vessel) && trips}
      allowed={() => trip?.status !== 'closed' && can('edit', 'trips', trip ?? { vesselId })}
    >
      {(recent) => <TripForm {...{ title, vesselId, recent }} trip={trip ?? null} />}
    </FormGate>
  );
}
