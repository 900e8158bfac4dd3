import { enginesOf, type Engine } from '../maintenance/engines.ts';
import { findRunning, likelyDueAt } from '../maintenance/forecast.ts';
import { findNeighbours, readingFinder } from '../maintenance/lookups.ts';
import {
  adjoining,
  anywhereOn,
  COMPLETION_SLACK_HOURS,
  outrunsClock,
} from '../maintenance/readings.ts';
import type { ScheduledTask } from '../maintenance/upkeep.ts';
import type { Concern, Scope } from './concern.ts';

/** Each two readings in a row between which the meter gained more hours than went by. */
async function fastMeter(engine: Engine, { source, vessel, span }: Scope): Promise<Concern[]> {
  const find = readingFinder(source, vessel.id, engine);
  const { from } = anywhereOn(span.from);
  const [{ before }, readings] = await Promise.all([
    findNeighbours(find, adjoining(from, -1)),
    find({ range: { field: 'at', from } }),
  ]);
  return readings.flatMap((later, index): Concern | [] => {
    const earlier = readings[index - 1] ?? before;
    if (!earlier || later.meterReplaced) return [];
    const slack = (earlier.completionId ?? later.completionId) ? COMPLETION_SLACK_HOURS : undefined;
    if (!outrunsClock(earlier, later, slack)) return [];
    return { group: 'contradictions', level: 'red', code: 'fastMeter', engine, earlier, later };
  });
}

/** The tasks whose hours will have run out by the day looked ahead to, at the engine's recent pace. */
async function hoursRunningOut(
  engine: Engine,
  scope: Scope,
  tasks: ScheduledTask[],
): Promise<Concern[]> {
  const { source, vessel, today, until } = scope;
  const running =
    until > today && (await findRunning(readingFinder(source, vessel.id, engine), today));
  if (!running) return [];
  return tasks.flatMap((scheduled): Concern | [] => {
    const date = scheduled.engine?.key === engine.key && likelyDueAt(scheduled, running, today);
    if (!date || date > until) return [];
    return { group: 'lapsing', level: 'amber', code: 'hoursRunOut', scheduled, date };
  });
}

export async function engineConcerns(scope: Scope, tasks: ScheduledTask[]): Promise<Concern[]> {
  const checks = enginesOf(scope.vessel).flatMap((engine) => [
    fastMeter(engine, scope),
    hoursRunningOut(engine, scope, tasks),
  ]);
  return (await Promise.all(checks)).flat();
}
