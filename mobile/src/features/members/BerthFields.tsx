import { alphabetically, isAshore, ROLES } from '@sternlight/domain';
import { useFormContext, useWatch } from 'react-hook-form';
import { ChecklistField, ChoiceField, Notice, SwitchField, TextField } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';
import { logsByPermission, type Berth } from './berth';

/** The fields that an invite and a member share. Put a `FormProvider` round them. */
export function BerthFields() {
  const { t } = useTranslation(['members', 'common']);
  const { control } = useFormContext<Berth>();
  const role = useWatch({ control, name: 'role' });
  const vessels = useRecords('vessels')
    ?.filter(({ archived }) => !archived)
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => alphabetically(a.label, b.label));

  return (
    <>
      <ChoiceField
        control={control}
        name="role"
        label={t('fields.role')}
        hint={t(`roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
      />
      <TextField
        control={control}
        name="rank"
        label={t('fields.rank')}
        suggestions={t(`ranks.${role}`, { returnObjects: true })}
        optional
      />
      {vessels?.length === 0 && <Notice message={t('form.noVessels')} />}
      {!!vessels?.length && (
        <ChecklistField
          control={control}
          name="vesselIds"
          label={t('fields.vessels')}
          hint={t(isAshore(role) ? 'form.vesselsAshore' : 'form.vesselsAboard')}
          options={vessels}
        />
      )}
      {logsByPermission(role) && (
        <SwitchField
          control={control}
          name="canLog"
          label={t('fields.canLog')}
          hint={t('form.canLog')}
        />
      )}
    </>
  );
}
