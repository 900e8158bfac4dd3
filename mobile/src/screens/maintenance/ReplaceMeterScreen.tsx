import { zodResolver } from '@hookform/resolvers/zod';
import { adjoining, creating, engineOf, meterHours, type Engine } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { DateTimeField, FormScreen, Notice, notify, NumberField } from '../../components';
import { confirmHours } from '../../features/maintenance/confirmHours';
import { EngineHoursField } from '../../features/maintenance/EngineHoursField';
import { ReadingsGate } from '../../features/maintenance/ReadingsGate';
import { save } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { newId } from '../../utils/ids';
import { pastInstant } from '../../utils/past';

const schema = z.object({ at: pastInstant, old: meterHours, fresh: meterHours });

function MeterForm({ vesselId, engine }: { vesselId: string; engine: Engine }) {
  const { t } = useTranslation('maintenance');
  const navigation = useStackNavigation();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { at: new Date().toISOString(), old: undefined, fresh: 0 },
  });
  const { control } = form;

  async function submit({ at, old, fresh }: z.output<typeof schema>) {
    const last = await confirmHours(
      vesselId,
      adjoining(at, -1),
      [{ field: 'old', engine, hours: old }],
      { only: 'before' },
    );
    const first =
      last &&
      (await confirmHours(vesselId, at, [{ field: 'fresh', engine, hours: fresh }], {
        only: 'after',
      }));
    if (!first) return false;
    const readings = [...last, ...first.map((reading) => ({ ...reading, meterReplaced: true }))];
    await save(...readings.map((reading) => creating('engineHoursReadings', newId(), reading)));
    notify.success(t('meter.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('meter.title')} subtitle={engine.name} form={form} onSubmit={submit}>
      <Notice message={t('meter.explanation')} />
      <EngineHoursField {...{ control, vesselId, engine }} name="old" label={t('meter.old')} />
      <NumberField
        control={control}
        name="fresh"
        label={t('meter.fresh')}
        icon="speedometer-outline"
        unit={t('unit.hours')}
      />
      <DateTimeField control={control} name="at" label={t('meter.at')} max={today} />
    </FormScreen>
  );
}

export function ReplaceMeterScreen({ route }: ScreenProps<'ReplaceMeter'>) {
  const { vesselId, engine } = route.params;
  const { t } = useTranslation('maintenance');
  return (
    <ReadingsGate title={t('meter.title')} vesselId={vesselId}>
      {(vessel) => <MeterForm vesselId={vesselId} engine={engineOf(vessel, engine)} />}
    </ReadingsGate>
  );
}
