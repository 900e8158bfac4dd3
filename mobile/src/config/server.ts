import Constants from 'expo-constants';
import { Platform } from 'react-native';

const configured: unknown = Constants.expoConfig?.extra?.serverUrl;
const ownOrigin = Platform.OS === 'web' ? location.origin : '';

/** The server that this build talks to. On a phone it can be changed at sign-in, and may be empty. */
export const DEFAULT_SERVER_URL = typeof configured === 'string' ? configured : ownOrigin;

/** The web app talks to the server that it came from. */
export const SERVER_IS_CHOSEN = Platform.OS !== 'web';
