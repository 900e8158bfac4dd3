import type { ScheduledTask } from '@sternlight/domain';
import { Notice } from '../../components';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatHours } from '../../utils/format';

/** Says what is lacking to tell when a task is due, and leads to where it is entered. */
export function TaskGap({ scheduled }: { scheduled: ScheduledTask }) {
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const { can } = useViewer();
  const { gap, task, engine, lastDoneHours, currentHours } = scheduled;
  if (!gap) return null;

  const { vesselId, id: taskId } = task;
  const edit = {
    label: t('form.edit'),
    onPress: () => navigation.navigate('TaskForm', { vesselId, taskId }),
  };
  const record = {
    label: t('hours.record'),
    onPress: () => navigation.navigate('RecordHours', { vesselId }),
  };
  const review = engine && {
    label: t('gap.review'),
    onPress: () => navigation.navigate('Engine', { vesselId, engine: engine.key }),
  };
  const remedy = {
    noDate: edit,
    noHours: edit,
    removed: edit,
    noReading: record,
    beyondMeter: record,
    meterFell: review,
  }[gap];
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
