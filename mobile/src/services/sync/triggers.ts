import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

/** Configuring NetInfo drops its listeners, among them those of other members' sessions. */
let configured = false;

/** Calls back when the network comes, goes or changes, and when the app comes to the front, until `until` aborts. */
export function watchDevice(
  serverUrl: string,
  until: AbortSignal,
  on: { networkChange(): void; foreground(): void },
): void {
  // NetInfo's own probe goes to Google. The sync itself shows whether our server can be reached.
  if (!configured) {
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityShouldRun: () => false,
    });
    configured = true;
  }

  let network: string | false | undefined;
  const stopWatching = NetInfo.addEventListener(({ isConnected, type }) => {
    const before = network;
    network = !!isConnected && type;
    if (before !== undefined && network !== before) on.networkChange();
  });
  // Where a browser reports the kind of connection, NetInfo stops listening for these.
  for (const event of Platform.OS === 'web' ? ['online', 'offline'] : []) {
    addEventListener(event, () => on.networkChange(), { signal: until });
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') on.foreground();
  });
  until.addEventListener('abort', () => {
    stopWatching();
    appState.remove();
  });
}
