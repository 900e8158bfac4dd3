import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';

/** Draws a covered screen's changes in spare time, after the screen in front and between taps. */
export function Unhurried({ children }: { children: ReactNode }) {
  const deferred = useDeferredValue(children);
  return useNavigation().isFocused() ? children : deferred;
}
