import { useDeferredValue } from 'react';
import { useLayout } from './useLayout';

/** On a phone, gives the items that can be in view for the first frame, and all of them after it. */
export function useInStages<Item>(items: readonly Item[], inView: number): Item[] {
  const { compact } = useLayout();
  return items.slice(0, useDeferredValue(Infinity, compact ? inView : Infinity));
}
