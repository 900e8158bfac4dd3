import {
  calendarDateOf,
  COMPLETION_SLACK_HOURS,
  readingFinder,
  timeAmong,
  type CalendarDate,
  type Engine,
} from '@sternlight/domain';
import { currentSession } from '../../store/session';
import { confirmHours } from './confirmHours';

/**
 * Checks the hours of a job of which only the day is known, and fits them among that day's
 * readings. Gives the completion's fields for them, or null if the person backed out.
 */
export async function confirmCompletionHours(
  vesselId: string,
  engine: Engine | null,
  doneAt: CalendarDate,
  hours: number | null,
) {
  if (!engine || hours === null)
    return { hours: null, engine: null, readAt: null, meterReplaced: false };

  const now = new Date();
  const localTime = (time: string) => new Date(`${doneAt}T${time}`).toISOString();
  const find = readingFinder(currentSession().replica, vesselId, engine);
  const thatDay = await find({
    range: { field: 'at', from: localTime('00:00:00'), to: localTime('23:59:59.999') },
  });
  const usual = doneAt === calendarDateOf(now) ? now.toISOString() : localTime('12:00:00');
  const readAt = timeAmong(thatDay, hours, usual);

  const typed = [{ field: 'hours', engine, hours }];
  const [reading] =
    (await confirmHours(vesselId, readAt, typed, { slack: COMPLETION_SLACK_HOURS })) ?? [];
  return reading
    ? { hours, engine: engine.key, readAt, meterReplaced: reading.meterReplaced }
    : null;
}
