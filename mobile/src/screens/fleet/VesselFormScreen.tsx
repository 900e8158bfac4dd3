import { editing, foreseeing, VESSEL_TYPES, type FieldsOf, type Vessel } from '@sternlight/domain';
import { useMemo } from 'react';
import { ChoiceField, FormScreen, Screen, Skeleton, TagsField, TextField } from '../../components';
import { flagOptions } from '../../features/fleet/flags';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save, useRecord } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function VesselForm({ vessel }: { vessel: Vessel | null }) {
  const { t } = useTranslation('fleet');
  const navigation = useStackNavigation();
  const me = useRecord('members', useViewer().me.id);
  const { form, id, editOf } = useRecordForm('vessels', vessel, { type: 'yacht' });
  const flags = useMemo(() => flagOptions(vessel?.flag), [vessel?.flag]);
  const { control } = form;

  async function submit(values: FieldsOf<'vessels'>) {
    const joining = !vessel && me && editing('members', me, { vesselIds: [...me.vesselIds, id] });
    await save(editOf(values), ...(joining ? [foreseeing(joining)] : []));
    navigation.goBack();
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
        options={flags}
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
      <TagsField control={control} name="engines" label={t('fields.engines')} optional />
    </FormScreen>
  );
}

export function VesselFormScreen({ route }: ScreenProps<'VesselForm'>) {
  const { t } = useTranslation('fleet');
  const vessel = useRecord('vessels', route.params?.vesselId);
  if (vessel !== undefined) return <VesselForm vessel={vessel} />;
  return (
    <Screen title={t('editVessel')}>
      <Skeleton />
    </Screen>
  );
}
