import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  creating,
  field,
  firstDrillDate,
  solasDrillsLacking,
  type DrillPreset,
} from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ChecklistField, DateField, FormGate, FormScreen, Notice } from '../../components';
import { inOneLine } from '../../utils/inOneLine';
import { useVesselName } from '../../features/fleet/useVesselName';
import { save, useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { newId } from '../../utils/ids';

const schema = z.object({
  names: z.array(z.string()).min(1, 'Choose at least one drill.'),
  nextDueAt: field.date,
});

function SolasSetForm({ vesselId, offered }: { vesselId: string; offered: DrillPreset[] }) {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      names: offered.map(({ name }) => name),
      nextDueAt: firstDrillDate(useToday()),
    },
  });

  async function submit({ names, nextDueAt }: z.output<typeof schema>) {
    const chosen = offered.filter(({ name }) => names.includes(name));
    await save(
      ...chosen.map((preset) =>
        creating('drillTypes', newId(), { ...preset, vesselId, nextDueAt }),
      ),
    );
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('solas.add')}
      subtitle={useVesselName(vesselId)}
      form={form}
      onSubmit={submit}
      submitLabel={t('solas.submit')}
    >
      <Notice message={t('solas.hint')} />
      <ChecklistField
        control={form.control}
        name="names"
        label={t('solas.drills')}
        options={offered.map(({ name, intervalDays, source }) => ({
          value: name,
          label: name,
          caption: inOneLine(t('every', { count: intervalDays }), source),
        }))}
      />
      <DateField
        control={form.control}
        name="nextDueAt"
        label={t('type.firstDue')}
        hint={t('type.firstDueHint')}
      />
    </FormScreen>
  );
}

export function SolasSetScreen({ route }: ScreenProps<'SolasSet'>) {
  const { vesselId } = route.params;
  const { t } = useTranslation('drills');
  const { can } = useViewer();
  const types = useRecords('drillTypes', { where: { vesselId } });
  return (
    <FormGate
      title={t('solas.add')}
      record={types}
      allowed={() => can('create', 'drillTypes', { vesselId })}
    >
      {(existing) => <SolasSetForm vesselId={vesselId} offered={solasDrillsLacking(existing)} />}
    </FormGate>
  );
}
