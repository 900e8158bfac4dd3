import { zodResolver } from '@hookform/resolvers/zod';
import {
  resetPasswordRequest,
  type MailedSecret,
  type ResetPasswordRequest,
} from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { Button, Form, notify } from '../../components';
import { entrance, follow } from '../../features/accounts/entrance';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { FixedEmail, MailedCodeField, PasswordField } from '../../features/accounts/fields';
import { AskForMail, MailHelp } from '../../features/accounts/mailing';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function NewPassword({ secret }: { secret: MailedSecret }) {
  const { t } = useTranslation('accounts');
  const form = useForm({
    resolver: zodResolver(resetPasswordRequest),
    defaultValues: { ...secret, password: '' },
  });
  const { control } = form;

  async function reset(request: ResetPasswordRequest) {
    // Every reset ends the old password and sessions and says so, first proof or not.
    await follow({ ...(await entrance().resetPassword(request)), reclaimed: false });
    notify.success(t('password.changed'));
  }

  return (
    <Form form={form} onSubmit={reset} submitLabel={t('reset.action')}>
      {!!secret.email && <FixedEmail email={secret.email} />}
      {!secret.token && <MailedCodeField control={control} name="code" />}
      <PasswordField control={control} name="password" label={t('password.new')} isNew />
    </Form>
  );
}

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>) {
  const { t } = useTranslation('accounts');
  const { token, email, sentTo } = route.params ?? {};
  const restart = () => navigation.replaceParams({ email: sentTo });

  if (token) {
    return (
      <EntrancePage title={t('reset.choose')} lead={t('password.effect')}>
        <NewPassword key={token} secret={{ token }} />
        <Button variant="quiet" label={t('mail.newLink')} onPress={restart} />
      </EntrancePage>
    );
  }
  if (sentTo) {
    return (
      <EntrancePage title={t('mail.check')} lead={t('reset.sent', { email: sentTo })}>
        <NewPassword secret={{ email: sentTo, code: '' }} />
        <MailHelp resend={() => entrance().sendReset({ email: sentTo })} onRestart={restart} />
      </EntrancePage>
    );
  }
  return (
    <EntrancePage title={t('reset.title')} lead={t('reset.lead')}>
      <AskForMail
        email={email}
        submitLabel={t('reset.send')}
        withoutMail={t('reset.withoutMail')}
        send={(request) => entrance().sendReset(request)}
        onSent={(address) => navigation.replaceParams({ sentTo: address })}
      />
    </EntrancePage>
  );
}
