import { calendarDateOf, type CalendarDate } from '@sternlight/domain';
import { useSyncExternalStore } from 'react';
import { MINUTE, onClock } from '../utils/clock';

const today = () => calendarDateOf(new Date());

/** The device's date. It moves at midnight, and when the app returns to the foreground. */
export const useToday = (): CalendarDate => useSyncExternalStore(onClock, today);

const minute = () => Math.floor(Date.now() / MINUTE) * MINUTE;

/** The time, to the minute, for words such as "5 min ago" that must move by themselves. */
export const useMinute = (): number => useSyncExternalStore(onClock, minute);
