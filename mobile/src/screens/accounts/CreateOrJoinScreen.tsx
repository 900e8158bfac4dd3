import { Notice } from '../../components';
import { useArrival } from '../../features/accounts/entrance';
import { EntrancePage } from '../../features/accounts/EntrancePage';
import { WaysToStart } from '../../features/accounts/WaysToStart';
import { useTranslation } from '../../i18n';

export function CreateOrJoinScreen() {
  const { t } = useTranslation('accounts');
  const newcomer = useArrival((arrival) => arrival.newcomer);
  const lead = newcomer ? t('newcomer.lead', { email: newcomer.email }) : t('welcome.lead');
  return (
    <EntrancePage title={t('newcomer.title')} lead={lead}>
      {newcomer?.reclaimed && (
        <Notice tone="info" title={t('reclaimed.title')} message={t('reclaimed.message')} />
      )}
      <WaysToStart />
    </EntrancePage>
  );
}
