import { taskName } from '@sternlight/domain';
import { ListScreen } from '../../components';
import { CompletionRow } from '../../features/maintenance/CompletionRow';
import { useCompletions, useScheduledTask } from '../../features/maintenance/queries';
import { syncNow } from '../../hooks/syncNow';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function TaskHistoryScreen({ route }: ScreenProps<'TaskHistory'>) {
  const { taskId } = route.params;
  const { t } = useTranslation('maintenance');
  const scheduled = useScheduledTask(taskId);
  const completions = useCompletions(taskId);
  return (
    <ListScreen
      narrow
      title={t('history.title')}
      subtitle={scheduled ? taskName(scheduled) : undefined}
      items={completions}
      keyOf={({ id }) => id}
      card={(completion) => (
        <CompletionRow completion={completion} last={completion === completions?.at(-1)} />
      )}
      onRefresh={syncNow}
      empty={{ icon: 'time-outline', title: t('history.empty'), message: t('history.emptyHint') }}
    />
  );
}
