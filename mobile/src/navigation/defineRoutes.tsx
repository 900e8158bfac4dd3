import type { ComponentType } from 'react';
import { onDemand } from '../hooks/onDemand';
import type { ScreenName, ScreenParams, ScreenProps } from '../types/routes';
import { Loading } from './Loading';

/** An area's `screens/<area>/index.ts`, which exports the route `Task` as `TaskScreen`. */
type ScreensOf<Name extends ScreenName> = {
  [N in Name as `${N}Screen`]: ComponentType<ScreenProps<N>>;
};

/** Only text comes back from a URL unchanged, so a route with any other param does not compile. */
type PathsOf<Name extends ScreenName> = {
  [N in Name]: ScreenParams[N] extends Record<string, string | undefined> | undefined
    ? string
    : { error: 'Route params must be strings' };
};

type Screens = Partial<Record<string, ComponentType<object>>>;

export interface Route {
  name: string;
  /** Relative to the tab that the screen is opened in, such as `tasks/:taskId`. */
  path: string;
  component: ComponentType<object>;
  preload: () => Promise<unknown>;
}

/** Declares an area's screens by name and path. Their code is fetched together. */
export function defineRoutes<Name extends ScreenName>(
  importScreens: () => Promise<ScreensOf<Name>>,
  paths: PathsOf<Name>,
): Route[] {
  const useScreens = onDemand(importScreens as () => Promise<Screens>);

  return Object.entries(paths).map(([name, path]) => {
    function AreaScreen(props: object) {
      const Screen = useScreens()?.[`${name}Screen`] ?? Loading;
      return <Screen {...props} />;
    }
    return { name, path: String(path), component: AreaScreen, preload: useScreens.preload };
  });
}
