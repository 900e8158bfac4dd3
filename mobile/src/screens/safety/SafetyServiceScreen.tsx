import {
  lacksNewExpiry,
  relabelling,
  SAFETY_WORKS,
  safetyItemName,
  safetyPresetOf,
  formatDate,
  type FieldsOf,
  type SafetyItem,
  type SafetyService,
} from '@sternlight/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, FormGate, FormScreen, notify, TextField } from '../../components';
import { ExpiryField } from '../../features/expiry/ExpiryField';
import { attachmentEdits, AttachmentField } from '../../features/files';
import { save, useRecord, useRecords } from '../../hooks/useRecords';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { requirePast } from '../../utils/past';

function ServiceForm({ item, history }: { item: SafetyItem; history: SafetyService[] }) {
  const { t } = useTranslation('safety');
  const navigation = useStackNavigation();
  const today = useToday();
  const { form, id, editOf } = useRecordForm('safetyServices', null, {
    itemId: item.id,
    vesselId: item.vesselId,
    doneAt: today,
    work: item.expiresAt && !item.serviceMonths ? 'replacement' : 'service',
  });
  const { control } = form;
  const [work, doneAt] = useWatch({ control, name: ['work', 'doneAt'] });
  const isNewUnit = work === 'replacement';
  const keptExpiry = isNewUnit ? null : item.expiresAt;

  async function submit(typed: FieldsOf<'safetyServices'>) {
    const values = { ...typed, serial: isNewUnit ? typed.serial : null };
    requirePast({ doneAt: values.doneAt });
    const problem = lacksNewExpiry(item, values);
    if (problem) return form.setError('expiresAt', problem, { shouldFocus: true });
    await save(
      editOf(values),
      ...relabelling(item, { ...values, id }, history),
      ...attachmentEdits(form, 'safetyServices', id),
    );
    notify.success(t(`service.saved.${values.work}`));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('service.title')}
      subtitle={safetyItemName(item)}
      form={form}
      onSubmit={submit}
    >
      <ChoiceField
        control={control}
        name="work"
        label={t('service.work')}
        options={SAFETY_WORKS.map((value) => ({ value, label: t(`service.works.${value}`) }))}
      />
      <DateField control={control} name="doneAt" label={t('service.doneAt')} max={today} />
      <ExpiryField
        control={control}
        name="expiresAt"
        label={t('service.expiresAt')}
        hint={keptExpiry ? t('service.expiryHint', { date: formatDate(keptExpiry) }) : undefined}
        optional={!isNewUnit || !item.expiresAt}
        years={isNewUnit ? safetyPresetOf(item.name)?.lifeYears : null}
        from={doneAt}
      />
      {isNewUnit && (
        <TextField
          control={control}
          name="serial"
          label={t('service.serial')}
          autoCapitalize="characters"
          autoCorrect={false}
          optional
        />
      )}
      <TextField
        control={control}
        name="provider"
        label={t('service.provider')}
        suggestions={history.map(({ provider }) => provider)}
        optional
      />
      <TextField control={control} name="notes" label={t('fields.notes')} multiline optional />
      <AttachmentField form={form} parentId={id} label={t('service.files')} />
    </FormScreen>
  );
}

export function SafetyServiceScreen({ route }: ScreenProps<'SafetyService'>) {
  const { itemId } = route.params;
  const { t } = useTranslation('safety');
  const { can } = useViewer();
  const item = useRecord('safetyItems', itemId);
  const history = useRecords('safetyServices', { where: { itemId } });
  return (
    <FormGate
      title={t('service.title')}
      record={item && history && { item, history }}
      allowed={(found) => can('create', 'safetyServices', found.item)}
    >
      {(found) => <ServiceForm {...found} />}
    </FormGate>
  );
}
