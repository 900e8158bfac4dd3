import { Button, Notice } from '../../components';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { OrRule } from '../../features/accounts/OrRule';
import { WaysToStart } from '../../features/accounts/WaysToStart';
import { useTranslation } from '../../i18n';
import { useSession } from '../../store/session';
import type { ScreenProps } from '../../types/routes';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('accounts');
  const ended = useSession(({ endedByServer }) => endedByServer);
  return (
    <EntrancePage hero={240} title={t('welcome.title')} lead={t('welcome.lead')}>
      {ended && <Notice tone="info" title={t('ended.title')} message={t('ended.message')} />}
      <Button large label={t('signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      <OrRule label={t('welcome.new')} />
      <WaysToStart />
    </EntrancePage>
  );
}
