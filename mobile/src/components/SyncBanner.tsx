import { syncNow } from '../hooks/syncNow';
import { useSyncLine } from '../hooks/useSyncLine';
import { useTranslation } from '../i18n';
import { useSyncStatus } from '../store/sync';
import { describeError } from '../utils/format';
import { Icon } from './Icon';
import { Row, Stack } from './layout/Stack';
import { Notice } from './Notice';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** When this device last synced and what waits on it. It is one quiet line while all is well. */
export function SyncBanner() {
  const { t } = useTranslation();
  const { link, outcome, complete, waiting } = useSyncStatus();
  const facts = useSyncLine();

  switch (outcome?.state) {
    case 'offline':
      return (
        <Notice
          tone="info"
          icon="cloud-offline"
          title={t('sync.offline')}
          message={`${facts}\n${t(complete ? 'sync.offlineHint' : 'sync.incompleteHint')}`}
        />
      );
    case 'failing':
      return (
        <Notice
          tone="amber"
          title={t('sync.failing')}
          message={`${facts}\n${describeError(outcome.message)}`}
          action={{ label: t('retry'), onPress: syncNow }}
        />
      );
  }
  const progress = link.state === 'syncing' ? link.progress : undefined;
  const downloading = !complete || progress !== undefined;
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <Icon
          name={downloading || waiting > 0 ? 'sync' : 'cloud-done-outline'}
          size={16}
          tone="muted"
        />
        <Stack grow>
          <Text variant="caption" tone="muted">
            {downloading ? t('sync.downloading') : facts}
          </Text>
        </Stack>
      </Row>
      {downloading && <ProgressBar value={progress ?? 0} label={t('sync.downloading')} />}
    </Stack>
  );
}
