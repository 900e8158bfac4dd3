import { useTranslation } from '../../i18n';
import { Blank } from '../Blank';
import { Skeleton } from '../Skeleton';
import { useDownloading } from './useDownloading';

/** Stands in for a record that is still being read, or is not on this device. */
export function NoRecord({ loading }: { loading: boolean }) {
  const { t } = useTranslation();
  const downloading = useDownloading();
  if (loading || downloading) return <Skeleton rows={3} />;
  return (
    <Blank
      icon="compass-outline"
      title={t('failure.notFound')}
      message={t('failure.notFoundHint')}
    />
  );
}
