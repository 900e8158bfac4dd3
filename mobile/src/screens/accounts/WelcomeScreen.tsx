import { Button, Notice } from '../../components';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { OrRule } from '../../features/accounts/OrRule';
import { SharerList } from '../../features/accounts/tablet/SharerList';
import { WaysToStart } from '../../features/accounts/WaysToStart';
import { useTranslation } from '../../i18n';
import { useSession } from '../../store/session';
import type { ScreenProps } from '../../types/routes';

/** The first screen of someone who is signed out, and the lock screen of a shared device. */
export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('accounts');
  const shared = useSession(({ sharers }) => sharers.length > 0);
  const ended = useSession(({ endedByServer }) => endedByServer) && (
    <Notice tone="info" title={t('ended.title')} message={t('ended.message')} />
  );
  const signIn = { label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') };

  return shared ? (
    <EntrancePage hero={170} title={t('shared.title')} lead={t('shared.lead')}>
      {ended}
      <SharerList />
      <OrRule label={t('shared.notListed')} />
      <Button large variant="secondary" icon="person-add-outline" {...signIn} />
      <Button variant="quiet" label={t('join.title')} onPress={() => navigation.navigate('Join')} />
    </EntrancePage>
  ) : (
    <EntrancePage hero={270} title={t('welcome.title')} lead={t('welcome.lead')}>
      {ended}
      <Button large {...signIn} />
      <OrRule label={t('welcome.new')} />
      <WaysToStart />
    </EntrancePage>
  );
}
