import type { TabHome } from '../types/routes';
import { signedInRoutes } from './routes';

const tab = <Icon extends string>(home: TabHome, icon: Icon) =>
  ({
    name: `${home}Tab`,
    home,
    path: home.toLowerCase(),
    icon: (focused: boolean) => (focused ? icon : (`${icon}-outline` as const)),
  }) as const;

export const tabs = [
  tab('Fleet', 'boat'),
  tab('Alerts', 'notifications'),
  tab('Rest', 'moon'),
  tab('Documents', 'folder'),
  tab('More', 'grid'),
].filter(({ home }) => signedInRoutes.some((route) => route.name === home));
