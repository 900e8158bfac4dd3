import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { areaViews } from '../features/fleet/areas';
import { useVesselName } from '../features/fleet/useVesselName';
import { makeStyles } from '../theme';

const SCREENS = [
  ['Logbook', areaViews.logbook],
  ['Maintenance', areaViews.maintenance],
  ['Safety', areaViews.safety],
  ['Certificates', areaViews.certificates],
  ['Drills', areaViews.drills],
  ['RiskAssessments', areaViews.risk],
  ['RestCrew', areaViews.rest],
  ['VesselDocuments', areaViews.documents],
] as const;

const vesselIdOf = ({ params }: { params?: { vesselId?: string } }) => params?.vesselId ?? [];

/** The areas of the vessel that is open in Fleet, each one click from any other. */
export function VesselLinks({
  state,
  navigation,
}: Pick<BottomTabBarProps, 'state' | 'navigation'>) {
  const styles = useStyles();
  const tab = state.routes[state.index];
  const stack = tab?.name === 'FleetTab' ? [...(tab.state?.routes ?? [])].reverse() : [];
  const [vesselId] = stack.flatMap(vesselIdOf);
  const open = stack.find(({ name }) => SCREENS.some(([screen]) => screen === name));
  const vesselName = useVesselName(vesselId);
  if (!vesselName) return null;

  return (
    <View style={styles.links}>
      <Text variant="overline" tone="muted" numberOfLines={1} style={styles.vessel}>
        {vesselName}
      </Text>
      {SCREENS.map(([screen, { icon, label }]) => {
        const current = screen === open?.name;
        const ink = current ? 'accent' : 'muted';
        return (
          <Touchable
            key={screen}
            onPress={() =>
              navigation.navigate('FleetTab', { screen, params: { vesselId }, pop: true })
            }
            style={[styles.link, current && styles.current]}
          >
            <Icon name={icon} tone={ink} />
            <Text variant="label" tone={ink}>
              {label()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  links: { padding: space.md, borderTopWidth: 1, borderColor: colors.line },
  vessel: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.surfaceMuted },
}));
