import {
  completing,
  creating,
  DEFAULT_WARNING,
  plusDays,
  plusHours,
  type Level,
} from '@sternlight/domain';
import { cycle } from './cast.ts';
import { ENGINE_JOBS, JOB_NOTES, SHIP_JOBS, type Job } from './jobs.ts';
import type { SampleVessel, Seeder, Yard } from './yard.ts';

/** The colours of a vessel's first few jobs. The rest are green. */
const TROUBLE: Record<Level, Level[]> = {
  red: ['red', 'amber', 'green', 'amber'],
  amber: ['green', 'amber', 'amber'],
  green: [],
};
const SHORTEST_MONTH = 28;

/** An hour of a day gone by. Today's work has all been done by now. */
function momentOf({ today }: Yard, daysAgo: number, time: string) {
  const date = plusDays(today, -daysAgo);
  return { date, at: new Date(Math.min(Date.now(), Date.parse(`${date}T${time}`))).toISOString() };
}

/** How many days lie between two doings of a job, and how long ago the last one earns `level`. */
function rhythmOf(yard: Yard, vessel: SampleVessel, job: Job, level: Level) {
  const meter = (hours: number) =>
    yard.hoursAt(vessel, job.engine ?? '', plusHours(yard.today, hours));
  const perDay = meter(24) - meter(0);
  const byDate = job.intervalDays ?? (job.intervalMonths ?? Infinity) * SHORTEST_MONTH;
  const byHours = (job.intervalHours ?? Infinity) / perDay;
  const period = Math.floor(Math.min(byDate, byHours));
  const greenFor = Math.min(
    byDate - (job.warnDays ?? DEFAULT_WARNING.days) - 1,
    Math.floor(byHours - DEFAULT_WARNING.hours / perDay) - 2,
  );
  return {
    period,
    age: { red: period + 4, amber: period - 1, green: yard.between(0, greenFor) }[level],
  };
}

function seedJob(yard: Yard, vessel: SampleVessel, job: Job, level: Level = 'green') {
  const { engine = null } = job;
  const { period, age } = rhythmOf(yard, vessel, job, level);
  const doing = (daysAgo: number) => {
    const { date, at } = momentOf(yard, daysAgo, '10:30');
    return { date, at, hours: engine ? Math.max(0, yard.hoursAt(vessel, engine, at)) : null };
  };
  const times = Math.max(0, Math.ceil((yard.days - age) / period));
  const start = doing(age + times * period);
  const [taskId, vesselId] = [yard.newId(), vessel.id];
  const task = { ...job, vesselId, lastDoneAt: start.date, lastDoneHours: start.hours };
  yard.act(
    vessel.engineer,
    [creating('maintenanceTasks', taskId, task)],
    momentOf(yard, yard.days, '08:00').at,
  );

  for (let turn = times - 1; turn >= 0; turn--) {
    const { date, at, hours } = doing(age + turn * period);
    const done = { taskId, vesselId, doneAt: date, notes: yard.pick(JOB_NOTES) };
    const reading = { hours, engine, readAt: engine && at, meterReplaced: false };
    yard.act(vessel.engineer, completing(yard.newId(), { ...done, ...reading }), at);
  }
}

/** One engine is read each morning, in turn, and all of them today. */
function seedReadings(yard: Yard, vessel: SampleVessel) {
  for (let daysAgo = yard.days; daysAgo >= 0; daysAgo--) {
    const { at } = momentOf(yard, daysAgo, '07:30');
    for (const engine of daysAgo === 0 ? vessel.engines : [cycle(vessel.engines, daysAgo)]) {
      const reading = { vesselId: vessel.id, engine, at, hours: yard.hoursAt(vessel, engine, at) };
      yard.act(vessel.engineer, [creating('engineHoursReadings', yard.newId(), reading)], at);
    }
  }
}

export const seedMaintenance: Seeder = (yard) => {
  for (const vessel of yard.vessels) {
    const trouble = TROUBLE[vessel.condition];
    for (const engine of vessel.engines) {
      const levels = engine === vessel.engines[0] ? trouble : [];
      ENGINE_JOBS.forEach((job, index) => seedJob(yard, vessel, { ...job, engine }, levels[index]));
    }
    SHIP_JOBS.forEach((job, index) => seedJob(yard, vessel, job, trouble.slice(0, 2)[index]));
    seedReadings(yard, vessel);
  }
};
