import {
  alphabetically,
  FAULT_SEVERITIES,
  safetyItemName,
  type FaultLog,
  type FieldsOf,
  type MaintenanceTask,
  type SafetyItem,
  type Vessel,
} from '@sternlight/domain';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormGate, FormScreen, notify, TextField } from '../../components';
import { attachmentEdits, AttachmentField } from '../../features/files';
import { save, useRecord, useRecords } from '../../hooks/useRecords';
import { useVessel } from '../../hooks/useVessel';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

interface Props {
  title: string;
  vessel: Vessel;
  register: SafetyItem[];
  tasks: MaintenanceTask[];
  fault: FaultLog | null;
  itemId?: string;
}

function FaultForm({ title, vessel, register, tasks, fault, itemId }: Props) {
  const { t } = useTranslation('safety');
  const navigation = useStackNavigation();
  const given = register.find((item) => item.id === (fault?.itemId ?? itemId));
  const { form, id, editOf } = useRecordForm('faultLogs', fault, {
    vesselId: vessel.id,
    itemId: given?.id ?? null,
    description: '',
    severity: 'medium',
    openedAt: new Date().toISOString(),
  });
  const { control } = form;
  const isOnItem = !!useWatch({ control, name: 'itemId' });

  async function submit(values: FieldsOf<'faultLogs'>) {
    const equipment = isOnItem ? '' : values.equipment;
    await save(editOf({ ...values, equipment }), ...attachmentEdits(form, 'faultLogs', id));
    notify.success(t(fault ? 'fault.saved' : 'fault.logged'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      subtitle={given ? safetyItemName(given) : vessel.name}
      form={form}
      onSubmit={submit}
    >
      {!fault && !given && register.length > 0 && (
        <ChoiceField
          control={control}
          name="itemId"
          label={t('fault.item')}
          noneLabel={t('fault.other')}
          options={register
            .map((item) => ({
              value: item.id,
              label: safetyItemName(item),
              caption: item.serial ?? '',
            }))
            .sort((a, b) => alphabetically(a.label, b.label))}
        />
      )}
      {!isOnItem && (
        <TextField
          control={control}
          name="equipment"
          label={t('fault.equipment')}
          placeholder={t('fault.equipmentPlaceholder')}
          suggestions={tasks.map(({ equipment }) => equipment).sort()}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('fault.description')}
        placeholder={t('fault.descriptionPlaceholder')}
        multiline
      />
      <ChoiceField
        control={control}
        name="severity"
        label={t('fault.severity')}
        hint={t('fault.severityHint')}
        options={FAULT_SEVERITIES.map((value) => ({
          value,
          label: t(`fault.severities.${value}`),
        }))}
      />
      <AttachmentField form={form} parentId={id} label={t('fault.photos')} />
    </FormScreen>
  );
}

export function FaultFormScreen({ route }: ScreenProps<'FaultForm'>) {
  const { vesselId, faultId, itemId } = route.params;
  const { t } = useTranslation('safety');
  const { can } = useViewer();
  const vessel = useVessel(vesselId);
  const register = useRecords('safetyItems', { where: { vesselId } });
  const tasks = useRecords('maintenanceTasks', { where: { vesselId } });
  const fault = useRecord('faultLogs', faultId);
  const aboard = vessel && register && tasks && { vessel, register, tasks };
  const title = t(faultId ? 'fault.edit' : 'fault.log');
  return (
    <FormGate
      title={title}
      record={faultId ? fault && aboard : aboard}
      allowed={() => can('edit', 'faultLogs', fault ?? { vesselId })}
    >
      {(found) => <FaultForm {...found} title={title} fault={fault ?? null} itemId={itemId} />}
    </FormGate>
  );
}
