import { Blank, Screen, Skeleton } from '../../components';
import { useTranslation } from '../../i18n';

/** Stands for a vessel's screen while the vessel is read, or when it is not on this device. */
export function NoVessel({ loading }: { loading: boolean }) {
  const { t } = useTranslation(['common', 'fleet']);
  return (
    <Screen title={t('fleet:columns.vessel')}>
      {loading ? (
        <Skeleton />
      ) : (
        <Blank
          icon="compass-outline"
          title={t('failure.notFound')}
          message={t('failure.notFoundHint')}
        />
      )}
    </Screen>
  );
}
