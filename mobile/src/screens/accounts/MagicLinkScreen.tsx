import { zodResolver } from '@hookform/resolvers/zod';
import { redeemMagicLinkRequest, type MailedSecret } from '@sternlight/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { failedWith } from '../../api/errors';
import { Button, Form, Notice } from '../../components';
import { entrance, follow } from '../../features/accounts/entrance';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { MailedCodeField } from '../../features/accounts/fields';
import { AskForMail, MailHelp } from '../../features/accounts/mailing';
import { useTranslation } from '../../i18n';
import { useSession } from '../../store/session';
import type { ScreenProps } from '../../types/routes';
import { describeError } from '../../utils/format';

const redeem = async (secret: MailedSecret) => follow(await entrance().redeemMagicLink(secret));

/** Signs in by itself, unless that would take the place of someone who is signed in. */
function OpenedLink({ token, onRestart }: { token: string; onRestart: () => void }) {
  const { t } = useTranslation('accounts');
  const { mutate, error, isPending } = useMutation({ mutationFn: redeem });
  useEffect(() => {
    if (useSession.getState().status === 'signedOut') mutate({ token });
  }, [mutate, token]);

  const action = failedWith(error, 'bad_code', 'invalid')
    ? { label: t('mail.newLink'), onPress: onRestart }
    : { label: t('magicLink.use'), onPress: () => mutate({ token }) };
  return (
    <>
      {error && <Notice tone="red" message={describeError(error)} />}
      <Button large busy={isPending} {...action} />
    </>
  );
}

function TypedCode({ email }: { email: string }) {
  const { t } = useTranslation('accounts');
  const form = useForm({
    resolver: zodResolver(redeemMagicLinkRequest),
    defaultValues: { email, code: '' },
  });
  return (
    <Form form={form} onSubmit={redeem} submitLabel={t('signIn.action')}>
      <MailedCodeField control={form.control} name="code" />
    </Form>
  );
}

export function MagicLinkScreen({ route, navigation }: ScreenProps<'MagicLink'>) {
  const { t } = useTranslation('accounts');
  const { token, email, sentTo } = route.params ?? {};
  const restart = () => navigation.replaceParams({ email: sentTo });

  if (token) {
    return (
      <EntrancePage title={t('magicLink.title')} lead={t('magicLink.opened')}>
        <OpenedLink token={token} onRestart={restart} />
      </EntrancePage>
    );
  }
  if (sentTo) {
    return (
      <EntrancePage title={t('mail.check')} lead={t('mail.sent', { email: sentTo })}>
        <TypedCode email={sentTo} />
        <MailHelp resend={() => entrance().sendMagicLink({ email: sentTo })} onRestart={restart} />
      </EntrancePage>
    );
  }
  return (
    <EntrancePage title={t('magicLink.title')} lead={t('magicLink.lead')}>
      <AskForMail
        email={email}
        submitLabel={t('magicLink.send')}
        withoutMail={t('magicLink.withoutMail')}
        send={(request) => entrance().sendMagicLink(request)}
        onSent={(address) => navigation.replaceParams({ sentTo: address })}
      />
    </EntrancePage>
  );
}
