import type { ReactNode } from 'react';
import { useInStages } from '../../hooks/useInStages';
import { useLayout } from '../../hooks/useLayout';

/** What a phone, or a desk too, has to scroll to. There it is drawn after the screen's first frame. */
export function BelowTheFold({ children, deskToo }: { children: ReactNode; deskToo?: boolean }) {
  const { compact } = useLayout();
  return useInStages([children], compact || deskToo ? 0 : 1)[0];
}
