import { failedWith } from '../../api/errors';
import { Notice } from '../../components';
import { askServerAgain } from '../../hooks/useServerAnswer';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import { describeError } from '../../utils/format';

interface Props {
  /** Says what on this screen needs a connection. */
  message: string;
  /** Why the server's answer is missing, if it is. */
  error?: Error | null;
}

/** Shows while the server is out of reach or has refused, on screens that depend on it. */
export function ConnectionNotice({ message, error }: Props) {
  const { t } = useTranslation(['accounts', 'common']);
  const offline = useSyncStatus(({ outcome }) => outcome?.state === 'offline');
  if (offline || failedWith(error, 'unreachable')) {
    return <Notice tone="info" icon="cloud-offline" title={t('offline')} message={message} />;
  }
  const action = { label: t('common:retry'), onPress: askServerAgain };
  return error ? <Notice tone="red" message={describeError(error)} action={action} /> : null;
}
