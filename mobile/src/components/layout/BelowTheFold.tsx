import type { ReactNode } from 'react';
import { useInStages } from '../../hooks/useInStages';

/** What a phone has to scroll to. There it is drawn after the screen's first frame. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useInStages([children], 0)[0];
