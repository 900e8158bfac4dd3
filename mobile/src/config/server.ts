import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** On a phone the server can be changed at sign-in. The web app talks to the one it came from. */
export const SERVER_IS_CHOSEN = Platform.OS !== 'web';

const setting: unknown = Constants.expoConfig?.extra?.serverUrl;
// In development the page comes from the bundler, and the server is elsewhere.
const configured = typeof setting === 'string' && (SERVER_IS_CHOSEN || __DEV__) ? setting : null;

/** Empty in a phone build that names no server. */
export const DEFAULT_SERVER_URL = configured ?? (SERVER_IS_CHOSEN ? '' : location.origin);
