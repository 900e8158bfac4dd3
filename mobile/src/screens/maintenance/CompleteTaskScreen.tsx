import { zodResolver } from '@hookform/resolvers/zod';
import { completing, field, meterHours, taskName, type ScheduledTask } from '@sternlight/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { DateField, FormScreen, FormGate, notify, TextField } from '../../components';
import { attachmentEdits, AttachmentField } from '../../features/files';
import { confirmCompletionHours } from '../../features/maintenance/completionHours';
import { EngineHoursField } from '../../features/maintenance/EngineHoursField';
import { useScheduledTask } from '../../features/maintenance/queries';
import { save } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { newId } from '../../utils/ids';
import { pastDate } from '../../utils/past';

/** A task that falls due by hours cannot be rescheduled without them. */
const schemaFor = ({ task }: ScheduledTask) =>
  z.object({
    doneAt: pastDate,
    hours: task.intervalHours ? meterHours.nullable().pipe(meterHours) : meterHours.nullable(),
    notes: field.paragraph,
  });

function CompletionForm({ scheduled }: { scheduled: ScheduledTask }) {
  const { task, engine } = scheduled;
  const { vesselId } = task;
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const today = useToday();
  const [id] = useState(() => newId());
  const schema = schemaFor(scheduled);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { doneAt: today, hours: null, notes: '' },
  });
  const { control } = form;
  const day = useWatch({ control, name: 'doneAt' });

  async function submit({ doneAt, hours, notes }: z.output<typeof schema>) {
    const reading = await confirmCompletionHours(vesselId, engine, doneAt, hours);
    if (!reading) return false;
    await save(
      ...completing(id, { taskId: task.id, vesselId, doneAt, notes, ...reading }),
      ...attachmentEdits(form, 'maintenanceCompletions', id),
    );
    notify.success(t('complete.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('complete.title')}
      subtitle={taskName(scheduled)}
      submitLabel={t('complete.submit')}
      form={form}
      onSubmit={submit}
    >
      <DateField control={control} name="doneAt" label={t('complete.doneAt')} max={today} />
      {engine && (
        <EngineHoursField
          {...{ control, vesselId, engine }}
          name="hours"
          offerFrom={day}
          optional={!task.intervalHours}
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('complete.notes')}
        placeholder={t('complete.notesPlaceholder')}
        multiline
        optional
      />
      <AttachmentField form={form} parentId={id} label={t('complete.photos')} />
    </FormScreen>
  );
}

export function CompleteTaskScreen({ route }: ScreenProps<'CompleteTask'>) {
  const { t } = useTranslation('maintenance');
  const { can } = useViewer();
  return (
    <FormGate
      title={t('complete.title')}
      record={useScheduledTask(route.params.taskId)}
      allowed={({ task }) => can('create', 'maintenanceCompletions', task)}
    >
      {(scheduled) => <CompletionForm scheduled={scheduled} />}
    </FormGate>
  );
}
