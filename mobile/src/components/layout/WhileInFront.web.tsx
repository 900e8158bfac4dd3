import { useIsFocused } from '@react-navigation/native';
import { Suspense, use, type ReactNode } from 'react';

const NEVER = new Promise<ReactNode>(() => undefined);

const Held = ({ children }: { children: ReactNode }) => (useIsFocused() ? children : use(NEVER));

/**
 * Holds a list still, with its state, while another screen covers it. A browser gives hidden rows
 * no height, and a virtualised list would draw every one of them in trying to fill its window.
 */
export const WhileInFront = ({ children }: { children: ReactNode }) => (
  <Suspense>
    <Held>{children}</Held>
  </Suspense>
);
