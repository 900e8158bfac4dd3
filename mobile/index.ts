import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { fleetRoutes } from './src/navigation/routes/fleet';
import { keepAppOffline } from './src/services/updates';

void preventAutoHideAsync();
registerRootComponent(App);
// The first screen's code arrives while the database opens.
fleetRoutes[0]?.preload().catch(console.warn);
keepAppOffline().catch(console.warn);
