import { AREAS, type Area } from '@sternlight/domain';
import { View } from 'react-native';
import { Icon, LevelPill, Row, Stack, Text, type Column } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { useTheme } from '../../theme';
import { inOneLine } from '../../utils/inOneLine';
import { areaViews } from './areas';
import { tallyOf, type Standing } from './useFleet';
import { VesselPills } from './VesselPills';
import { describeTally, describeVessel } from './words';

function VesselCell({ standing }: { standing: Standing }) {
  const { space } = useTheme();
  const { vessel, contact } = standing;
  return (
    <Stack gap="xs" style={{ paddingVertical: space.sm }}>
      <Text variant="strong" numberOfLines={2}>
        {vessel.name}
      </Text>
      <Text variant="caption" tone="muted">
        {describeVessel(vessel)}
        {contact && !contact.warning && `\n${contact.label}`}
      </Text>
      <Row gap="xs" wrap>
        <VesselPills standing={standing} />
      </Row>
    </Stack>
  );
}

function AreaCell({ standing, area }: { standing: Standing; area: Area }) {
  const { t } = useTranslation('fleet');
  const { space } = useTheme();
  const counts = tallyOf(standing, area);
  if (!counts)
    return (
      <Text tone="muted" style={{ paddingLeft: space.lg }}>
        –
      </Text>
    );
  const spoken = inOneLine(areaViews[area].label(), describeTally(counts) || t('nothingDue'));
  return (
    <Stack gap="xs" accessible role="img" aria-label={spoken}>
      {counts.red > 0 && <LevelPill level="red" label={String(counts.red)} />}
      {counts.amber > 0 && <LevelPill level="amber" label={String(counts.amber)} />}
      {counts.level === 'green' && (
        <View style={{ paddingLeft: space.md }}>
          <Icon name="checkmark" tone="green" />
        </View>
      )}
    </Stack>
  );
}

const worstFirst = (area: Area) => (a: Standing, b: Standing) => {
  const [first, second] = [tallyOf(a, area), tallyOf(b, area)];
  return (second?.red ?? 0) - (first?.red ?? 0) || (second?.amber ?? 0) - (first?.amber ?? 0);
};

/** Widths are in characters, so that every heading fits at 1024 px. */
const SORT_ARROW = 2.8;

function areaColumn(area: Area): Column<Standing> {
  const title = i18n.t(`fleet:columns.${area}`);
  return {
    title,
    flex: title.length + SORT_ARROW,
    cell: (standing) => <AreaCell standing={standing} area={area} />,
    compare: worstFirst(area),
  };
}

/** The fleet by area, for a wide screen. */
export const overviewColumns = (): Column<Standing>[] => [
  {
    title: i18n.t('fleet:columns.vessel'),
    flex: 18,
    cell: (standing) => <VesselCell standing={standing} />,
    sortBy: ({ vessel }) => vessel.name,
  },
  ...AREAS.map(areaColumn),
];
