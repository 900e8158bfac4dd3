import {
  alphabetically,
  ascending,
  byUrgency,
  findRunning,
  findScheduledTasks,
  meterFinder,
  readingFinder,
  scheduleTasks,
  taskName,
  type Engine,
  type RecordSource,
  type ScheduledTask,
} from '@sternlight/domain';
import { useDownloaded } from '../../hooks/useDownloaded';
import { useLocal } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

export const mostUrgentFirst = (a: ScheduledTask, b: ScheduledTask): number =>
  byUrgency(a.verdict, b.verdict) || alphabetically(taskName(a), taskName(b));

/** Yesterday's answer stands while midnight's is read, so that an open form is not torn down. */
const useWhole: typeof useLocal = (key, ask) => useDownloaded(key, ask, { keepLast: true });

export function useScheduledTasks(vesselId: string) {
  const today = useToday();
  return useWhole(['scheduledTasks', vesselId, today], async (source) => {
    const vessels = await source.find('vessels', { where: { id: vesselId } });
    return (await findScheduledTasks(source, vessels, today)).sort(mostUrgentFirst);
  });
}

/** Undefined while it is read, and null if the task is not on this device. */
export function useScheduledTask(taskId: string) {
  const today = useToday();
  return useWhole(['scheduledTask', taskId, today], async (source) => {
    const tasks = await source.find('maintenanceTasks', { where: { id: taskId } });
    const vessels = await source.find('vessels', {
      where: { id: tasks.map((task) => task.vesselId) },
    });
    const [scheduled = null] = await scheduleTasks(source, vessels, tasks, today);
    return scheduled;
  });
}

/** A task's completions, newest first, the voided among them. */
export const useCompletions = (taskId: string, limit?: number) =>
  useLocal(['completions', taskId, limit], async (source) => {
    const newest = { withDeleted: true, orderBy: 'doneAt', descending: true, limit } as const;
    const found = await source.find('maintenanceCompletions', { ...newest, where: { taskId } });
    return found.sort(
      (a, b) => ascending(b.doneAt, a.doneAt) || ascending(b.updatedAt, a.updatedAt),
    );
  });

export const metersOn = async (source: RecordSource, vesselId: string, engine: Engine) =>
  (await meterFinder(source, [vesselId], [engine]))(vesselId, engine);

/** The highest reading on the engine's current meter, or null if it has never been read. */
export const useCurrentReading = (vesselId: string, engine: Engine) =>
  useLocal(
    ['currentReading', vesselId, engine.keys],
    async (source) => (await metersOn(source, vesselId, engine)).at(-1)?.top ?? null,
  );

export function useRunning(vesselId: string, engine: Engine | null) {
  const today = useToday();
  return useLocal(
    ['running', vesselId, engine?.keys, today],
    async (source) => engine && findRunning(readingFinder(source, vesselId, engine), today),
  );
}

/** An engine's readings since a day, newest first, the voided among them. */
export const useReadings = (vesselId: string, engine: Engine, from: string | undefined) =>
  useLocal(['readings', vesselId, engine.keys, from], async (source) => {
    const find = readingFinder(source, vesselId, engine);
    return (await find({ withDeleted: true, range: { field: 'at', from } })).reverse();
  });
