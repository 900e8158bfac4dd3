import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { ScreenBoundary } from '../components';
import type { Route } from './defineRoutes';
import { Scene, SCENE_OPTIONS } from './Scene';

const Stack = createNativeStackNavigator();

interface Props {
  home: string;
  routes: Route[];
}

export const ScreenStack = memo(function ScreenStack({ home, routes }: Props) {
  return (
    <Stack.Navigator
      initialRouteName={home}
      screenOptions={{ headerShown: false, ...SCENE_OPTIONS }}
      screenLayout={({ children }) => (
        <Scene>
          <ScreenBoundary>{children}</ScreenBoundary>
        </Scene>
      )}
    >
      {routes.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
});
