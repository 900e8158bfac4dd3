import { formatDate, type HeldDrill, type Vessel } from '@sternlight/domain';
import { useCallback, useMemo } from 'react';
import { ListScreen, type Column } from '../../components';
import { drillIcon } from '../../features/drills/look';
import { useHeldDrills } from '../../features/drills/queries';
import { inOneLine } from '../../utils/inOneLine';
import { syncNow } from '../../hooks/syncNow';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { exportReport } from '../../services/reports/exportReport';
import { currentSession } from '../../store/session';
import type { ScreenProps } from '../../types/routes';

const nameOfDrill = ({ type }: HeldDrill) => type.name;

export function DrillHistoryScreen({ navigation, route: { params } }: ScreenProps<'DrillHistory'>) {
  const { vesselId, drillTypeId } = params;
  const { t } = useTranslation('drills');
  const { can, nameOf } = useViewer();
  const vessel = useVessel(vesselId);
  const all = useHeldDrills(vesselId);
  const newestFirst = useMemo(
    () => all?.filter(({ type }) => !drillTypeId || type.id === drillTypeId).reverse(),
    [all, drillTypeId],
  );
  const textOf = useCallback(
    ({ type, record }: HeldDrill) =>
      [type.name, record.scenario, record.notes, ...record.attendeeIds.map(nameOf)].join(' '),
    [nameOf],
  );

  async function exportPdf(vessel: Vessel, held: HeldDrill[]) {
    const where = { drillRecordId: held.map(({ record }) => record.id) };
    const signatures = await currentSession().replica.find('drillSignatures', { where });
    const { drillsReport } = await import('../../features/drills/drillsReport');
    await exportReport(drillsReport({ vessel, held, signatures, nameOf }));
  }

  const duration = ({ record }: HeldDrill) => t('minutes', { count: record.durationMin });
  const attended = ({ record }: HeldDrill) =>
    t('record.attended', { count: record.attendeeIds.length });
  const columns: Column<HeldDrill>[] = [
    { title: t('record.type'), cell: nameOfDrill, sortBy: nameOfDrill, flex: 2 },
    {
      title: t('history.date'),
      cell: ({ date }) => formatDate(date),
      sortBy: ({ record }) => record.at,
      flex: 1.2,
    },
    { title: t('record.scenario'), cell: ({ record }) => record.scenario, flex: 3 },
    { title: t('record.duration'), cell: duration, sortBy: ({ record }) => record.durationMin },
    { title: t('record.attendees'), cell: attended, flex: 1.1 },
  ];
  return (
    <ListScreen
      title={t('history.title')}
      subtitle={vessel?.name}
      actions={[
        !!vessel &&
          !!newestFirst?.length && {
            icon: 'share-outline',
            label: t('history.export'),
            onPress: () => exportPdf(vessel, newestFirst),
          },
      ]}
      items={newestFirst}
      keyOf={({ record }) => record.id}
      groupOf={({ date }) => formatDate(date, 'MMMM yyyy')}
      card={(drill) => ({
        icon: drillIcon(drill.type),
        title: drill.type.name,
        subtitle: inOneLine(formatDate(drill.date), duration(drill), attended(drill)),
      })}
      columns={columns}
      search={{ placeholder: t('history.search'), textOf }}
      onOpen={({ record }) => navigation.navigate('DrillRecord', { drillRecordId: record.id })}
      onRefresh={syncNow}
      empty={{
        icon: 'megaphone-outline',
        title: t('history.empty'),
        message: t('history.emptyHint'),
      }}
      add={
        can('create', 'drillRecords', { vesselId }) && {
          label: t('record.add'),
          onPress: () => navigation.navigate('DrillRecordForm', params),
        }
      }
    />
  );
}
