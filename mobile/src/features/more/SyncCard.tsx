import { Button, Card, Facts, Pill, Text } from '../../components';
import { useMinute } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { currentSession } from '../../store/session';
import { useSyncStatus } from '../../store/sync';
import { describeError, formatAgo } from '../../utils/format';
import { useFileIndex } from '../files/useKept';
import { syncAndTell } from './actions';

const LOOKS = {
  syncing: { tone: 'accent', icon: 'sync' },
  synced: { tone: 'green', icon: 'cloud-done' },
  offline: { tone: 'info', icon: 'cloud-offline' },
  failing: { tone: 'amber', icon: 'warning' },
  deactivated: { tone: 'red', icon: 'lock-closed' },
} as const;

/** How this device stands with the server. */
export function SyncCard() {
  const { t } = useTranslation(['more', 'common']);
  const { outcome, syncedAt, complete, waiting } = useSyncStatus();
  const files = useFileIndex(['unsent'], (index) => index.unsent())?.length ?? 0;
  const now = useMinute();
  const behind = outcome?.state === 'synced' && (waiting + files > 0 || !complete);
  const state = !outcome || behind ? 'syncing' : outcome.state;
  return (
    <Card>
      <Facts
        items={[
          {
            label: t('sync.status'),
            value: <Pill {...LOOKS[state]} label={t(`sync.states.${state}`)} />,
          },
          { label: t('sync.last'), value: syncedAt ? formatAgo(syncedAt, now) : t('sync.never') },
          { label: t('sync.waiting'), value: waiting || t('common:none') },
          { label: t('sync.files'), value: files || t('common:none') },
          { label: t('sync.server'), value: currentSession().serverUrl, full: true },
        ]}
      />
      {outcome?.state === 'failing' && <Text tone="amber">{describeError(outcome.message)}</Text>}
      <Button icon="sync" label={t('sync.now')} onPress={syncAndTell} />
    </Card>
  );
}
