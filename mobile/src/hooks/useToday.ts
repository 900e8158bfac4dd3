import { calendarDateOf, type CalendarDate } from '@sternlight/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE = 60_000;

/** Looks on every full minute: a timer set for midnight would miss a change of the ship's zone. */
function onClock(notify: () => void) {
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

const today = () => calendarDateOf(new Date());

/** The device's date. It moves at midnight, and when the app returns to the foreground. */
export const useToday = (): CalendarDate => useSyncExternalStore(onClock, today);

const minute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The time, to the minute, for words such as "5 min ago" that must move by themselves. */
export const useMinute = (): number => useSyncExternalStore(onClock, minute);
