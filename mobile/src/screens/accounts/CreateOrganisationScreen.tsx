import { zodResolver } from '@hookform/resolvers/zod';
import { signUpRequest, type SignUpRequest } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { Form, TextField } from '../../components';
import { admit, entrance, useArrival } from '../../features/accounts/entrance';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { EmailField, NameField, PasswordField } from '../../features/accounts/fields';
import { useTranslation } from '../../i18n';

const create = async (request: SignUpRequest) => admit(await entrance().signUp(request));

export function CreateOrganisationScreen() {
  const { t } = useTranslation('accounts');
  const { email = '', proof } = useArrival(({ newcomer }) => newcomer) ?? {};
  const form = useForm({
    resolver: zodResolver(signUpRequest),
    defaultValues: { organisationName: '', displayName: '', email, password: '', proof },
  });
  const { control } = form;

  return (
    <EntrancePage title={t('create.title')} lead={t('create.lead')}>
      <Form form={form} onSubmit={create} submitLabel={t('create.action')}>
        <TextField
          control={control}
          name="organisationName"
          label={t('fields.organisation')}
          placeholder={t('fields.organisationExample')}
          icon="business-outline"
          autoComplete="organization"
          autoCapitalize="words"
        />
        <NameField control={control} name="displayName" />
        <EmailField control={control} name="email" />
        <PasswordField control={control} name="password" isNew />
      </Form>
    </EntrancePage>
  );
}
