import {
  SAFETY_PRESETS,
  safetyPresetOf,
  type FieldsOf,
  type SafetyItem,
  type Vessel,
} from '@sternlight/domain';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FieldRow,
  FormGate,
  FormScreen,
  notify,
  NumberField,
  TextField,
} from '../../components';
import { confirmNoExpiry, ExpiryField } from '../../features/expiry/ExpiryField';
import { SafetyPresets } from '../../features/safety/SafetyPresets';
import { save, useRecords } from '../../hooks/useRecords';
import { useVessel } from '../../hooks/useVessel';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';
import { requirePast } from '../../utils/past';

interface Props {
  title: string;
  vessel: Vessel;
  register: SafetyItem[];
  item: SafetyItem | null;
  likeId?: string;
}

/** What one unit shares with the next. Its dates and serial number are its own. */
const sortOf = (like: SafetyItem | undefined) => ({
  name: like?.name ?? '',
  category: like?.category ?? '',
  serviceMonths: like?.serviceMonths ?? null,
});

function ItemForm({ title, vessel, register, item, likeId }: Props) {
  const { t } = useTranslation('safety');
  const navigation = useStackNavigation();
  const today = useToday();
  const { form, editOf } = useRecordForm('safetyItems', item, {
    vesselId: vessel.id,
    ...sortOf(register.find(({ id }) => id === likeId)),
  });
  const { control } = form;
  const [typedName, typedCategory] = useWatch({ control, name: ['name', 'category'] });
  const preset = safetyPresetOf(typedName);
  const optional = (name: Exclude<keyof FieldsOf<'safetyItems'>, 'vesselId'>) => ({
    control,
    name,
    label: t(`fields.${name}`),
    optional: true,
  });

  async function submit(values: FieldsOf<'safetyItems'>) {
    requirePast({ lastServicedAt: values.lastServicedAt });
    if (preset?.lifeYears && !values.expiresAt && !(await confirmNoExpiry())) return false;
    await save(editOf(values));
    notify.success(t('form.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen title={title} subtitle={vessel.name} form={form} onSubmit={submit}>
      {!item && (
        <SafetyPresets
          value={preset?.category === typedCategory ? preset : undefined}
          onChange={(chosen) => {
            for (const name of ['name', 'category', 'serviceMonths'] as const) {
              form.setValue(name, chosen[name], { shouldDirty: true, shouldValidate: true });
            }
          }}
        />
      )}
      <TextField control={control} name="name" label={t('fields.name')} />
      <TextField
        {...optional('category')}
        suggestions={[...register, ...SAFETY_PRESETS].map(({ category }) => category)}
      />
      <TextField
        {...optional('location')}
        placeholder={t('form.locationPlaceholder')}
        suggestions={register.map(({ location }) => location).sort()}
      />
      <TextField {...optional('serial')} autoCapitalize="characters" autoCorrect={false} />
      <ExpiryField {...optional('expiresAt')} years={preset?.lifeYears} />
      <FieldRow least={200}>
        <NumberField {...optional('serviceMonths')} keypad="whole" unit={t('form.months')} />
        <DateField
          {...optional('lastServicedAt')}
          max={today}
          hint={item ? t('form.startHint') : undefined}
        />
      </FieldRow>
      <TextField {...optional('notes')} multiline />
    </FormScreen>
  );
}

export function SafetyItemFormScreen({ route }: ScreenProps<'SafetyItemForm'>) {
  const { vesselId, itemId, likeId } = route.params;
  const { t } = useTranslation('safety');
  const { can } = useViewer();
  const vessel = useVessel(vesselId);
  const register = useRecords('safetyItems', { where: { vesselId } });
  const item = register?.find(({ id }) => id === itemId) ?? null;
  const title = t(itemId ? 'form.edit' : 'form.add');
  return (
    <FormGate
      title={title}
      record={vessel && register && (itemId && !item ? null : { vessel, register })}
      allowed={() => can('edit', 'safetyItems', { vesselId })}
    >
      {(aboard) => <ItemForm {...aboard} {...{ title, item, likeId }} />}
    </FormGate>
  );
}
