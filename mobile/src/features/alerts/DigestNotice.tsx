import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { useAccount } from '../accounts/account';

/** Says why no digest will come, if the server knows of a reason. */
export function DigestNotice() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { data: account } = useAccount();
  if (!account) return null;
  if (!account.mailAvailable) return <Notice tone="info" message={t('digest.noMail')} />;
  if (account.confirmed) return null;
  return (
    <Notice
      tone="amber"
      message={t('digest.unconfirmed', { email: account.email })}
      action={{ label: t('digest.confirm'), onPress: () => navigation.navigate('Account') }}
    />
  );
}
