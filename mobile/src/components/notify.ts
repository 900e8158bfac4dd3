import { AccessibilityInfo, Platform } from 'react-native';
import { afterDrawing } from '../utils/afterDrawing';
import { describeError } from '../utils/format';
import { loadMotion } from './motion';

const SHOWN_MS = { success: 3000, info: 4000, error: 8000 };

function show(kind: keyof typeof SHOWN_MS, message: string): void {
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  void afterDrawing()
    .then(loadMotion)
    .then(({ toast }) => toast[kind](message, { duration: SHOWN_MS[kind] }));
}

/** Passing messages. `error` takes a sentence, or whatever was thrown. */
export const notify = {
  success: (message: string) => show('success', message),
  info: (message: string) => show('info', message),
  error: (error: unknown) => show('error', describeError(error)),
};
