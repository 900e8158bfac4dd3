import { zodResolver } from '@hookform/resolvers/zod';
import { editing, kinds, type FieldsOf, type JudgedFault } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { FormGate, FormScreen, Notice, notify, TextField } from '../../components';
import { attachmentEdits, AttachmentField } from '../../features/files';
import { useFault } from '../../features/safety/queries';
import { save } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function ClosingForm({ fault, title }: JudgedFault) {
  const { t } = useTranslation('safety');
  const navigation = useStackNavigation();
  const { me } = useViewer();
  const form = useForm({
    resolver: zodResolver(kinds.faultLogs.schema),
    defaultValues: { ...fault, status: 'closed' as const },
  });

  async function submit({ status, resolution }: FieldsOf<'faultLogs'>) {
    const closing = { status, resolution, closedAt: new Date().toISOString(), closedById: me.id };
    await save(
      editing('faultLogs', fault, closing),
      ...attachmentEdits(form, 'faultLogs', fault.id),
    );
    notify.success(t('fault.closed'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('fault.close')}
      subtitle={title}
      submitLabel={t('fault.close')}
      form={form}
      onSubmit={submit}
    >
      <Notice tone="neutral" icon="warning-outline" message={fault.description} />
      <TextField
        control={form.control}
        name="resolution"
        label={t('fault.resolution')}
        placeholder={t('fault.resolutionPlaceholder')}
        multiline
      />
      <AttachmentField form={form} parentId={fault.id} label={t('fault.photos')} />
    </FormScreen>
  );
}

export function CloseFaultScreen({ route }: ScreenProps<'CloseFault'>) {
  const { t } = useTranslation('safety');
  const { can } = useViewer();
  return (
    <FormGate
      title={t('fault.close')}
      record={useFault(route.params.faultId)}
      allowed={({ fault }) => can('edit', 'faultLogs', fault)}
    >
      {(judged) => <ClosingForm {...judged} />}
    </FormGate>
  );
}
