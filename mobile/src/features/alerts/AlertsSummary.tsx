import { tally, waitsFor, type AreaFinding } from '@sternlight/domain';
import { Notice, Pill, Row, Stack, SyncBanner, TallyPills } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { useFleet } from '../fleet/useFleet';

/** The counts over the list, and how far the list can be trusted. */
export function AlertsSummary({ alerts = [] }: { alerts?: readonly AreaFinding[] }) {
  const { t } = useTranslation('alerts');
  const { me } = useViewer();
  const counts = tally(alerts);
  const waiting = alerts.filter((alert) => waitsFor(me.id, alert)).length;
  const silent = (useFleet() ?? []).flatMap(({ vessel, contact }) =>
    contact?.warning ? vessel.name : [],
  );
  return (
    <Stack gap="sm">
      {alerts.length > 0 && (
        <Row gap="xs" wrap>
          {counts.level !== 'green' && <TallyPills tally={counts} />}
          {waiting > 0 && (
            <Pill tone="accent" icon="create" label={t('waitingCount', { count: waiting })} />
          )}
        </Row>
      )}
      {me.active && <SyncBanner />}
      {silent.length > 0 && (
        <Notice
          tone="amber"
          title={t('silent', { count: silent.length, names: silent.join(', ') })}
          message={t('silentHint')}
        />
      )}
    </Stack>
  );
}
