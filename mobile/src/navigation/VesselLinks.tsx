import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { areaViews } from '../features/fleet/areas';
import { useVesselName } from '../features/fleet/useVesselName';
import { makeStyles } from '../theme';
import { navigationRef } from '../utils/navigationRef';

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

interface LinkProps {
  area: (typeof SCREENS)[number];
  vesselId: string;
  current: boolean;
}

const AreaLink = memo(function AreaLink({ area: [screen, view], vesselId, current }: LinkProps) {
  const styles = useStyles();
  const ink = current ? 'accent' : 'muted';
  // Straight to the stack in front. By way of the tabs, every screen in it would be drawn again.
  const open = () =>
    navigationRef.dispatch(CommonActions.navigate(screen, { vesselId }, { pop: true }));
  return (
    <Touchable onPress={open} style={[styles.link, current && styles.current]}>
      <Icon name={view.icon} tone={ink} />
      <Text variant="label" tone={ink}>
        {view.label()}
      </Text>
    </Touchable>
  );
});

/** The areas of the vessel that is open in Fleet, each one click from any other. */
export function VesselLinks({ state }: Pick<BottomTabBarProps, 'state'>) {
  const styles = useStyles();
  const tab = state.routes[state.index];
  const stack = tab?.name === 'FleetTab' ? [...(tab.state?.routes ?? [])].reverse() : [];
  const [vesselId] = stack.flatMap(vesselIdOf);
  const open = stack.find(({ name }) => SCREENS.some(([screen]) => screen === name));
  const vesselName = useVesselName(vesselId);
  if (!vesselId || !vesselName) return null;

  return (
    <View style={styles.links}>
      <Text variant="overline" tone="muted" numberOfLines={1} style={styles.vessel}>
        {vesselName}
      </Text>
      {SCREENS.map((area) => (
        <AreaLink key={area[0]} area={area} vesselId={vesselId} current={area[0] === open?.name} />
      ))}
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
