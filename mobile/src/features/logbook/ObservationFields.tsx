import { positionOf, type Engine, type TripLog } from '@sternlight/domain';
import { BelowTheFold, ChoiceField, FieldRow, NumberField, TextField } from '../../components';
import { useTranslation } from '../../i18n';
import { EngineHoursField } from '../maintenance/EngineHoursField';
import { PositionFields } from './PositionFields';
import type { EntryForm } from './useEntryForm';
import { seaStateNames } from './words';

interface Props {
  form: EntryForm;
  engines: readonly Engine[];
  log: TripLog;
}

/** Where the vessel was, how she was going, the conditions and her engines' hours. */
export function ObservationFields({ form, engines, log }: Props) {
  const { t } = useTranslation(['logbook', 'common']);
  const optional = { control: form.control, optional: true };
  const track = log.entries.flatMap((entry) => positionOf(entry) ?? []);
  return (
    <>
      <PositionFields form={form} near={track.at(-1)} />
      <FieldRow>
        <NumberField {...optional} name="course" label={t('part.course')} unit="°" small />
        <NumberField
          {...optional}
          name="speedKnots"
          label={t('part.speed')}
          unit={t('unit.knots')}
          small
        />
      </FieldRow>
      <TextField
        {...optional}
        name="weather"
        selectTextOnFocus
        label={t('part.weather')}
        suggestions={t('entry.weathers', { returnObjects: true })}
      />
      <BelowTheFold deskToo>
        <ChoiceField
          {...optional}
          name="seaState"
          label={t('part.seaState')}
          noneLabel={t('common:notSet')}
          options={seaStateNames().map((label, value) => ({ label, value }))}
        />
        {engines.length > 0 && (
          <FieldRow least={240}>
            {engines.map((engine, index) => (
              <EngineHoursField
                {...optional}
                key={engine.key}
                name={`hours.${index}`}
                vesselId={log.vessel.id}
                engine={engine}
              />
            ))}
          </FieldRow>
        )}
      </BelowTheFold>
    </>
  );
}
