import {
  editing,
  foreseeing,
  SPLIT_RULES,
  VESSEL_TYPES,
  withEngines,
  type EngineRow,
  type FieldsOf,
  type Vessel,
} from '@sternlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, FormScreen, Section, TextField } from '../../components';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save, useRecord } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { EnginesField, filledIn } from './EnginesField';
import { flagOptions } from './flags';

const atOpening = (vessel: Vessel | null) => ({
  vessel,
  flags: flagOptions(vessel?.flag),
  engines: (vessel?.engines ?? []).map((name): EngineRow => ({ was: name, name })),
});

/** Adds a vessel, or edits `vessel`. */
export function VesselForm({ vessel, onSaved }: { vessel: Vessel | null; onSaved: () => void }) {
  const { t } = useTranslation('fleet');
  const me = useRecord('members', useViewer().me.id);
  const { form, id, editOf } = useRecordForm('vessels', vessel, { type: 'yacht' });
  const [opened] = useState(() => atOpening(vessel));
  const [engines, setEngines] = useState(opened.engines);
  const { control } = form;
  const splitRule = useWatch({ control, name: 'splitRule' });

  async function submit(values: FieldsOf<'vessels'>) {
    const refitted = engines !== opened.engines && withEngines(opened.vessel, filledIn(engines));
    const edits = [editOf({ ...values, ...refitted })];
    if (!vessel && me) {
      edits.push(foreseeing(editing('members', me, { vesselIds: [...me.vesselIds, id] })));
    }
    await save(...edits);
    onSaved();
  }

  return (
    <FormScreen title={t(vessel ? 'editVessel' : 'addVessel')} form={form} onSubmit={submit}>
      <TextField control={control} name="name" label={t('fields.name')} autoCapitalize="words" />
      <ChoiceField
        control={control}
        name="type"
        label={t('fields.type')}
        options={VESSEL_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="flag"
        label={t('fields.flag')}
        options={opened.flags}
        placeholder={t('form.flagPlaceholder')}
      />
      <TextField
        control={control}
        name="imo"
        label={t('fields.imo')}
        hint={t('form.imoHint')}
        inputMode="numeric"
        optional
      />
      <EnginesField control={control} vessel={opened.vessel} rows={engines} onChange={setEngines} />
      <Section title={t('form.rest')} />
      <ChoiceField
        control={control}
        name="splitRule"
        label={t('fields.splitRule')}
        hint={splitRule && t(`splitRuleHints.${splitRule}`)}
        options={SPLIT_RULES.map((value) => ({ value, label: t(`splitRules.${value}`) }))}
      />
      <TextField
        control={control}
        name="governingLaw"
        label={t('fields.governingLaw')}
        hint={t('form.lawHint')}
        suggestions={t('form.laws', { returnObjects: true })}
        optional
      />
    </FormScreen>
  );
}
