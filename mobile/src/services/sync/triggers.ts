import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

/** Calls back when the network returns, and when the app comes to the front, until `until` aborts. */
export function watchDevice(
  serverUrl: string,
  until: AbortSignal,
  on: { reconnect(): void; foreground(): void },
): void {
  // NetInfo's own probe goes to Google. The sync itself shows whether our server can be reached.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

  let network: string | false | undefined;
  const stopWatching = NetInfo.addEventListener(({ isConnected, type }) => {
    const before = network;
    network = !!isConnected && type;
    if (network && before !== undefined && network !== before) on.reconnect();
  });
  // Where a browser reports the kind of connection, NetInfo stops listening for `online`.
  if (Platform.OS === 'web') addEventListener('online', () => on.reconnect(), { signal: until });

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') on.foreground();
  });
  until.addEventListener('abort', () => {
    stopWatching();
    appState.remove();
  });
}
