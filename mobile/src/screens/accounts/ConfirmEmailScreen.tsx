import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Blank, Screen, Skeleton } from '../../components';
import { myAccount } from '../../features/accounts/account';
import { useArrival } from '../../features/accounts/entrance';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { PasswordSignIn } from '../../features/accounts/PasswordSignIn';
import { useTranslation } from '../../i18n';
import { useSession } from '../../store/session';
import type { ScreenProps } from '../../types/routes';
import { describeError } from '../../utils/format';

/** The mail alone would let an address's owner vouch for whoever registered it. */
function SignInFirst({ token }: { token: string }) {
  const { t } = useTranslation('accounts');
  useEffect(() => useArrival.setState({ confirmation: token }), [token]);
  return (
    <EntrancePage title={t('confirm.title')} lead={t('confirm.signInFirst')}>
      <PasswordSignIn />
    </EntrancePage>
  );
}

function Confirming({ token, onDone }: { token: string; onDone: () => void }) {
  const { t } = useTranslation('accounts', { keyPrefix: 'confirm' });
  const { mutate, error, isSuccess } = useMutation({ mutationFn: myAccount().confirmEmail });
  useEffect(() => mutate({ token }), [mutate, token]);

  const action = { label: t('toAccount'), onPress: onDone };
  return (
    <Screen narrow title={t('title')}>
      {isSuccess && <Blank icon="checkmark-done" tone="green" title={t('done')} action={action} />}
      {error && (
        <Blank
          icon="mail-unread-outline"
          tone="red"
          title={t('failed')}
          message={describeError(error)}
          action={action}
        />
      )}
      {!isSuccess && !error && <Skeleton />}
    </Screen>
  );
}

export function ConfirmEmailScreen({ route, navigation }: ScreenProps<'ConfirmEmail'>) {
  const token = route.params?.token ?? '';
  return useSession(({ status }) => status === 'signedIn') ? (
    <Confirming token={token} onDone={() => navigation.replace('Account')} />
  ) : (
    <SignInFirst token={token} />
  );
}
