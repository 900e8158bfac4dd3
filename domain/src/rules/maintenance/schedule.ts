import type { RecordOf } from '../../records/registry.ts';
import { deadlineVerdict } from '../../status/deadline.ts';
import { byUrgency, type Verdict } from '../../status/finding.ts';
import { daysBetween, plusDays, plusMonths, type CalendarDate } from '../calendar.ts';
import { ascending } from '../collections.ts';
import type { MaintenanceCompletion } from './completion.ts';
import type { Engine } from './engines.ts';
import { onCurrentMeter, type HoursMark, type Meter } from './meters.ts';
import { exactHours } from './readings.ts';

export type MaintenanceTask = RecordOf<'maintenanceTasks'>;

export const DEFAULT_WARNING = { days: 14, hours: 25 } as const;

const STATUSES = { green: 'ok', amber: 'due_soon', red: 'overdue' } as const;

export interface TaskFacts {
  task: MaintenanceTask;
  /** Its completions, or just those of the latest date and the latest that give hours. */
  completions: readonly MaintenanceCompletion[];
  engine: Engine | null;
  meters: readonly Meter[];
}

/** Why one of a task's triggers cannot be judged. */
export type ScheduleGap =
  'noDate' | 'noHours' | 'noReading' | 'beyondMeter' | 'meterFell' | 'removed';

/** Where a task stands. None of it is stored. */
export interface TaskSchedule {
  status: (typeof STATUSES)[keyof typeof STATUSES];
  verdict: Verdict;
  gap: ScheduleGap | null;
  /** How much of the interval is used up, from 0. Null without a starting point. */
  progress: number | null;
  lastDoneAt: CalendarDate | null;
  /** As the meter of that day showed them. */
  lastDoneHours: number | null;
  nextDueAt: CalendarDate | null;
  /** As today's meter will show them. */
  nextDueHours: number | null;
  currentHours: number | null;
}

interface Trigger<Due> {
  verdict: Verdict;
  gap?: ScheduleGap;
  due?: Due;
  progress?: number;
}

function unjudged(gap: ScheduleGap): Trigger<never> {
  const code = gap === 'noDate' || gap === 'noHours' ? 'noStart' : 'noReading';
  return { gap, verdict: { level: 'amber', reason: { code } } };
}

/** Hours read on an engine that the task has since left say nothing about its present one. */
export const wasReadOn = (engine: Engine, named: string | null): boolean =>
  !named || engine.keys.includes(named);

function lastHours(
  { task, completions, meters }: TaskFacts,
  engine: Engine,
): HoursMark | undefined {
  const start = { hours: task.lastDoneHours, doneAt: task.lastDoneAt, engine: task.lastDoneEngine };
  const marks = [start, ...completions].flatMap(({ hours, doneAt, engine: named }) =>
    hours !== null && wasReadOn(engine, named) ? { hours, date: doneAt } : [],
  );
  const latest = latestOf(marks.map(({ date }) => date));
  return marks
    .filter(({ date }) => date === null || date === latest)
    .sort((a, b) => onCurrentMeter(b, meters) - onCurrentMeter(a, meters))[0];
}

const latestOf = (dates: readonly (CalendarDate | null)[]) =>
  dates
    .filter((date) => date !== null)
    .sort(ascending)
    .at(-1) ?? null;

function byDate(
  { intervalDays, intervalMonths, warnDays }: MaintenanceTask,
  last: CalendarDate | null,
  today: CalendarDate,
): Trigger<CalendarDate> | undefined {
  if (!intervalDays && !intervalMonths) return undefined;
  if (!last) return unjudged('noDate');
  const due = [
    ...(intervalDays ? [plusDays(last, intervalDays)] : []),
    ...(intervalMonths ? [plusMonths(last, intervalMonths)] : []),
  ].reduce((a, b) => (a < b ? a : b));
  return {
    due,
    verdict: deadlineVerdict('due', due, today, warnDays ?? DEFAULT_WARNING.days),
    progress: daysBetween(last, today) / daysBetween(last, due),
  };
}

/** What makes a meter's highest reading doubtful as the engine's present hours. */
function meterGap({ top, latest }: Meter, start: number): ScheduleGap | undefined {
  // A replacement that was voided, or never reported, would stop the hours for good.
  if (top.hours - latest.hours > DEFAULT_WARNING.hours) return 'meterFell';
  return start - top.hours > DEFAULT_WARNING.hours ? 'beyondMeter' : undefined;
}

function byHours(
  { task, engine, meters }: TaskFacts,
  last: HoursMark | undefined,
): Trigger<number> | undefined {
  if (!task.intervalHours) return undefined;
  const removed = engine?.fitted ? undefined : 'removed';
  if (!last) return unjudged(removed ?? 'noHours');
  const start = onCurrentMeter(last, meters);
  const due = exactHours(start + task.intervalHours);
  const meter = meters.at(-1);
  if (!meter) return { ...unjudged(removed ?? 'noReading'), due };

  const hours = exactHours(due - meter.top.hours);
  const level =
    hours <= 0 ? 'red' : hours <= (task.warnHours ?? DEFAULT_WARNING.hours) ? 'amber' : 'green';
  const gap = removed ?? meterGap(meter, start);
  if (gap && level === 'green') return { ...unjudged(gap), due };
  return {
    due,
    gap,
    verdict: { level, reason: { code: 'dueHours', hours } },
    progress: 1 - hours / task.intervalHours,
  };
}

/** Whichever trigger comes first applies, and one that cannot be judged makes the task amber. */
export function scheduleOf(facts: TaskFacts, today: CalendarDate): TaskSchedule {
  const { task, completions, engine, meters } = facts;
  const lastDoneAt = latestOf([task.lastDoneAt, ...completions.map(({ doneAt }) => doneAt)]);
  const mark = engine ? lastHours(facts, engine) : undefined;
  const [date, hours] = [byDate(task, lastDoneAt, today), byHours(facts, mark)];

  const triggers = [date, hours].filter((trigger) => trigger !== undefined);
  const [verdict = unjudged('noDate').verdict] = triggers
    .map((trigger) => trigger.verdict)
    .sort(byUrgency);
  const shares = triggers.flatMap(({ progress }) => progress ?? []);
  return {
    status: STATUSES[verdict.level],
    verdict,
    gap: hours?.gap ?? date?.gap ?? null,
    progress: shares.length > 0 ? Math.max(0, ...shares) : null,
    lastDoneAt,
    lastDoneHours: mark?.hours ?? null,
    nextDueAt: date?.due ?? null,
    nextDueHours: hours?.due ?? null,
    currentHours: meters.at(-1)?.top.hours ?? null,
  };
}

const WARNING_SHARE = 0.3;

/** A window for a job so frequent that the default would keep it amber for ever, else null. */
export const shorterWarning = (unit: 'days' | 'hours', interval: number): number | null =>
  interval > 0 && interval <= DEFAULT_WARNING[unit] ? Math.floor(interval * WARNING_SHARE) : null;
