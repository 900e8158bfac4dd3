import type { LibraryDocument } from '@sternlight/domain';
import { memo } from 'react';
import { Button, Card, MenuGroup, MenuRow, ProgressBar, Row, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { discard, wantFiles } from '../../services/files/kept';
import { currentSession } from '../../store/session';
import { useSyncStatus } from '../../store/sync';
import { formatSize } from '../files/describe';
import { useFileIndex } from '../files/useKept';

interface Props {
  label: string;
  documents: readonly LibraryDocument[];
}

/** Takes documents aboard before a passage, and shows how far that has come. */
export const DownloadAll = memo(function DownloadAll({ label, documents }: Props) {
  const { t } = useTranslation(['documents', 'files']);
  const offline = useSyncStatus(({ link }) => link.state === 'offline');
  const uploaded = documents.filter(({ fileKey }) => fileKey);
  const ids = uploaded.map(({ id }) => id);
  const here = useFileIndex(['totals', ids], (files) => files.totals(ids));
  if (ids.length === 0) return null;
  // It takes its place at once, or the list under it would jump.
  if (!here) {
    return (
      <MenuGroup>
        <MenuRow label=" " caption=" " />
      </MenuGroup>
    );
  }

  const totalBytes = uploaded.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const counts = { done: here.count - here.wanted, total: ids.length };
  const awaited = documents.length - ids.length;

  if (here.count < ids.length) {
    const lacking = {
      count: counts.total - counts.done,
      size: formatSize(totalBytes - here.keptBytes),
    };
    return (
      <MenuGroup>
        <MenuRow
          icon="cloud-download-outline"
          label={label}
          caption={t('offline.lacking', lacking)}
          chevron={false}
          onPress={() => wantFiles(currentSession(), 'documents', uploaded)}
        />
      </MenuGroup>
    );
  }
  if (here.wanted === 0) {
    return (
      <MenuGroup>
        {awaited > 0 ? (
          <MenuRow
            icon="time-outline"
            tone="neutral"
            label={t('offline.awaited', { count: awaited })}
            caption={t('offline.awaitedHint')}
          />
        ) : (
          <MenuRow
            icon="checkmark-circle-outline"
            label={t('offline.ready')}
            caption={t('offline.readyHint')}
          />
        )}
      </MenuGroup>
    );
  }
  return (
    <Card>
      <Row>
        <Stack grow gap="xs">
          <Text variant="label">
            {t(here.problem ? 'offline.paused' : 'offline.downloading', counts)}
          </Text>
          <Text variant="caption" tone="muted">
            {here.problem && offline
              ? t('offline.resumes')
              : (here.problem ??
                t('files:progress', {
                  done: formatSize(here.keptBytes),
                  total: formatSize(totalBytes),
                }))}
          </Text>
        </Stack>
        <Button
          variant="quiet"
          label={t('offline.stop')}
          onPress={() => discard(currentSession(), 'wanted', ids)}
        />
      </Row>
      <ProgressBar label={label} value={here.keptBytes / totalBytes} />
    </Card>
  );
});
