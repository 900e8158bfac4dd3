import type { Position } from '@sternlight/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export interface Fix extends Position {
  at: string;
  accuracyMetres: number | null;
}

/** A receiver with no network to help it can take this long to find its satellites. */
const PATIENCE_MS = 45_000;

/** Without `maximumAge`, a browser is asked for its last position however old that is. */
const FRESH_FIX = { accuracy: Accuracy.High, maximumAge: 0 };

/** Where the device is now. It asks for permission if it has to. */
export async function takeFix(): Promise<Fix | 'refused' | 'noFix'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'refused';
    const { coords, timestamp } = await Promise.race([
      getCurrentPositionAsync(FRESH_FIX),
      new Promise<never>((_, giveUp) => (timer = setTimeout(giveUp, PATIENCE_MS))),
    ]);
    const at = new Date(timestamp).toISOString();
    return { lat: coords.latitude, lon: coords.longitude, at, accuracyMetres: coords.accuracy };
  } catch {
    return 'noFix';
  } finally {
    clearTimeout(timer);
  }
}
