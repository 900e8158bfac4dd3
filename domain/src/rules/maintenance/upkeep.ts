import type { RecordSource } from '../../records/query.ts';
import type { Vessel } from '../../records/registry.ts';
import type { CalendarDate } from '../calendar.ts';
import { byId, groupBy } from '../collections.ts';
import { engineOf, type Engine } from './engines.ts';
import { findMeters, findReplacements } from './lookups.ts';
import type { Meter } from './meters.ts';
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
  const [latest, replacements] = await Promise.all([
    source.find('maintenanceCompletions', {
      where: { taskId: tasks.map(({ id }) => id) },
      greatest: LATEST,
    }),
    findReplacements(source, [...fleet.keys()]),
  ]);
  const latestByTask = groupBy(latest, ({ taskId }) => taskId);

  const asked = new Map<string, Promise<Meter[]>>();
  function metersOn(vesselId: string, engine: Engine) {
    const key = `${vesselId}/${engine.key}`;
    const meters = asked.get(key) ?? findMeters(source, vesselId, engine, replacements);
    asked.set(key, meters);
    return meters;
  }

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

  async function schedule(task: MaintenanceTask, vessel: Vessel): Promise<ScheduledTask> {
    const engine = task.engine ? engineOf(vessel, task.engine) : null;
    const [completions, meters] = await Promise.all([
      completionsOf(task, engine),
      engine ? metersOn(vessel.id, engine) : [],
    ]);
    return { task, engine, ...scheduleOf({ task, completions, engine, meters }, today) };
  }

  return Promise.all(
    tasks.flatMap((task) => {
      const vessel = fleet.get(task.vesselId);
      return vessel ? schedule(task, vessel) : [];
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
