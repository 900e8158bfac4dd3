import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../theme';

const BAR_HEIGHT = 60;

/** How the tabs look: a bar along the bottom, or rows in the sidebar of a wide screen. */
export function useTabBarOptions(wide: boolean): BottomTabNavigationOptions {
  const { colors, fonts, radius, space } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const shared = {
    tabBarActiveTintColor: colors.accentInk,
    tabBarInactiveTintColor: colors.inkMuted,
  };

  if (wide) {
    return {
      ...shared,
      tabBarPosition: 'left',
      tabBarActiveBackgroundColor: colors.accentTint,
      tabBarItemStyle: { borderRadius: radius.md, marginVertical: space.xs / 2 },
      tabBarLabelPosition: 'beside-icon',
      tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 15, marginStart: space.md },
      tabBarStyle: { minWidth: 0, borderRightWidth: 0 },
    };
  }
  return {
    ...shared,
    tabBarHideOnKeyboard: true,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
    tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: space.xs },
  };
}
