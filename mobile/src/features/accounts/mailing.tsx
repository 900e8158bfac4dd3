import { zodResolver } from '@hookform/resolvers/zod';
import { emailRequest, type EmailRequest } from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { failedWith } from '../../api/errors';
import { Button, Form, notify, Row } from '../../components';
import { useTranslation } from '../../i18n';
import { EmailField } from './fields';

interface AskProps {
  email?: string;
  submitLabel: string;
  /** What to do instead when the server has no mail. */
  withoutMail: string;
  send: (request: EmailRequest) => Promise<unknown>;
  onSent: (email: string) => void;
}

/** Asks for the address to mail a link and a code to. */
export function AskForMail({ email = '', submitLabel, withoutMail, send, onSent }: AskProps) {
  const form = useForm({ resolver: zodResolver(emailRequest), defaultValues: { email } });

  async function submit(request: EmailRequest) {
    await send(request).catch((error: unknown) => {
      throw failedWith(error, 'mail_not_set_up') ? new Error(withoutMail) : error;
    });
    onSent(request.email);
  }

  return (
    <Form form={form} onSubmit={submit} submitLabel={submitLabel}>
      <EmailField control={form.control} name="email" />
    </Form>
  );
}

/** What to try when the mail has not come. */
export function MailHelp(props: { resend: () => Promise<unknown>; onRestart: () => void }) {
  const { t } = useTranslation('accounts');
  const resend = () => props.resend().then(() => notify.success(t('mail.resent')));
  return (
    <Row wrap style={styles.centred}>
      <Button variant="quiet" label={t('mail.resend')} onPress={resend} />
      <Button variant="quiet" label={t('mail.otherAddress')} onPress={props.onRestart} />
    </Row>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
