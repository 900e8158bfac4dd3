import { View } from 'react-native';
import { NoRecord, Notice, Screen, Stack } from '../../components';
import { restoreVessel } from '../../features/fleet/archiving';
import { AreaTiles } from '../../features/fleet/AreaTiles';
import { MostUrgent } from '../../features/fleet/MostUrgent';
import { QuickActions } from '../../features/fleet/QuickActions';
import { SummaryLine } from '../../features/fleet/SummaryLine';
import { useFleet } from '../../features/fleet/useFleet';
import { VesselCrew, VesselDetails } from '../../features/fleet/VesselParticulars';
import { describeVessel } from '../../features/fleet/words';
import { syncNow } from '../../hooks/syncNow';
import { useLayout } from '../../hooks/useLayout';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import type { ScreenProps } from '../../types/routes';

export function VesselScreen({ navigation, route }: ScreenProps<'Vessel'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('fleet');
  const { wide } = useLayout();
  const { me, can } = useViewer();
  const styles = useStyles();
  const fleet = useFleet();
  const standing = fleet?.find(({ vessel }) => vessel.id === vesselId);

  if (!standing) {
    return (
      <Screen title={t('columns.vessel')}>
        <NoRecord loading={!fleet} />
      </Screen>
    );
  }

  const { vessel, findings = [], contact } = standing;
  const urgent = findings.filter(
    ({ level, awaits }) => level !== 'green' || awaits?.includes(me.id),
  );
  const mayRestore = can('edit', 'vessels', vessel, ['archived']);
  const edit = can('edit', 'vessels', vessel) && {
    icon: 'create-outline' as const,
    label: t('editVessel'),
    onPress: () => navigation.navigate('VesselForm', { vesselId }),
  };
  const quickActions = !vessel.archived && <QuickActions vesselId={vesselId} />;

  return (
    <Screen
      title={vessel.name}
      subtitle={describeVessel(vessel)}
      actions={[edit]}
      onRefresh={syncNow}
    >
      {vessel.archived ? (
        <Notice
          tone="neutral"
          icon="archive"
          title={t('dashboard.archived')}
          message={t('dashboard.archivedHint')}
          action={
            mayRestore && { label: t('archive.restore'), onPress: () => restoreVessel(vessel) }
          }
        />
      ) : (
        <SummaryLine standings={[standing]} />
      )}
      {!!contact?.warning && <Notice tone="amber" icon="cloud-offline" message={contact.warning} />}
      <AreaTiles standing={standing} />
      <View style={wide ? styles.columns : styles.column}>
        <Stack gap="lg" style={wide && styles.main}>
          {!wide && quickActions}
          {urgent.length > 0 && <MostUrgent findings={urgent} />}
          <VesselDetails vessel={vessel} />
        </Stack>
        <Stack gap="lg" grow={wide}>
          {wide && quickActions}
          <VesselCrew vesselId={vesselId} />
        </Stack>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', gap: space.xxl },
  column: { gap: space.lg },
  main: { flex: 1.8 },
}));
