import { AREAS, waitsFor, type AreaFinding } from '@sternlight/domain';
import { ListScreen } from '../../components';
import { AlertsSummary } from '../../features/alerts/AlertsSummary';
import { useAlertListing } from '../../features/alerts/listing';
import { useAlerts } from '../../features/alerts/useAlerts';
import { useWhereabouts } from '../../features/alerts/words';
import { areaViews } from '../../features/fleet/areas';
import { FindingRow } from '../../features/fleet/FindingRow';
import { syncNow } from '../../hooks/syncNow';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

const keyOf = ({ table, id, reason }: AreaFinding) => `${table}/${id}/${reason.code}`;

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation(['alerts', 'common']);
  const { me } = useViewer();
  const { placeOf } = useWhereabouts();
  const listing = useAlertListing();
  const alerts = useAlerts();
  const isMine = (alert: AreaFinding) => waitsFor(me.id, alert);
  const filters = [
    { label: t('waiting'), test: isMine },
    ...AREAS.map((area) => ({
      label: areaViews[area]?.label() ?? '',
      test: (alert: AreaFinding) => alert.area === area,
    })),
  ];

  return (
    <ListScreen
      {...listing}
      title={t('title')}
      items={alerts}
      keyOf={keyOf}
      card={(alert) => <FindingRow finding={alert} place={placeOf(alert)} />}
      groupOf={(alert) => (isMine(alert) ? t('waiting') : t(`common:level.${alert.level}`))}
      filters={filters.filter(({ test }) => alerts?.some(test))}
      onOpen={(alert) => areaViews[alert.area]?.openItem(navigation, alert)}
      onRefresh={syncNow}
      tellsOfSync
      header={<AlertsSummary alerts={alerts} />}
      actions={[
        {
          label: t('reminders.settings'),
          icon: 'alarm-outline',
          onPress: () => navigation.navigate('Reminders'),
        },
      ]}
      empty={{ icon: 'checkmark-done', title: t('empty'), message: t('emptyHint') }}
    />
  );
}
