import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import {
  acceptInviteRequest,
  type AcceptInviteRequest,
  type InvitePreview,
} from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { Button, Form, Pill, RecordCard } from '../../components';
import { useTranslation } from '../../i18n';
import { admit, entrance, useArrival } from './entrance';
import { FixedEmail, NameField, PasswordField } from './fields';

/** Shows what an invite is for, and takes the name and password that accept it. */
export function AcceptInvite({ code, invite }: { code: string; invite: InvitePreview }) {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useNavigation();
  const { email, hasAccount } = invite;
  const proof = useArrival(({ newcomer }) => newcomer?.proof);
  const form = useForm({
    resolver: zodResolver(acceptInviteRequest),
    defaultValues: { code, proof, displayName: '', password: '' },
  });
  const join = async (request: AcceptInviteRequest) =>
    admit(await entrance().acceptInvite(request));

  return (
    <>
      <RecordCard
        icon="business-outline"
        title={invite.organisationName}
        pill={<Pill tone="accent" label={t(`common:roles.${invite.role}`)} />}
      />
      <Form form={form} onSubmit={join} submitLabel={t('join.action')}>
        <NameField control={form.control} name="displayName" />
        <FixedEmail email={email} />
        <PasswordField
          control={form.control}
          name="password"
          {...(hasAccount ? { hint: t('join.existingPassword') } : { isNew: true })}
        />
      </Form>
      {hasAccount && (
        <Button
          variant="quiet"
          label={t('signIn.forgot')}
          onPress={() => navigation.navigate('ResetPassword', { email })}
        />
      )}
    </>
  );
}
