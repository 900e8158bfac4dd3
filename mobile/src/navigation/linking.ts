import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { DEFAULT_SERVER_URL } from '../config/server';
import type { RootParams } from '../types/routes';
import type { Route } from './defineRoutes';
import { signedInRoutes, signedOutRoutes } from './routes';
import { tabs } from './tabs';

/** `initialRouteName` puts the home screen beneath whatever a link or a reload opens. */
const stackPaths = (home: string, routes: Route[]) => ({
  initialRouteName: home,
  screens: Object.fromEntries(routes.map(({ name, path }) => [name, name === home ? '' : path])),
});

const SignedOut = stackPaths('Welcome', signedOutRoutes);
const SignedIn = {
  screens: Object.fromEntries(
    tabs.map(({ name, home, path }) => [name, { path, ...stackPaths(home, signedInRoutes) }]),
  ),
};
const signedInOnly = { screens: { SignedIn } };
const signedOutOnly = { screens: { SignedOut } };

/** A link that names no tab, such as `/tasks/1`, opens in Fleet. */
const signedInState = (path: string) =>
  getStateFromPath<RootParams>(path, signedInOnly) ??
  getStateFromPath<RootParams>(path.replace(/^\/?/, '/fleet/'), signedInOnly);

const signedOutState = (path: string) =>
  getStateFromPath<RootParams>(path, signedOutOnly) ?? signedInState(path);

export const linkingFor = (signedIn: boolean): LinkingOptions<ReactNavigation.RootParamList> => ({
  prefixes: ['sternlight://', DEFAULT_SERVER_URL].filter(Boolean),
  config: { screens: { SignedIn, SignedOut } },
  getStateFromPath: signedIn ? signedInState : signedOutState,
});
