import { BelowTheFold, Columns, HistoryLink, NoRecord, Notice, Screen } from '../../components';
import { restoreVessel } from '../../features/fleet/archiving';
import { AreaTiles } from '../../features/fleet/AreaTiles';
import { MostUrgent } from '../../features/fleet/MostUrgent';
import { QuickActions } from '../../features/fleet/QuickActions';
import { SummaryLine } from '../../features/fleet/SummaryLine';
import { useFleet } from '../../features/fleet/useFleet';
import { VesselCrew, VesselDetails } from '../../features/fleet/VesselParticulars';
import { describeVessel } from '../../features/fleet/words';
import { RecentActivity } from '../../features/history/RecentActivity';
import { syncWithHistory } from '../../features/history/useHistory';
import { InspectionLinks } from '../../features/inspection/InspectionLinks';
import { useTransferActions } from '../../features/transfer/useTransferActions';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function VesselScreen({ navigation, route }: ScreenProps<'Vessel'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('fleet');
  const { me, can } = useViewer();
  const fleet = useFleet();
  const { importing } = useTransferActions('maintenance', { vesselId });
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
  const mayImport = !vessel.archived && can('create', 'maintenanceTasks', { vesselId });
  const edit = can('edit', 'vessels', vessel) && {
    icon: 'create-outline' as const,
    label: t('editVessel'),
    onPress: () => navigation.navigate('VesselForm', { vesselId }),
  };

  return (
    <Screen
      title={vessel.name}
      subtitle={describeVessel(vessel)}
      actions={[edit, mayImport && importing]}
      onRefresh={syncWithHistory}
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
      {!vessel.archived && <QuickActions vesselId={vesselId} />}
      <AreaTiles standing={standing} />
      <InspectionLinks vessel={vessel} />
      <BelowTheFold>
        <Columns
          aside={
            <>
              <VesselCrew vesselId={vesselId} />
              <BelowTheFold deskToo>
                <VesselDetails vessel={vessel} />
                <HistoryLink table="vessels" id={vesselId} />
              </BelowTheFold>
            </>
          }
        >
          {urgent.length > 0 && <MostUrgent findings={urgent} />}
          <BelowTheFold deskToo>
            <RecentActivity vesselId={vesselId} />
          </BelowTheFold>
        </Columns>
      </BelowTheFold>
    </Screen>
  );
}
