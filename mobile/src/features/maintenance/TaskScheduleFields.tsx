import { DEFAULT_WARNING, engineOf, shorterWarning, type Vessel } from '@sternlight/domain';
import { useWatch } from 'react-hook-form';
import { DateField, FieldRow, Notice, NumberField, Section, Text } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { EngineHoursField } from './EngineHoursField';
import { slotOf, type TaskForm } from './useTaskForm';
import { describeSpan } from './words';

const Hint = ({ children }: { children: string }) => (
  <Text variant="caption" tone="muted">
    {children}
  </Text>
);

const TRIGGERS = {
  days: { interval: 'intervalDays', warning: 'warnDays' },
  hours: { interval: 'intervalHours', warning: 'warnHours' },
} as const;

function WarningOffer({ form, unit }: { form: TaskForm; unit: keyof typeof TRIGGERS }) {
  const { t } = useTranslation('maintenance');
  const names = TRIGGERS[unit];
  const [interval, own] = useWatch({
    control: form.control,
    name: [names.interval, names.warning],
  });
  const offer = shorterWarning(unit, interval ?? 0);
  if (offer === null || typeof own === 'number') return null;
  const window = describeSpan({ [unit]: offer });
  const label = offer === 0 ? t('form.warnWhenDue') : t('form.warnAhead', { window });
  const onPress = () => form.setValue(names.warning, offer, { shouldDirty: true });
  return <Notice message={t('form.alwaysAmber')} action={{ label, onPress }} />;
}

export function IntervalFields({ form }: { form: TaskForm }) {
  const { control } = form;
  const { t } = useTranslation('maintenance');
  return (
    <Section title={t('form.every')}>
      <FieldRow least={100}>
        <NumberField control={control} name="intervalHours" label={t('form.intervalHours')} />
        <NumberField
          control={control}
          name="intervalDays"
          label={t('form.intervalDays')}
          keypad="whole"
        />
        <NumberField
          control={control}
          name="intervalMonths"
          label={t('form.intervalMonths')}
          keypad="whole"
        />
      </FieldRow>
      <Hint>{t('form.everyHint')}</Hint>
      <WarningOffer form={form} unit="days" />
      <WarningOffer form={form} unit="hours" />
    </Section>
  );
}

export function WarningFields({ form: { control } }: { form: TaskForm }) {
  const { t } = useTranslation('maintenance');
  const [hours, days, months] = useWatch({
    control,
    name: ['intervalHours', 'intervalDays', 'intervalMonths'],
  });
  const units = (['hours', 'days'] as const).filter((unit) =>
    unit === 'hours' ? hours : (days ?? months),
  );
  if (units.length === 0) return null;
  return (
    <Section title={t('form.warning')}>
      <FieldRow>
        {units.map((unit) => (
          <NumberField
            key={unit}
            control={control}
            name={TRIGGERS[unit].warning}
            label={t(`form.${TRIGGERS[unit].warning}`)}
            placeholder={String(DEFAULT_WARNING[unit])}
            optional
          />
        ))}
      </FieldRow>
    </Section>
  );
}

export function StartFields({ form: { control }, vessel }: { form: TaskForm; vessel: Vessel }) {
  const { t } = useTranslation('maintenance');
  const today = useToday();
  const [own, alsoFor, byHours] = useWatch({
    control,
    name: ['engine', 'alsoFor', 'intervalHours'],
  });
  const engines =
    own && byHours !== null
      ? [...new Set([own, ...alsoFor])].map((key) => engineOf(vessel, key))
      : [];
  return (
    <Section title={t('form.start')}>
      <FieldRow least={220}>
        <DateField
          control={control}
          name="lastDoneAt"
          label={t('form.lastDoneAt')}
          max={today}
          optional
        />
        {engines.map((engine, index) => {
          const name = index === 0 ? 'lastDoneHours' : (`alsoHours.${slotOf(engine.key)}` as const);
          const label = t('form.lastDoneHours', { engine: engine.name });
          return (
            <EngineHoursField
              key={name}
              {...{ control, name, label, engine }}
              vesselId={vessel.id}
              optional
            />
          );
        })}
      </FieldRow>
      <Hint>{t('form.startHint')}</Hint>
    </Section>
  );
}
