import { zodResolver } from '@hookform/resolvers/zod';
import { confirmEmailRequest } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { Button, Form, notify, Sheet, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { confirmEmail, myAccount } from './account';
import { MailedCodeField } from './fields';

/** Confirms the account's address by the code in its mail. */
export function ConfirmSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation('accounts');
  const form = useForm({
    resolver: zodResolver(confirmEmailRequest),
    defaultValues: { email, code: '' },
  });

  async function resend() {
    await myAccount().resendConfirmation();
    notify.success(t('mail.resent'));
  }

  return (
    <Sheet open title={t('confirm.title')} onClose={onClose}>
      <Stack gap="lg">
        <Text tone="muted">{t('mail.sent', { email })}</Text>
        <Form
          form={form}
          onSubmit={(secret) => confirmEmail(secret).then(onClose)}
          submitLabel={t('confirm.action')}
        >
          <MailedCodeField control={form.control} name="code" />
        </Form>
        <Button variant="quiet" label={t('mail.resend')} onPress={resend} />
      </Stack>
    </Sheet>
  );
}
