import * as libraries from './libraries';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/**
 * Gestures and toasts. With Reanimated beneath them they weigh 200 KB, so the web fetches them
 * after the first screen. A direct import anywhere else would pull them back in front of it.
 */
export type Motion = typeof libraries;

export const loadMotion = (): Promise<Motion> => Promise.resolve(libraries);

/** Undefined only on the web, for a moment after the app starts. */
export const useMotion = (): Motion | undefined => libraries;
