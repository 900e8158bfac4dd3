import type { MaintenanceTask, Vessel } from '@sternlight/domain';
import { useMemo } from 'react';
import { FormScreen, FormGate, notify, SwitchField, TextField } from '../../components';
import { TaskEngineFields } from '../../features/maintenance/TaskEngineFields';
import {
  IntervalFields,
  StartFields,
  WarningFields,
} from '../../features/maintenance/TaskScheduleFields';
import { useTaskForm, type TaskValues } from '../../features/maintenance/useTaskForm';
import { save, useRecord, useRecords } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

interface Props {
  title: string;
  vessel: Vessel;
  task: MaintenanceTask | null;
}

function TaskForm({ title, vessel, task }: Props) {
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const { form, isNew, editsOf } = useTaskForm(vessel, task);
  const others = useRecords('maintenanceTasks', { where: { vesselId: vessel.id } });
  const equipment = useMemo(() => (others ?? []).map((one) => one.equipment).sort(), [others]);
  const { control } = form;

  async function submit(values: TaskValues) {
    const edits = await editsOf(values);
    if (edits.length === 0) return false;
    await save(...edits);
    notify.success(isNew ? t('form.added', { count: edits.length }) : t('form.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={title} subtitle={vessel.name} form={form} onSubmit={submit}>
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="equipment"
        label={t('form.equipment')}
        suggestions={equipment}
        optional
      />
      <TaskEngineFields form={form} vessel={vessel} isNew={isNew} />
      <IntervalFields form={form} />
      <StartFields form={form} vessel={vessel} />
      <WarningFields form={form} />
      <SwitchField
        control={control}
        name="critical"
        icon="flash-outline"
        label={t('form.critical')}
        hint={t('form.criticalHint')}
      />
      <TextField
        control={control}
        name="instructions"
        label={t('task.instructions')}
        multiline
        optional
      />
    </FormScreen>
  );
}

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { vesselId, taskId } = route.params;
  const { t } = useTranslation('maintenance');
  const { can } = useViewer();
  const vessel = useVessel(vesselId);
  const task = useRecord('maintenanceTasks', taskId);
  const title = t(taskId ? 'form.edit' : 'form.add');
  return (
    <FormGate
      title={title}
      record={vessel && (taskId ? task && { vessel, task } : { vessel, task: null })}
      allowed={() => can('edit', 'maintenanceTasks', task ?? { vesselId })}
    >
      {(subject) => <TaskForm title={title} {...subject} />}
    </FormGate>
  );
}
