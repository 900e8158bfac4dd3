import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { keepAppOffline } from './src/services/updates';

void preventAutoHideAsync();
registerRootComponent(App);
keepAppOffline().catch(console.warn);
