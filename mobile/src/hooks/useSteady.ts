import { useCallback, useLayoutEffect, useRef } from 'react';

/** A handler that stays the same and calls the latest, so that what it is given to is not drawn again. */
export function useSteady<Values extends unknown[]>(
  handler: ((...values: Values) => unknown) | undefined,
): (...values: Values) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...values) => void latest.current?.(...values), []);
}
