import { useNavigation } from '@react-navigation/native';
import { nextPhase, threadsOf, type TripLog } from '@sternlight/domain';
import { useMemo } from 'react';
import { HistoryLink, ListScreen, Screen, Section } from '../../components';
import { NoRecord } from '../../components/layout/NoRecord';
import { closeTrip, deleteTrip } from '../../features/logbook/actions';
import { EntryRow } from '../../features/logbook/EntryRow';
import { useTripLog } from '../../features/logbook/queries';
import { TripButtons, useNextSteps } from '../../features/logbook/TripButtons';
import { TripSummary } from '../../features/logbook/TripSummary';
import { syncNow } from '../../hooks/syncNow';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { exportReport } from '../../services/reports/exportReport';
import type { ScreenProps } from '../../types/routes';

function Timeline({ log }: { log: TripLog }) {
  const { vessel, trip, entries } = log;
  const { t } = useTranslation('logbook');
  const navigation = useNavigation();
  const { me, can, nameOf } = useViewer();
  const steps = useNextSteps(log);
  const isOpen = trip.status === 'open';
  // On watch the latest entry matters most. A finished trip is read from its start.
  const threads = useMemo(
    () => (isOpen ? threadsOf(entries).reverse() : threadsOf(entries)),
    [entries, isOpen],
  );
  const mayEdit = isOpen && can('edit', 'trips', trip);

  return (
    <ListScreen
      title={t('trip.title')}
      subtitle={vessel.name}
      actions={[
        {
          icon: 'share-outline',
          label: t('trip.export'),
          async onPress() {
            const { tripReport } = await import('../../features/logbook/tripReport');
            await exportReport(tripReport({ ...log, nameOf, now: new Date().toISOString() }));
          },
        },
        mayEdit && {
          icon: 'create-outline',
          label: t('trip.edit'),
          onPress: () => navigation.navigate('TripForm', { vesselId: vessel.id, tripId: trip.id }),
        },
        // After the post-trip entry, closing is the screen's main button.
        mayEdit &&
          nextPhase(entries) !== 'post_trip' && {
            icon: 'lock-closed-outline',
            label: t('close.action'),
            onPress: () => closeTrip(log, me.id),
          },
        mayEdit && {
          icon: 'trash-outline',
          label: t('deleteTrip.action'),
          variant: 'danger',
          onPress: async () => (await deleteTrip(log)) && navigation.goBack(),
        },
      ]}
      header={
        <>
          <TripSummary log={log} nameOf={nameOf} />
          <HistoryLink table="trips" id={trip.id} />
          {threads.length > 0 && (
            <Section title={t(isOpen ? 'trip.newestFirst' : 'trip.entries')} />
          )}
        </>
      }
      items={threads}
      keyOf={({ entry }) => entry.id}
      tall
      card={(thread) => (
        <EntryRow {...thread} vessel={vessel} nameOf={nameOf} last={thread === threads.at(-1)} />
      )}
      empty={{
        icon: 'create-outline',
        title: t('trip.noEntries'),
        message: isOpen ? t('trip.noEntriesHint') : undefined,
      }}
      footer={steps.length > 0 && <TripButtons steps={steps} />}
      onRefresh={syncNow}
    />
  );
}

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  const { t } = useTranslation('logbook');
  const log = useTripLog(route.params.tripId);
  if (log) return <Timeline log={log} />;
  return (
    <Screen title={t('trip.title')}>
      <NoRecord loading={log === undefined} />
    </Screen>
  );
}
