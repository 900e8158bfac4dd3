import { reloadAppAsync } from 'expo';
import { Blank } from '../components';
import { useTranslation } from '../i18n';

/** A browser cannot open the database again once it has failed, so trying again restarts the app. */
export function StartFailed() {
  const { t } = useTranslation('navigation');
  return (
    <Blank
      icon="warning-outline"
      title={t('startFailed.title')}
      message={t('startFailed.message')}
      action={{ label: t('startFailed.retry'), onPress: () => void reloadAppAsync() }}
    />
  );
}
