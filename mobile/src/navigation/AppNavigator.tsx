import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useNavigationTheme } from '../theme';
import type { RootParams } from '../types/routes';
import { navigationRef } from '../utils/navigationRef';
import { linkingFor } from './linking';
import { MainTabs } from './MainTabs';
import { signedOutRoutes } from './routes';
import { ScreenStack } from './ScreenStack';

const Root = createNativeStackNavigator<RootParams>();

const SignedOutStack = () => <ScreenStack home="Welcome" routes={signedOutRoutes} />;

interface Props {
  signedIn: boolean;
  /** Start at home, whatever address or link the app was opened with. */
  atHome: boolean;
  onReady: () => void;
}

export function AppNavigator({ signedIn, atHome, onReady }: Props) {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linkingFor(signedIn)}
      initialState={
        atHome ? { routes: [{ name: signedIn ? 'SignedIn' : 'SignedOut' }] } : undefined
      }
      onReady={onReady}
      // Each screen names the page itself, with `usePageTitle`.
      documentTitle={{ enabled: false }}
    >
      <Root.Navigator
        screenOptions={{ headerShown: false, animation: 'fade' }}
        // A link that was opened while signed out is followed after signing in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      >
        {signedIn ? (
          <Root.Screen name="SignedIn" component={MainTabs} />
        ) : (
          <Root.Screen name="SignedOut" component={SignedOutStack} />
        )}
      </Root.Navigator>
    </NavigationContainer>
  );
}
