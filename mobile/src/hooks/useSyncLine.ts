import { useTranslation } from '../i18n';
import { useSyncStatus } from '../store/sync';
import { formatAgo } from '../utils/format';
import { inOneLine } from '../utils/inOneLine';
import { useMinute } from './useToday';

/** `Last synced 5 min ago · 2 changes waiting` */
export function useSyncLine(): string {
  const { t } = useTranslation('common', { keyPrefix: 'sync' });
  const { syncedAt, waiting } = useSyncStatus();
  const now = useMinute();
  return inOneLine(
    syncedAt ? t('last', { when: formatAgo(syncedAt, now) }) : t('never'),
    waiting > 0 && t('waiting', { count: waiting }),
  );
}
