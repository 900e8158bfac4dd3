import { useNavigation } from '@react-navigation/native';
import { Grid, TallyPills, Tile } from '../../components';
import { useTranslation } from '../../i18n';
import { areaViews } from './areas';
import { tallyOf, type Standing } from './useFleet';

const TILES = Object.keys(areaViews) as (keyof typeof areaViews)[];

/** A tile for each of a vessel's areas, with what is due in it. */
export function AreaTiles({ standing }: { standing: Standing }) {
  const { t } = useTranslation('fleet');
  const navigation = useNavigation();
  return (
    <Grid>
      {TILES.map((area) => {
        const view = areaViews[area];
        const counts = area === 'logbook' ? undefined : tallyOf(standing, area);
        return (
          <Tile
            key={area}
            icon={view.icon}
            title={view.label()}
            caption={area === 'logbook' ? t('dashboard.logbook') : undefined}
            tone={counts?.level === 'green' ? undefined : counts?.level}
            pill={counts && <TallyPills tally={counts} />}
            onPress={() => view.open(navigation, standing.vessel.id)}
          />
        );
      })}
    </Grid>
  );
}
