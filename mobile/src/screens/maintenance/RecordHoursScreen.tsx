import { zodResolver } from '@hookform/resolvers/zod';
import { creating, enginesOf, meterHours, type Vessel } from '@sternlight/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { DateTimeField, FormScreen, notify } from '../../components';
import { confirmHours } from '../../features/maintenance/confirmHours';
import { EngineHoursField } from '../../features/maintenance/EngineHoursField';
import { ReadingsGate } from '../../features/maintenance/ReadingsGate';
import { save } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { newId } from '../../utils/ids';
import { pastInstant } from '../../utils/past';

const schema = z.object({ at: pastInstant, hours: z.array(meterHours.nullable()) });

function HoursForm({ vessel, onSaved }: { vessel: Vessel; onSaved: () => void }) {
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const [engines] = useState(() => enginesOf(vessel));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { at: new Date().toISOString(), hours: engines.map(() => null) },
  });

  async function submit({ at, hours }: z.output<typeof schema>) {
    const typed = engines.map((engine, index) => ({
      field: `hours.${index}`,
      engine,
      hours: hours[index],
    }));
    const readings = await confirmHours(vessel.id, at, typed);
    if (readings?.length === 0)
      form.setError('hours.0', { message: t('hours.noneTyped') }, { shouldFocus: true });
    if (!readings?.length) return false;
    await save(...readings.map((reading) => creating('engineHoursReadings', newId(), reading)));
    notify.success(t('hours.saved'));
    onSaved();
  }

  return (
    <FormScreen title={t('hours.record')} subtitle={vessel.name} form={form} onSubmit={submit}>
      {engines.map((engine, index) => (
        <EngineHoursField
          key={engine.key}
          control={form.control}
          name={`hours.${index}`}
          vesselId={vessel.id}
          engine={engine}
        />
      ))}
      <DateTimeField control={form.control} name="at" label={t('hours.readAt')} max={today} />
    </FormScreen>
  );
}

export function RecordHoursScreen({ route, navigation }: ScreenProps<'RecordHours'>) {
  const { t } = useTranslation('maintenance');
  return (
    <ReadingsGate title={t('hours.record')} vesselId={route.params.vesselId}>
      {(vessel) => <HoursForm vessel={vessel} onSaved={() => navigation.goBack()} />}
    </ReadingsGate>
  );
}
