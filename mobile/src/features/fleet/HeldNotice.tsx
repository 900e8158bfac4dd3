import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';

/** Leads to the changes that the server refused, while there are any. */
export function HeldNotice() {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const count = useSyncStatus((status) => status.held);
  if (count === 0) return null;
  return (
    <Notice
      tone="red"
      title={t('sync.held', { count })}
      message={t('sync.heldHint')}
      action={{ label: t('sync.review'), onPress: () => navigation.navigate('NeedsAttention') }}
    />
  );
}
