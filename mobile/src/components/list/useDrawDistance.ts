import { startTransition, useEffect, useState } from 'react';
import { DRAWING_MS } from '../../utils/afterDrawing';

const AT_FIRST = 50;
const SETTLED = 700;

/**
 * How many pixels beyond its window a list draws rows. When it opens, or most of it is likely to
 * have changed, that is little until the rows in view have been shown.
 */
export function useDrawDistance({ length, 0: first }: readonly unknown[]): number {
  const [shown, setShown] = useState<{ length: number; first: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setShown({ length, first })), DRAWING_MS);
    return () => clearTimeout(timer);
  }, [length, first]);
  return shown?.length === length && shown.first === first ? SETTLED : AT_FIRST;
}
