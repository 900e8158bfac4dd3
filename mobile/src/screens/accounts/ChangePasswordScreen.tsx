import { zodResolver } from '@hookform/resolvers/zod';
import {
  changePasswordRequest,
  type AccountSummary,
  type ChangePasswordRequest,
} from '@sternlight/domain';
import { useForm } from 'react-hook-form';
import { FormScreen, notify, Screen, Skeleton, Stack, Text } from '../../components';
import { myAccount, useAccount } from '../../features/accounts/account';
import { ConnectionNotice } from '../../features/accounts/ConnectionNotice';
import { FixedEmail, PasswordField } from '../../features/accounts/fields';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

function PasswordForm({ account, onDone }: { account: AccountSummary; onDone: () => void }) {
  const { t } = useTranslation('accounts');
  const { email, hasPassword } = account;
  const form = useForm({
    resolver: zodResolver(changePasswordRequest),
    defaultValues: { currentPassword: hasPassword ? '' : undefined, newPassword: '' },
  });
  const { control } = form;

  async function submit(request: ChangePasswordRequest) {
    await myAccount().changePassword(request);
    notify.success(t('password.changed'));
    onDone();
  }

  const title = t(hasPassword ? 'password.change' : 'password.set');
  return (
    <FormScreen title={title} form={form} onSubmit={submit}>
      <ConnectionNotice message={t('account.needsConnection')} />
      <Stack gap="xl" role="form">
        <FixedEmail email={email} />
        {hasPassword && (
          <PasswordField control={control} name="currentPassword" label={t('password.current')} />
        )}
        <PasswordField control={control} name="newPassword" label={t('password.new')} isNew />
      </Stack>
      <Text tone="muted">{t('password.effect')}</Text>
    </FormScreen>
  );
}

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation('accounts');
  const { data: account, error } = useAccount();
  if (account) {
    const key = String(account.hasPassword);
    return <PasswordForm key={key} account={account} onDone={() => navigation.goBack()} />;
  }
  return (
    <Screen narrow title={t('password.change')}>
      <ConnectionNotice message={t('account.needsConnection')} error={error} />
      {!error && <Skeleton />}
    </Screen>
  );
}
