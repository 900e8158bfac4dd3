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

/** Where a task stands. None of it is stored. */
export interface TaskSchedule {
  status: (typeof STATUSES)[keyof typeof STATUSES];
  verdict: Verdict;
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
  due?: Due;
  progress?: number;
}

const NO_START: Verdict = { level: 'amber', reason: { code: 'noStart' } };
const NO_READING: Verdict = { level: 'amber', reason: { code: 'noReading' } };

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
  if (!last) return { verdict: NO_START };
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

function byHours(
  { task, engine, meters }: TaskFacts,
  last: HoursMark | undefined,
): Trigger<number> | undefined {
  if (!task.intervalHours) return undefined;
  if (!last) return { verdict: NO_START };
  const start = onCurrentMeter(last, meters);
  const due = exactHours(start + task.intervalHours);
  const current = meters.at(-1)?.top.hours;
  // A start far beyond the meter is a slip of the finger, or the meter has long gone unread.
  if (current === undefined || start - current > DEFAULT_WARNING.hours) {
    return { due, verdict: NO_READING };
  }

  const hours = exactHours(due - current);
  if (hours > 0 && !engine?.fitted) return { due, verdict: NO_READING };
  const warning = task.warnHours ?? DEFAULT_WARNING.hours;
  return {
    due,
    verdict: {
      level: hours <= 0 ? 'red' : hours <= warning ? 'amber' : 'green',
      reason: { code: 'dueHours', hours },
    },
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
  const [verdict = NO_START] = triggers.map((trigger) => trigger.verdict).sort(byUrgency);
  const shares = triggers.flatMap(({ progress }) => progress ?? []);
  return {
    status: STATUSES[verdict.level],
    verdict,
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
