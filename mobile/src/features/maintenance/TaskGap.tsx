import type { ScheduledTask } from '@sternlight/domain';
import { Notice } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatHours } from '../../utils/format';

function gapOf({ task, engine, verdict, nextDueHours, currentHours }: ScheduledTask) {
  if (task.intervalHours && !engine?.fitted) return 'removed';
  if (verdict.reason.code === 'noReading')
    return currentHours === null ? 'noReading' : 'beyondMeter';
  if (verdict.reason.code !== 'noStart') return undefined;
  return task.intervalHours && nextDueHours === null ? 'noHours' : 'noDate';
}

/** Says what is lacking to tell when a task is due, and leads to where it is entered. */
export function TaskGap({ scheduled }: { scheduled: ScheduledTask }) {
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const { can } = useViewer();
  const gap = gapOf(scheduled);
  if (!gap) return null;

  const { task, engine, lastDoneHours, currentHours } = scheduled;
  const { vesselId, id: taskId } = task;
  const remedy =
    gap === 'noReading' || gap === 'beyondMeter'
      ? {
          label: t('hours.record'),
          onPress: () => navigation.navigate('RecordHours', { vesselId }),
        }
      : {
          label: t('form.edit'),
          onPress: () => navigation.navigate('TaskForm', { vesselId, taskId }),
        };
  const message = t(`gap.${gap}`, {
    engine: engine?.name ?? '',
    lastDone: formatHours(lastDoneHours ?? 0),
    current: formatHours(currentHours ?? 0),
  });
  return (
    <Notice
      tone="amber"
      message={message}
      action={can('edit', 'maintenanceTasks', task) && remedy}
    />
  );
}
