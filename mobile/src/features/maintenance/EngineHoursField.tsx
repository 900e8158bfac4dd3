import type { CalendarDate, Engine } from '@sternlight/domain';
import type { FieldValues } from 'react-hook-form';
import { NumberField, type FieldProps } from '../../components';
import { useTranslation } from '../../i18n';
import { formatAgo, formatHours, wallClock } from '../../utils/format';
import { useCurrentReading } from './queries';

interface Props<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label' | 'hint'> {
  vesselId: string;
  engine: Engine;
  /** "Port hours" unless given. */
  label?: string;
  /** Offers the last reading, if it was taken on this day. */
  offerFrom?: CalendarDate;
}

/** What an engine's meter shows, over its last reading. Check it on saving with `confirmHours`. */
export function EngineHoursField<Values extends FieldValues>(props: Props<Values>) {
  const { vesselId, engine, label, offerFrom, ...field } = props;
  const { t } = useTranslation('maintenance');
  const last = useCurrentReading(vesselId, engine);
  const hint =
    last && t('hours.last', { hours: formatHours(last.hours), when: formatAgo(last.at) });
  const offer =
    last && wallClock(last.at).date === offerFrom
      ? { value: last.hours, label: t('hours.use', { hours: formatHours(last.hours) }) }
      : undefined;
  return (
    <NumberField
      {...field}
      label={label ?? t('hours.field', { engine: engine.name })}
      hint={hint === null ? t('hours.never') : hint}
      offer={offer}
      icon="speedometer-outline"
      unit={t('unit.hours')}
    />
  );
}
