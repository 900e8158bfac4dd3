import { Button, Notice, Screen, Stack, Text } from '../../components';
import { SERVER_IS_CHOSEN } from '../../config/server';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useSession } from '../../store/session';
import { EntranceFrame, type FrameProps } from './EntranceFrame';
import { ServerChoice, ServerForm } from './ServerChoice';

/** A mailed link may be for someone else, so the person who is signed in is told first. */
function WhileSignedIn({ title, lead, children }: FrameProps) {
  const { t } = useTranslation('accounts');
  const navigation = useStackNavigation();
  const { me } = useViewer();
  return (
    <Screen title={title} narrow>
      <Notice
        tone="info"
        title={t('already.title', { name: me.displayName })}
        message={t('already.message')}
      />
      <Text tone="muted">{lead}</Text>
      {children}
      <Button variant="quiet" label={t('already.stay')} onPress={() => navigation.popToTop()} />
    </Screen>
  );
}

/** A page on the way into an account. A phone that knows no server is asked for one first. */
export function EntrancePage({ children, ...page }: FrameProps) {
  const { t } = useTranslation('accounts');
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const hasServer = useSession(({ serverUrl }) => serverUrl !== '');
  // On the web this is a form element, which is what password managers look for.
  const content = (
    <Stack gap="lg" role="form">
      {children}
    </Stack>
  );

  if (signedIn) return <WhileSignedIn {...page}>{content}</WhileSignedIn>;
  if (!hasServer) {
    return (
      <EntranceFrame hero={page.hero} title={t('server.title')} lead={t('server.lead')}>
        <ServerForm />
      </EntranceFrame>
    );
  }
  return (
    <EntranceFrame {...page}>
      {content}
      {SERVER_IS_CHOSEN && <ServerChoice />}
    </EntranceFrame>
  );
}
