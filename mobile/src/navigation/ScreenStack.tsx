import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { ScreenBoundary } from '../components';
import type { Route } from './defineRoutes';

const Stack = createNativeStackNavigator();

interface Props {
  home: string;
  routes: Route[];
}

export const ScreenStack = memo(function ScreenStack({ home, routes }: Props) {
  return (
    <Stack.Navigator
      initialRouteName={home}
      // From iOS 26 a swipe anywhere goes back, which would take a drag across the rest grid.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
});
