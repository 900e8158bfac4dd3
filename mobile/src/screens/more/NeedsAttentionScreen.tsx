import { ListScreen, Text } from '../../components';
import { useHeldChanges } from '../../features/more/held';
import { HeldCard } from '../../features/more/HeldCard';
import { syncNow } from '../../hooks/syncNow';
import { useTranslation } from '../../i18n';

export function NeedsAttentionScreen() {
  const { t } = useTranslation('more', { keyPrefix: 'attention' });
  const changes = useHeldChanges();
  return (
    <ListScreen
      narrow
      title={t('title')}
      items={changes}
      keyOf={({ opId }) => opId}
      card={(change) => <HeldCard change={change} />}
      onRefresh={syncNow}
      header={!!changes?.length && <Text tone="muted">{t('intro')}</Text>}
      empty={{ icon: 'checkmark-done', tone: 'green', title: t('empty'), message: t('emptyHint') }}
    />
  );
}
