import { useTranslation } from '../../i18n';
import { Blank } from '../Blank';
import { Skeleton } from '../Skeleton';

/** Stands in for a record that is still being read, or is not on this device. */
export function NoRecord({ loading }: { loading: boolean }) {
  const { t } = useTranslation();
  if (loading) return <Skeleton rows={3} />;
  return (
    <Blank
      icon="compass-outline"
      title={t('failure.notFound')}
      message={t('failure.notFoundHint')}
    />
  );
}
