import { useEffect, useState } from 'react';

/** Most reads and saves end sooner, and a sign of waiting would only flicker. */
const PATIENCE_MS = 120;

/** Whether a wait has gone on long enough to be worth showing. */
export function useLingering(waiting: boolean): boolean {
  const [long, setLong] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setLong(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setLong(false);
    };
  }, [waiting]);
  return waiting && long;
}
