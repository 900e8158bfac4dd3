import { crewOf, musterCountsFrom, musterStandings } from '@sternlight/domain';
import { Notice } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useHeldDrills } from './queries';

/** Shown when more than 25% of the crew lack the past month's fire or abandon-ship drill. */
export function MusterWarning({ vesselId }: { vesselId: string }) {
  const { t } = useTranslation('drills');
  const today = useToday();
  const crew = crewOf(vesselId, useViewer().members);
  const held = useHeldDrills(vesselId, musterCountsFrom(today));
  if (!held) return null;

  const shortfalls = musterStandings(held, crew, today)
    .filter(({ dueOnSailing }) => dueOnSailing)
    .map(({ muster, missed }) =>
      t(missed.length === crew.length ? 'muster.missedByAll' : 'muster.missedBy', {
        drill: t(`muster.${muster}`),
        count: missed.length,
        total: crew.length,
        names: missed.map(({ displayName }) => displayName).join(', '),
      }),
    );
  if (shortfalls.length === 0) return null;
  const message = [t('muster.rule'), ...shortfalls].join('\n');
  return <Notice tone="amber" title={t('muster.title')} message={message} />;
}
