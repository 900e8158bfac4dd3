import { Notice } from '../../components';
import type { KeptFile } from '../../database/repositories/files';
import { useTranslation } from '../../i18n';
import { filesOf } from '../../services/files/kept';
import { currentSession } from '../../store/session';
import { describeError } from '../../utils/format';

/** Why a file has not been uploaded, with the way to try at once. */
export function UploadFailure({ file }: { file: KeptFile }) {
  const { t } = useTranslation(['files', 'common']);
  const reason = describeError(file.problem);
  return (
    <Notice
      tone="red"
      title={t('state.failed')}
      message={file.state === 'refused' ? reason : t('state.willRetry', { reason })}
      action={{
        label: t('common:retry'),
        onPress: () => filesOf(currentSession()).retryUpload(file.id),
      }}
    />
  );
}
