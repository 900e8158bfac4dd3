import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Icon } from '../components';
import { useAlertsBadge } from '../features/alerts/useAlerts';
import { useReminderTaps } from '../features/alerts/useReminderTaps';
import { useHeldCount } from '../features/more/useHeldCount';
import { useTimeZoneWatch } from '../features/more/useTimeZoneWatch';
import { useLayout } from '../hooks/useLayout';
import { useTranslation } from '../i18n';
import type { TabParams } from '../types/routes';
import { signedInRoutes } from './routes';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';
import { tabs } from './tabs';
import { usePreloading } from './usePreloading';
import { useTabBarOptions } from './useTabBarOptions';

const Tabs = createBottomTabNavigator<TabParams>();

/** The signed-in app. Every tab can show every screen, so Back returns to where one came from. */
export function MainTabs() {
  const { t } = useTranslation('navigation');
  const { wide } = useLayout();
  const tabBarOptions = useTabBarOptions(wide);
  const held = useHeldCount();
  const alertsBadge = useAlertsBadge();
  useReminderTaps();
  useTimeZoneWatch();
  usePreloading();

  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => (wide ? <Sidebar {...props} /> : <BottomTabBar {...props} />)}
      screenOptions={{ headerShown: false, ...tabBarOptions }}
    >
      {tabs.map(({ name, home, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${home}`),
            ...(home === 'Alerts' && alertsBadge),
            ...(home === 'More' && held > 0 && { tabBarBadge: held }),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={icon(focused)} color={color} size={22} />
            ),
          }}
        >
          {() => <ScreenStack home={home} routes={signedInRoutes} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
