import { AppState } from 'react-native';

export const MINUTE = 60_000;

/** The device's clock, in minutes east of Greenwich. */
export const deviceOffset = (): number => 0 - new Date().getTimezoneOffset();

/** Looks on every full minute: a timer set for midnight would miss a change of the ship's zone. */
export function onClock(notify: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const tick = () => {
    notify();
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  };
  tick();
  const foreground = AppState.addEventListener('change', notify);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}
