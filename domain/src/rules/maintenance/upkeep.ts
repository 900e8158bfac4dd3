import type { RecordSource } from '../../records/query.ts';
import type { Vessel } from '../../records/registry.ts';
import type { CalendarDate } from '../calendar.ts';
import { byId, groupBy } from '../collections.ts';
import { engineOf, type Engine } from './engines.ts';
import { meterFinder } from './lookups.ts';
import { scheduleOf, wasReadOn, type MaintenanceTask, type TaskSchedule } from './schedule.ts';

/** A task with its engine and where it stands. */
export interface ScheduledTask extends TaskSchedule {
  task: MaintenanceTask;
  engine: Engine | null;
}

const LATEST = { of: 'doneAt', per: 'taskId' } as const;

/** Judges tasks of these vessels. However long the history, it reads a few records for each task. */
export async function scheduleTasks(
  source: RecordSource,
  vessels: readonly Vessel[],
  tasks: readonly MaintenanceTask[],
  today: CalendarDate,
): Promise<ScheduledTask[]> {
  const fleet = byId(vessels);
  const placed = tasks.flatMap((task) => {
    const vessel = fleet.get(task.vesselId);
    return vessel ? { task, engine: task.engine ? engineOf(vessel, task.engine) : null } : [];
  });
  const engines = placed.flatMap(({ engine }) => engine ?? []);
  const [latest, metersOn] = await Promise.all([
    source.find('maintenanceCompletions', {
      where: { taskId: tasks.map(({ id }) => id) },
      greatest: LATEST,
    }),
    meterFinder(source, [...fleet.keys()], engines),
  ]);
  const latestByTask = groupBy(latest, ({ taskId }) => taskId);

  /** A completion without hours moves the date alone: the hours run on from the last that gave any. */
  async function completionsOf(task: MaintenanceTask, engine: Engine | null) {
    const last = latestByTask.get(task.id);
    if (!last || !engine || !task.intervalHours) return last ?? [];
    if (last.some((one) => one.hours !== null && wasReadOn(engine, one.engine))) return last;
    const withHours = await source.find('maintenanceCompletions', {
      where: { taskId: [task.id], engine: engine.keys },
      range: { field: 'hours', from: 0 },
      greatest: LATEST,
    });
    return [...last, ...withHours];
  }

  return Promise.all(
    placed.map(async ({ task, engine }) => {
      const [completions, meters] = await Promise.all([
        completionsOf(task, engine),
        engine ? metersOn(task.vesselId, engine) : [],
      ]);
      return { task, engine, ...scheduleOf({ task, completions, engine, meters }, today) };
    }),
  );
}

/** Every task on these vessels, judged. */
export async function findScheduledTasks(
  source: RecordSource,
  vessels: readonly Vessel[],
  today: CalendarDate,
): Promise<ScheduledTask[]> {
  const where = { vesselId: vessels.map(({ id }) => id) };
  return scheduleTasks(source, vessels, await source.find('maintenanceTasks', { where }), today);
}

/** A task's title with its engine, which tells the same job on twin engines apart. */
export const taskName = ({ task, engine }: Pick<ScheduledTask, 'task' | 'engine'>): string =>
  engine ? `${task.title} · ${engine.name}` : task.title;
