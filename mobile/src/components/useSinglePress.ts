import { useEffect, useRef, useState } from 'react';
import { notify } from './notify';

const DOUBLE_TAP_MS = 400;

/**
 * Runs an async handler once at a time. A local save ends sooner than a double tap does, so after
 * a quick one the control stays `resting` until the second tap has passed.
 */
export function useSinglePress(onPress: (() => unknown) | undefined) {
  const running = useRef(false);
  const [phase, setPhase] = useState<'ready' | 'working' | 'resting'>('ready');

  useEffect(() => {
    if (phase !== 'resting') return;
    const timer = setTimeout(() => setPhase('ready'), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  const press = () => {
    if (running.current) return;
    const work = onPress?.();
    if (!(work instanceof Promise)) return;
    const startedAt = Date.now();
    running.current = true;
    setPhase('working');
    void work.catch(notify.error).then(() => {
      running.current = false;
      setPhase(Date.now() - startedAt < DOUBLE_TAP_MS ? 'resting' : 'ready');
    });
  };

  return { press, working: phase === 'working', resting: phase === 'resting' };
}
