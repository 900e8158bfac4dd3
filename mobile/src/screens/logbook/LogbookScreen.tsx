import type { Trip } from '@sternlight/domain';
import { ListScreen, type Column } from '../../components';
import { useTrips } from '../../features/logbook/queries';
import { TripFigures, TripPill } from '../../features/logbook/TripSummary';
import { shipTime, tripDate, tripName } from '../../features/logbook/words';
import { syncNow } from '../../hooks/syncNow';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const textOf = (trip: Trip) => `${trip.from} ${trip.to} ${tripDate(trip)}`;
const start = (trip: Trip) => shipTime(trip.startedAt, trip);
const pill = (trip: Trip) => <TripPill trip={trip} />;

export function LogbookScreen({ navigation, route }: ScreenProps<'Logbook'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('logbook');
  const vessel = useVessel(vesselId);
  const trips = useTrips(vesselId);
  const mayStart = useViewer().can('create', 'trips', { vesselId });
  const figures = (trip: Trip) => <TripFigures trip={trip} vessel={vessel} />;

  const columns: Column<Trip>[] = [
    { title: t('trip.title'), cell: tripName, sortBy: tripName, flex: 3 },
    { title: t('trip.startedAt'), cell: start, sortBy: (trip) => trip.startedAt, flex: 2.4 },
    { title: t('trip.totals'), cell: figures, flex: 3 },
    { title: t('trip.status'), cell: pill, sortBy: (trip) => trip.status, flex: 1.2 },
  ];
  return (
    <ListScreen
      title={t('title')}
      subtitle={vessel?.name}
      items={trips}
      keyOf={({ id }) => id}
      card={(trip) => ({
        icon: 'boat-outline',
        tone: trip.status === 'open' ? 'accent' : 'neutral',
        title: tripName(trip),
        subtitle: start(trip),
        pill: (
          <>
            {figures(trip)}
            {pill(trip)}
          </>
        ),
      })}
      columns={columns}
      search={{ placeholder: t('search'), textOf }}
      filters={(['open', 'closed'] as const).map((status) => ({
        label: t(`status.${status}`),
        test: (trip: Trip) => trip.status === status,
      }))}
      onOpen={({ id }) => navigation.navigate('Trip', { tripId: id })}
      onRefresh={syncNow}
      empty={{
        icon: 'book-outline',
        title: t('empty.title'),
        message: t(mayStart ? 'empty.hint' : 'empty.readerHint'),
      }}
      add={
        mayStart && {
          label: t('newTrip'),
          onPress: () => navigation.navigate('TripForm', { vesselId }),
        }
      }
    />
  );
}
