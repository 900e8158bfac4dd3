import { monthOf, spanOfMonth } from '@sternlight/domain';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  RecordsSkeleton,
  Screen,
  Section,
  Segments,
  Stack,
  useRoomy,
} from '../../components';
import { DrillCalendar } from '../../features/drills/DrillCalendar';
import { DrillSchedule } from '../../features/drills/DrillSchedule';
import { MusterWarning } from '../../features/drills/MusterWarning';
import {
  useDrillStandings,
  useHeldDrills,
  type DrillStanding,
} from '../../features/drills/queries';
import { syncNow } from '../../hooks/syncNow';
import { useToday } from '../../hooks/useToday';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import { makeStyles } from '../../theme';
import type { ScreenProps } from '../../types/routes';

const VIEWS = ['calendar', 'schedule'] as const;

function Overview({ vesselId, standings }: { vesselId: string; standings: DrillStanding[] }) {
  const { t } = useTranslation('drills');
  const roomy = useRoomy();
  const styles = useStyles();
  const [view, setView] = useState<(typeof VIEWS)[number]>('calendar');
  const calendar = <DrillCalendar vesselId={vesselId} schedule={standings} />;
  const schedule = <DrillSchedule vesselId={vesselId} standings={standings} />;
  const warning = <MusterWarning vesselId={vesselId} />;

  if (standings.length === 0) return schedule;
  if (roomy) {
    return (
      <View style={styles.columns}>
        <Stack grow gap="lg">
          {calendar}
        </Stack>
        <Stack grow gap="lg">
          {warning}
          <Section title={t('schedule')}>{schedule}</Section>
        </Stack>
      </View>
    );
  }
  return (
    <>
      <Segments
        label={t('view')}
        options={VIEWS.map((value) => ({ value, label: t(value) }))}
        value={view}
        onChange={setView}
      />
      {view === 'schedule' && warning}
      {{ calendar, schedule }[view]}
    </>
  );
}

export function DrillsScreen({ navigation, route }: ScreenProps<'Drills'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('drills');
  const vessel = useVessel(vesselId);
  const standings = useDrillStandings(vesselId);
  // The calendar opens on this month. Asked for here, its drills come with the schedule.
  const { from, to } = spanOfMonth(monthOf(useToday()));
  useHeldDrills(vesselId, from, to);
  const complete = useSyncStatus((status) => status.complete);
  const inCommand = useViewer().can('create', 'drillTypes', { vesselId });
  const record = () => navigation.navigate('DrillRecordForm', { vesselId });
  return (
    <Screen
      title={t('title')}
      subtitle={vessel?.name}
      onRefresh={syncNow}
      actions={[
        inCommand && {
          icon: 'add',
          label: t('type.add'),
          onPress: () => navigation.navigate('DrillTypeForm', { vesselId }),
        },
        {
          icon: 'list-outline',
          label: t('history.title'),
          onPress: () => navigation.navigate('DrillHistory', { vesselId }),
        },
      ]}
      footer={
        inCommand &&
        !!standings?.length && <Button large label={t('record.add')} onPress={record} />
      }
    >
      {standings && (complete || standings.length > 0) ? (
        <Overview vesselId={vesselId} standings={standings} />
      ) : (
        <RecordsSkeleton />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', gap: space.xxl },
}));
