import { EntrancePage } from '../../features/accounts/EntrancePage';
import { PasswordSignIn } from '../../features/accounts/PasswordSignIn';
import { useTranslation } from '../../i18n';

export function SignInScreen() {
  const { t } = useTranslation('accounts');
  return (
    <EntrancePage hero={170} title={t('signIn.title')} lead={t('signIn.lead')}>
      <PasswordSignIn />
    </EntrancePage>
  );
}
