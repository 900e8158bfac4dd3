import { zodResolver } from '@hookform/resolvers/zod';
import { plusMonths, type Vessel } from '@sternlight/domain';
import {
  MOST_PACK_MONTHS,
  PACK_PARTS,
  packOrder,
  type PackOrder,
} from '@sternlight/domain/inspection';
import { useForm, useWatch } from 'react-hook-form';
import {
  Button,
  ChecklistField,
  Chips,
  DateField,
  FieldFrame,
  FieldRow,
  FormRoot,
  Notice,
  notify,
  Screen,
} from '../../components';
import { useContacts } from '../../features/fleet/useContacts';
import { InspectionGate } from '../../features/inspection/InspectionGate';
import { inspectionPack } from '../../features/inspection/pack';
import { useDoubts } from '../../features/inspection/useDoubts';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { exportReport } from '../../services/reports/exportReport';
import { currentSession } from '../../store/session';
import { useSyncStatus } from '../../store/sync';
import type { ScreenProps } from '../../types/routes';

const USUAL_MONTHS = 3;
const LENGTHS = [1, USUAL_MONTHS, MOST_PACK_MONTHS];

function PackForm({ vessel }: { vessel: Vessel }) {
  const { t } = useTranslation('inspectionPack');
  const { wide } = useLayout();
  const today = useToday();
  const doubts = useDoubts(vessel.id);
  const silence = useContacts()?.get(vessel.id)?.warning;
  const { complete, syncedAt, waiting } = useSyncStatus();

  const back = (months: number) => plusMonths(today, -months);
  const form = useForm({
    resolver: zodResolver(packOrder(today)),
    defaultValues: { from: back(USUAL_MONTHS), to: today, parts: [...PACK_PARTS] },
  });
  const { control, setValue, handleSubmit } = form;
  const [from, to, parts] = useWatch({ control, name: ['from', 'to', 'parts'] });

  function choose(months: number) {
    setValue('to', today, { shouldValidate: true });
    setValue('from', back(months), { shouldValidate: true });
  }

  async function make(order: PackOrder) {
    const { replica, member } = currentSession();
    const making = { now: new Date().toISOString(), by: member.id, syncedAt, waiting, silence };
    const pack = await inspectionPack(replica, { ...order, vessel, today, making });
    if ((await exportReport(pack)) === 'download') notify.success(t('made'));
  }

  const footer = (
    <Button
      large={!wide}
      icon="share-outline"
      label={t('make')}
      disabled={!complete || parts.length === 0}
      onPress={() => handleSubmit(make)()}
    />
  );
  return (
    <Screen narrow title={t('title')} subtitle={vessel.name} footer={footer}>
      {doubts.length > 0 && <Notice tone="info" icon="cloud-offline" message={doubts.join('\n')} />}
      <FieldFrame label={t('period')}>
        <Chips
          label={t('period')}
          options={LENGTHS.map((count) => ({ value: count, label: t('months', { count }) }))}
          value={LENGTHS.find((months) => to === today && from === back(months))}
          onChange={choose}
        />
      </FieldFrame>
      <FormRoot form={form}>
        <FieldFrame hint={t('periodHint')}>
          <FieldRow>
            <DateField control={control} name="from" label={t('from')} max={today} />
            <DateField control={control} name="to" label={t('to')} max={today} />
          </FieldRow>
        </FieldFrame>
        <ChecklistField
          control={control}
          name="parts"
          label={t('sections')}
          options={PACK_PARTS.map((value) => ({ value, label: t(`parts.${value}`) }))}
        />
      </FormRoot>
    </Screen>
  );
}

export function InspectionPackScreen({ route }: ScreenProps<'InspectionPack'>) {
  const { t } = useTranslation('inspectionPack');
  return (
    <InspectionGate title={t('title')} vesselId={route.params.vesselId}>
      {(vessel) => <PackForm vessel={vessel} />}
    </InspectionGate>
  );
}
