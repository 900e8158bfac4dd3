import { useNavigation } from '@react-navigation/native';
import { Grid, Pill, TallyPills, Tile } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { areaViews } from './areas';
import { tallyOf, type Standing } from './useFleet';

const TILES = Object.keys(areaViews) as (keyof typeof areaViews)[];

/** A tile for each of a vessel's areas, with what is due in it. */
export function AreaTiles({ standing }: { standing: Standing }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  const oversees = useViewer().can('read', 'restDays', { vesselId: standing.vessel.id });
  const where = { vesselId: standing.vessel.id, status: 'open' } as const;
  const underWay = !!useRecords('trips', { where, limit: 1 })?.length;
  const logbook = underWay
    ? { pill: <Pill tone="accent" icon="navigate" label={t('dashboard.tripOpen')} /> }
    : { caption: t('dashboard.logbook') };
  return (
    <Grid>
      {TILES.map((area) => {
        const view = areaViews[area];
        const counts = area === 'logbook' ? undefined : tallyOf(standing, area);
        const findings = standing.findings?.filter((finding) => finding.area === area);
        // "All clear" must not pass for the whole crew's.
        const ownOnly = !oversees && (area === 'rest' || area === 'certificates');
        return (
          <Tile
            key={area}
            icon={view.icon}
            title={view.label()}
            caption={ownOnly ? t('dashboard.ownOnly') : undefined}
            tone={counts?.level === 'green' ? undefined : counts?.level}
            pill={counts && <TallyPills tally={counts} of={findings} />}
            {...(area === 'logbook' && logbook)}
            onPress={() => view.open(navigation, standing.vessel.id)}
          />
        );
      })}
    </Grid>
  );
}
