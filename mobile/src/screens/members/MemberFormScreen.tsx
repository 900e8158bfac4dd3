import { lastManagerProblem, type FieldsOf, type Member } from '@sternlight/domain';
import { FormProvider } from 'react-hook-form';
import { confirm, FormGate, FormScreen, SwitchField, TextField } from '../../components';
import { BerthFields } from '../../features/members/BerthFields';
import { useRecordForm } from '../../hooks/useRecordForm';
import { save, useRecord } from '../../hooks/useRecords';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function MemberForm({ member }: { member: Member }) {
  const { t } = useTranslation('members');
  const navigation = useStackNavigation();
  const { me, members } = useViewer();
  const { form, editOf } = useRecordForm('members', member, {});
  const { control } = form;

  async function submit(values: FieldsOf<'members'>) {
    const problem = lastManagerProblem(member, { role: values.role }, () => members);
    if (problem) return form.setError('role', problem, { shouldFocus: true });

    const stepsDown = member.id === me.id && values.role !== me.role;
    const question = { title: t('stepDown.question'), message: t('stepDown.effect'), danger: true };
    if (stepsDown && !(await confirm({ ...question, confirmLabel: t('stepDown.confirm') }))) {
      return false;
    }
    await save(editOf(values));
    if (stepsDown) navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <FormScreen title={t('edit')} form={form} onSubmit={submit}>
      <TextField
        control={control}
        name="displayName"
        label={t('fields.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormProvider {...form}>
        <BerthFields />
      </FormProvider>
      <SwitchField
        control={control}
        name="watchkeeper"
        label={t('fields.watchkeeper')}
        hint={t('form.watchkeeper')}
      />
    </FormScreen>
  );
}

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>) {
  const { t } = useTranslation('members');
  const { can } = useViewer();
  const record = useRecord('members', route.params.memberId);
  return (
    <FormGate title={t('edit')} record={record} allowed={() => can('edit', 'members')}>
      {(member) => <MemberForm member={member} />}
    </FormGate>
  );
}
