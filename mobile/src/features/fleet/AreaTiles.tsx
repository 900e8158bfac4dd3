import { useNavigation } from '@react-navigation/native';
import type { Area } from '@sternlight/domain';
import type { ComponentProps } from 'react';
import { Grid, Pill, TallyPills, Tile } from '../../components';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { areaViews } from './areas';
import { tallyOf, type Standing } from './useFleet';

const WITH_FINDINGS = Object.keys(areaViews).filter((area) => area !== 'logbook') as Area[];

interface TileProps extends Pick<ComponentProps<typeof Tile>, 'caption' | 'tone' | 'pill'> {
  area: keyof typeof areaViews;
  vesselId: string;
}

function AreaTile({ area, vesselId, ...tile }: TileProps) {
  const navigation = useNavigation();
  const view = areaViews[area];
  return (
    <Tile
      {...tile}
      icon={view.icon}
      title={view.label()}
      onPress={() => view.open(navigation, vesselId)}
    />
  );
}

function LogbookTile({ vessel, underWay }: Standing) {
  const { t } = useTranslation('fleet');
  const says = underWay
    ? { pill: <Pill tone="accent" icon="navigate" label={t('dashboard.tripOpen')} /> }
    : { caption: t('dashboard.logbook') };
  return <AreaTile area="logbook" vesselId={vessel.id} {...says} />;
}

/** A tile for each of a vessel's areas, with what is due in it. */
export function AreaTiles({ standing }: { standing: Standing }) {
  const { t } = useTranslation('fleet');
  const vesselId = standing.vessel.id;
  const oversees = useViewer().can('read', 'restDays', { vesselId });
  return (
    <Grid>
      <LogbookTile {...standing} />
      {WITH_FINDINGS.map((area) => {
        const counts = tallyOf(standing, area);
        const findings = standing.findings?.filter((finding) => finding.area === area);
        // "All clear" must not pass for the whole crew's.
        const ownOnly = !oversees && (area === 'rest' || area === 'certificates');
        return (
          <AreaTile
            key={area}
            area={area}
            vesselId={vesselId}
            caption={ownOnly ? t('dashboard.ownOnly') : undefined}
            tone={counts?.level === 'green' ? undefined : counts?.level}
            pill={counts && <TallyPills tally={counts} of={findings} />}
          />
        );
      })}
    </Grid>
  );
}
