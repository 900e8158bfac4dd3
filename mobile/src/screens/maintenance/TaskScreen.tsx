import { removing, taskName, type ScheduledTask } from '@sternlight/domain';
import { Button, Card, confirm, DetailScreen, notify, Section, Text } from '../../components';
import { useScheduledTask } from '../../features/maintenance/queries';
import {
  RecentCompletions,
  useRecentCompletions,
} from '../../features/maintenance/RecentCompletions';
import { TaskFacts } from '../../features/maintenance/TaskFacts';
import { TaskGap } from '../../features/maintenance/TaskGap';
import { TaskPills, TaskProgress } from '../../features/maintenance/TaskStatus';
import { describeEquipment } from '../../features/maintenance/words';
import { syncNow } from '../../hooks/syncNow';
import { save } from '../../hooks/useRecords';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function TaskScreen({ route, navigation }: ScreenProps<'Task'>) {
  const { taskId } = route.params;
  const { t } = useTranslation(['maintenance', 'common']);
  const { can } = useViewer();
  const record = useScheduledTask(taskId);
  const completions = useRecentCompletions(taskId);
  const vessel = useVessel(record?.task.vesselId);

  async function remove(scheduled: ScheduledTask) {
    const agreed = await confirm({
      title: t('task.deleteTitle'),
      message: t('task.deleteMessage', { title: taskName(scheduled) }),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (!agreed) return;
    await save(removing('maintenanceTasks', taskId));
    notify.success(t('task.deleted'));
    navigation.goBack();
  }

  return (
    <DetailScreen
      title={t('task.title')}
      subtitle={vessel?.name}
      record={record}
      historyOf={{ table: 'maintenanceTasks', id: taskId }}
      onRefresh={syncNow}
      summary={(scheduled) => ({
        title: scheduled.task.title,
        subtitle: describeEquipment(scheduled),
        icon: 'construct-outline',
        pill: <TaskPills scheduled={scheduled} large />,
        footer: <TaskProgress scheduled={scheduled} />,
      })}
      actions={(scheduled) => [
        can('edit', 'maintenanceTasks', scheduled.task) && {
          label: t('common:edit'),
          icon: 'create-outline',
          onPress: () =>
            navigation.navigate('TaskForm', { vesselId: scheduled.task.vesselId, taskId }),
        },
        can('remove', 'maintenanceTasks', scheduled.task) && {
          label: t('common:delete'),
          icon: 'trash-outline',
          variant: 'danger',
          onPress: () => remove(scheduled),
        },
      ]}
      footer={({ task }) =>
        can('create', 'maintenanceCompletions', task) && (
          <Button
            large
            icon="checkmark"
            label={t('task.complete')}
            onPress={() => navigation.navigate('CompleteTask', { taskId })}
          />
        )
      }
      aside={() => <RecentCompletions taskId={taskId} found={completions} />}
    >
      {(scheduled) => (
        <>
          <TaskGap scheduled={scheduled} />
          <TaskFacts scheduled={scheduled} />
          {!!scheduled.task.instructions && (
            <Section title={t('task.instructions')}>
              <Card>
                <Text selectable>{scheduled.task.instructions}</Text>
              </Card>
            </Section>
          )}
        </>
      )}
    </DetailScreen>
  );
}
