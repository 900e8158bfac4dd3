import { useIsFocused } from '@react-navigation/native';
import { removing } from '@sternlight/domain';
import { Blank, Notice, Screen, Stack } from '../../components';
import type { KeptFile } from '../../database/repositories/files';
import { useRevisions } from '../../features/documents/useRevisions';
import { confirmLoss } from '../../features/files/confirmLoss';
import { describeFile } from '../../features/files/describe';
import { shareAction } from '../../features/files/shareAction';
import { UploadFailure } from '../../features/files/UploadFailure';
import { isLacking, isWhole, useDownload, useKept } from '../../features/files/useKept';
import { useHasFailed } from '../../features/files/useStanding';
import { Awaited } from '../../features/files/viewing/Awaited';
import { FileContent } from '../../features/files/viewing/FileContent';
import { save, useRecord } from '../../hooks/useRecords';
import { useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import type { ScreenProps } from '../../types/routes';

/** The full view of a document, an attachment, or a file that a form has not saved yet. */
export function FileScreen({ route, navigation }: ScreenProps<'File'>) {
  const { fileId } = route.params;
  const { t } = useTranslation(['files', 'documents', 'common']);
  const { space } = useTheme();
  const attachment = useRecord('attachments', fileId);
  const history = useRevisions(fileId);
  const kept = useKept(fileId);
  const failed = useHasFailed(kept);
  const document = history?.document;
  const whole = kept && isWhole(kept) ? kept : undefined;
  const unsent = whole?.fileKey === null ? whole : undefined;
  const file = document ?? attachment ?? unsent;
  const loading = [attachment, history, kept].includes(undefined);
  const lacking = useIsFocused() && !loading && isLacking(kept);
  const download = useDownload(document ? 'documents' : 'attachments', lacking ? file : undefined);

  async function withdraw(refused: KeptFile) {
    if (!(await confirmLoss(refused))) return;
    await save(removing('attachments', fileId));
    navigation.goBack();
  }

  const missing = {
    title: t('common:failure.notFound'),
    message: t('common:failure.notFoundHint'),
  };
  const content = () => {
    if (!file) return <Blank icon="compass-outline" {...missing} />;
    if (whole) return <FileContent key={whole.id} file={whole} />;
    return <Awaited file={file} kept={kept ?? null} onRetry={download} />;
  };
  return (
    <Screen
      scroll={false}
      title={document?.title ?? (file?.fileName || t('file'))}
      subtitle={file && describeFile(file)}
      actions={[
        file && whole && shareAction(whole),
        attachment &&
          unsent?.state === 'refused' && {
            label: t('common:delete'),
            icon: 'trash-outline',
            variant: 'danger',
            onPress: () => withdraw(unsent),
          },
        document && {
          label: t('documents:details'),
          icon: 'information-circle-outline',
          onPress: () => navigation.navigate('Document', { documentId: fileId }, { pop: true }),
        },
      ]}
    >
      {(failed || history?.replaced) && (
        <Stack style={{ padding: space.md }}>
          {failed && kept && <UploadFailure file={kept} />}
          {history?.replaced && <Notice tone="amber" title={t('documents:replaced')} />}
        </Stack>
      )}
      {!loading && content()}
    </Screen>
  );
}
