import { daysBetween, plusDays, type CalendarDate } from '../calendar.ts';
import { ascending } from '../collections.ts';
import type { DrillType, HeldDrill, ScheduledDrill } from './schedule.ts';

/** A drill on the calendar. `planned` ones follow if each is held on the day it is due. */
export type DrillEvent =
  | ({ state: 'held' } & HeldDrill)
  | ({ state: 'due'; date: CalendarDate } & ScheduledDrill)
  | { state: 'planned'; date: CalendarDate; type: DrillType };

interface Span {
  from: CalendarDate;
  to: CalendarDate;
  today: CalendarDate;
}

/** An overdue drill cannot be held before today, so its repeats count from there. */
function repeats({ type, nextDueAt }: ScheduledDrill, { from, to, today }: Span): DrillEvent[] {
  const start = nextDueAt < today ? today : nextDueAt;
  const first = Math.max(1, Math.ceil(daysBetween(start, from) / type.intervalDays));
  const last = Math.floor(daysBetween(start, to) / type.intervalDays);
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => ({
    state: 'planned',
    date: plusDays(start, (first + index) * type.intervalDays),
    type,
  }));
}

/** All that was held, is due or is planned from one day to another, in order. */
export function drillEvents(
  schedule: readonly ScheduledDrill[],
  held: readonly HeldDrill[],
  span: Span,
): DrillEvent[] {
  return [
    ...held.map((drill): DrillEvent => ({ ...drill, state: 'held' })),
    ...schedule.map((drill): DrillEvent => ({ ...drill, state: 'due', date: drill.nextDueAt })),
    ...schedule.flatMap((drill) => repeats(drill, span)),
  ]
    .filter(({ date }) => date >= span.from && date <= span.to)
    .sort((a, b) => ascending(a.date, b.date));
}
