import { Pill, TallyPills } from '../../components';
import { useTranslation } from '../../i18n';
import { tallyOf, type Standing } from './useFleet';

/** A vessel's counts, or why it has none to show. */
export function VesselPills({ standing }: { standing: Standing }) {
  const { t } = useTranslation('fleet');
  const { vessel, findings, contact } = standing;
  const counts = tallyOf(standing);
  if (vessel.archived) return <Pill icon="archive" label={t('archived')} />;
  return (
    <>
      {counts && <TallyPills tally={counts} />}
      {!findings && <Pill icon="hourglass-outline" label={t('checking')} />}
      {!!contact?.warning && <Pill tone="amber" icon="cloud-offline" label={contact.label} />}
    </>
  );
}
