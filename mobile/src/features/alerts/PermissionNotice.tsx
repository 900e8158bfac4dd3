import { Linking } from 'react-native';
import { Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { askToNotify } from '../../services/notifier/permission';
import { currentSession } from '../../store/session';
import { usePermission } from './queries';

/** Says so while this device may not notify, and offers the way to change that. */
export function PermissionNotice() {
  const { t } = useTranslation('alerts');
  const permission = usePermission();
  if (permission !== 'askable' && permission !== 'blocked') return null;
  const remedies = {
    askable: { label: t('device.allow'), onPress: () => askToNotify(currentSession()) },
    blocked: { label: t('device.openSettings'), onPress: () => Linking.openSettings() },
  };
  return (
    <Notice
      icon="notifications-off"
      title={t('device.off')}
      message={t(`device.${permission}`)}
      action={remedies[permission]}
    />
  );
}
