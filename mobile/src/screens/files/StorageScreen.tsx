import { Button, confirm, Grid, ListScreen, notify, Tile } from '../../components';
import { formatSize } from '../../features/files/describe';
import { UnsentCard } from '../../features/files/UnsentCard';
import { useFileIndex } from '../../features/files/useKept';
import { useTranslation } from '../../i18n';
import { eraseDropped, filesOf } from '../../services/files/kept';
import { currentSession } from '../../store/session';

export function StorageScreen() {
  const { t } = useTranslation('files', { keyPrefix: 'storage' });
  const copies = useFileIndex(['copies'], (files) => files.totals());
  const unsent = useFileIndex(['unsent'], (files) => files.unsent());
  const size = formatSize(copies?.keptBytes ?? 0);

  async function free() {
    const question = { title: t('freeTitle', { size }), message: t('freeMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('freeConfirm') }))) return;
    await filesOf(currentSession()).dropCopies();
    await eraseDropped(currentSession());
    notify.success(t('freed', { size }));
  }

  const header = copies && unsent && (
    <>
      <Grid columns={2}>
        <Tile
          icon="arrow-down-circle-outline"
          value={size}
          title={t('copies')}
          caption={t('count', { count: copies.count })}
        />
        <Tile
          icon="cloud-upload-outline"
          tone="info"
          value={formatSize(unsent.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0))}
          title={t('unsent')}
          caption={t('count', { count: unsent.length })}
        />
      </Grid>
      {copies.count > 0 && (
        <Button
          variant="secondary"
          icon="trash-bin-outline"
          label={t('free', { size })}
          onPress={free}
        />
      )}
    </>
  );
  return (
    <ListScreen
      narrow
      title={t('title')}
      header={header}
      items={unsent}
      keyOf={({ id }) => id}
      groupOf={() => t('unsent')}
      card={(file) => <UnsentCard file={file} />}
      empty={{ icon: 'cloud-done-outline', title: t('allSent'), message: t('allSentHint') }}
    />
  );
}
