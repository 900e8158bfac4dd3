import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { LogoTile, Wordmark } from '../components/brand';
import { makeStyles } from '../theme';
import { UserCard } from './UserCard';
import { VesselLinks } from './VesselLinks';

const WIDTH = 256;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const Brand = memo(function Brand() {
  return (
    <View style={useStyles().brand}>
      <LogoTile size={40} />
      <Wordmark size={22} />
    </View>
  );
});

/** The tabs on a wide screen, between the logo and the signed-in member. */
export function Sidebar({ insets, ...tabBar }: BottomTabBarProps) {
  const styles = useStyles();
  const { navigation } = tabBar;
  const openMore = useCallback(
    () => navigation.navigate('MoreTab', { screen: 'More', pop: true }),
    [navigation],
  );
  const safeArea = {
    width: WIDTH + insets.left,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View role="navigation" style={[styles.sidebar, safeArea]}>
      <Brand />
      <ScrollView>
        <BottomTabBar {...tabBar} insets={NO_INSETS} />
        <VesselLinks state={tabBar.state} />
      </ScrollView>
      <UserCard onPress={openMore} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  sidebar: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.line },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xl },
}));
