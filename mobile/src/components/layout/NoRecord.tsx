import { useTranslation } from '../../i18n';
import { Blank } from '../Blank';
import { RecordsSkeleton } from '../RecordsSkeleton';
import { useDownloading } from './useDownloading';

/** Stands in for a record that is still being read, or is not on this device. */
export function NoRecord({ loading }: { loading: boolean }) {
  const { t } = useTranslation();
  const downloading = useDownloading();
  if (loading || downloading) return <RecordsSkeleton rows={3} />;
  return (
    <Blank
      icon="compass-outline"
      title={t('failure.notFound')}
      message={t('failure.notFoundHint')}
    />
  );
}
