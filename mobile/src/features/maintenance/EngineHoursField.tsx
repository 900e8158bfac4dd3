import type { Engine } from '@sternlight/domain';
import type { FieldValues } from 'react-hook-form';
import { NumberField, type FieldProps } from '../../components';
import { useTranslation } from '../../i18n';
import { formatAgo, formatHours } from '../../utils/format';
import { useCurrentReading } from './queries';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label' | 'hint'> {
  vesselId: string;
  engine: Engine;
  /** "Port hours" unless given. */
  label?: string;
}

/** What an engine's meter shows, over its last reading. Check it on saving with `confirmHours`. */
export function EngineHoursField<Values extends FieldValues>(props: Props<Values>) {
  const { vesselId, engine, label, ...field } = props;
  const { t } = useTranslation('maintenance');
  const last = useCurrentReading(vesselId, engine);
  const hint =
    last && t('hours.last', { hours: formatHours(last.hours), when: formatAgo(last.at) });
  return (
    <NumberField
      {...field}
      label={label ?? t('hours.field', { engine: engine.name })}
      hint={hint === null ? t('hours.never') : hint}
      icon="speedometer-outline"
      unit={t('unit.hours')}
    />
  );
}
