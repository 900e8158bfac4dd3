import { Blank, ProgressBar, Stack } from '../../../components';
import type { FileFacts, KeptFile } from '../../../database/repositories/files';
import { useTranslation } from '../../../i18n';
import { useSyncStatus } from '../../../store/sync';
import { formatSize } from '../describe';

interface Props {
  file: FileFacts;
  kept: KeptFile | null;
  onRetry: () => unknown;
}

/** Stands in for a file that is not on this device yet, and says what it waits for. */
export function Awaited({ file, kept, onRetry }: Props) {
  const { t } = useTranslation(['files', 'common']);
  const offline = useSyncStatus(({ link }) => link.state === 'offline');
  if (!file.fileKey) {
    return (
      <Blank icon="time-outline" title={t('state.pending')} message={t('viewer.notUploaded')} />
    );
  }
  if (kept?.problem) {
    return (
      <Blank
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('viewer.notHere')}
        message={offline ? t('viewer.notHereHint') : kept.problem}
        action={{ label: t('common:retry'), variant: 'secondary', onPress: onRetry }}
      />
    );
  }
  const done = kept?.movedBytes ?? 0;
  return (
    <>
      <Blank
        icon="cloud-download-outline"
        title={t('viewer.downloading')}
        message={t('progress', { done: formatSize(done), total: formatSize(file.sizeBytes) })}
      />
      <Stack style={{ width: 240, alignSelf: 'center' }}>
        <ProgressBar label={t('viewer.downloading')} value={done / file.sizeBytes} />
      </Stack>
    </>
  );
}
