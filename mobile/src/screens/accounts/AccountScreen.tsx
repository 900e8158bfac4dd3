import { useState } from 'react';
import { MenuGroup, MenuRow, Notice, Screen, Skeleton } from '../../components';
import { myAccount, useAccount } from '../../features/accounts/account';
import { ConfirmSheet } from '../../features/accounts/ConfirmSheet';
import { ConnectionNotice } from '../../features/accounts/ConnectionNotice';
import { DeviceList } from '../../features/accounts/DeviceList';
import { askServerAgain, useServerAnswer } from '../../hooks/useServerAnswer';
import { useTranslation } from '../../i18n';
import type { ScreenProps } from '../../types/routes';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation('accounts');
  const { data: account, error } = useAccount();
  const devices = useServerAnswer('devices', () => myAccount().devices());
  const [confirming, setConfirming] = useState(false);
  const unconfirmed = account?.mailAvailable ? 'unconfirmed' : 'noMail';
  const standing = account?.confirmed ? 'confirmed' : unconfirmed;

  return (
    <Screen narrow title={t('account.title')} onRefresh={askServerAgain}>
      <ConnectionNotice message={t('account.needsConnection')} error={error ?? devices.error} />
      {!account && !error && <Skeleton />}
      {standing === 'unconfirmed' && (
        <Notice
          icon="mail-unread"
          title={t('confirm.title')}
          message={t('confirm.why')}
          action={{ label: t('confirm.enterCode'), onPress: () => setConfirming(true) }}
        />
      )}
      {account && (
        <MenuGroup title={t('account.signIn')}>
          <MenuRow icon="mail-outline" label={account.email} caption={t(`account.${standing}`)} />
          <MenuRow
            icon="lock-closed-outline"
            label={t(account.hasPassword ? 'password.change' : 'password.set')}
            caption={account.hasPassword ? undefined : t('password.none')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </MenuGroup>
      )}
      {devices.data && <DeviceList devices={devices.data} />}
      {account && confirming && (
        <ConfirmSheet email={account.email} onClose={() => setConfirming(false)} />
      )}
    </Screen>
  );
}
