import type { ScheduledTask } from '@sternlight/domain';
import { useMemo } from 'react';
import { ListScreen, type Filter } from '../../components';
import { EngineStrip } from '../../features/maintenance/EngineStrip';
import { useScheduledTasks } from '../../features/maintenance/queries';
import { taskColumns } from '../../features/maintenance/taskColumns';
import { TaskPills, TaskProgress } from '../../features/maintenance/TaskStatus';
import { describeEquipment, describeRhythm } from '../../features/maintenance/words';
import { useTransferActions } from '../../features/transfer/useTransferActions';
import { syncNow } from '../../hooks/syncNow';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { inOneLine } from '../../utils/inOneLine';

const textOf = (scheduled: ScheduledTask) =>
  `${scheduled.task.title} ${describeEquipment(scheduled)}`;

const cardOf = (scheduled: ScheduledTask) => ({
  title: scheduled.task.title,
  subtitle: inOneLine(describeEquipment(scheduled), describeRhythm(scheduled.task)),
  pill: <TaskPills scheduled={scheduled} />,
  footer: <TaskProgress scheduled={scheduled} />,
});

export function MaintenanceScreen({ route, navigation }: ScreenProps<'Maintenance'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation(['maintenance', 'common']);
  const columns = useMemo(() => taskColumns(), []);
  const { can } = useViewer();
  const vessel = useVessel(vesselId);
  const tasks = useScheduledTasks(vesselId);
  const { importing, exporting } = useTransferActions('maintenance', { vesselId });
  const mayAdd = !!vessel && can('create', 'maintenanceTasks', { vesselId });

  const filters: Filter<ScheduledTask>[] = [
    { label: t('common:level.red'), test: ({ status }) => status === 'overdue' },
    { label: t('common:level.amber'), test: ({ status }) => status === 'due_soon' },
    { label: t('critical'), test: ({ task }) => task.critical },
    ...(vessel?.engines ?? []).map((label) => ({
      label,
      test: ({ engine }: ScheduledTask) => engine?.name === label,
    })),
  ];

  return (
    <ListScreen
      title={t('title')}
      subtitle={vessel?.name}
      items={tasks}
      keyOf={({ task }) => task.id}
      header={!!vessel?.engines.length && <EngineStrip vessel={vessel} />}
      search={{ placeholder: t('list.search'), textOf }}
      filters={filters}
      columns={columns}
      card={cardOf}
      onOpen={({ task }) => navigation.navigate('Task', { taskId: task.id })}
      onRefresh={syncNow}
      empty={{
        icon: 'construct-outline',
        title: t('list.empty'),
        message: t(mayAdd ? 'list.emptyHint' : 'list.emptyHintReadOnly'),
      }}
      addMany={mayAdd && importing}
      actions={[exporting]}
      add={
        mayAdd && {
          label: t('form.add'),
          onPress: () => navigation.navigate('TaskForm', { vesselId }),
        }
      }
    />
  );
}
