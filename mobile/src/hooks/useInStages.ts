import { useDeferredValue } from 'react';

/** Gives the items that a usual window has room for in the first frame, and all of them after it. */
export const useInStages = <Item>(items: readonly Item[], inView: number): Item[] =>
  items.slice(0, useDeferredValue(Infinity, items.length > inView ? inView : Infinity));
