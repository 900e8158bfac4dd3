import { randomUUID } from 'node:crypto';
import { engineOf, findScheduledTasks, kindOf, readingFinder } from '@sternlight/domain';
import { sourceOver } from '../../dev/stand-in/query.ts';
import { CATAMARAN } from '../support/sync.ts';

export const TODAY = '2027-03-20';

/** Noon on a day of 2027, or the given time of it: `03-01` or `03-01T09:00`. */
export const on = (day) =>
  new Date(`2027-${day.includes('T') ? day : `${day}T12:00`}Z`).toISOString();

/** A vessel with one task on its port engine, due every 250 hours unless `given` says otherwise. */
export function boatWith(given = {}) {
  const tables = {};
  let entered = 0;
  function add(table, fields) {
    const meta = { id: randomUUID(), updatedAt: new Date(++entered).toISOString(), deleted: false };
    const record = Object.assign(Object.create(null), kindOf(table).schema.parse(fields), meta);
    (tables[table] ??= []).push(record);
    return record;
  }
  const source = sourceOver((table) => tables[table]);
  const vessel = add('vessels', CATAMARAN);
  const port = { vesselId: vessel.id, engine: 'Port' };
  const task = add('maintenanceTasks', { ...port, title: 'Oil', intervalHours: 250, ...given });
  const read = (day, hours, more = {}) =>
    add('engineHoursReadings', { ...port, at: on(day), hours, ...more });

  return {
    source,
    vessel,
    task,
    read,
    find: readingFinder(source, vessel.id, engineOf(vessel, 'Port')),
    replace: (day, hours) => read(day, hours, { meterReplaced: true }),
    complete(day, hours = null) {
      if (hours !== null) read(day, hours);
      add('maintenanceCompletions', {
        ...port,
        taskId: task.id,
        doneAt: on(day).slice(0, 10),
        hours,
      });
    },
    schedule: async () => (await findScheduledTasks(source, [vessel], TODAY))[0],
  };
}
