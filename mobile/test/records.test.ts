import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import {
  creating,
  editing,
  kindOf,
  removing,
  restCellsOf,
  TABLES,
  withEngines,
} from '@sternlight/domain';
import { describerOf } from '../src/features/records/describe';
import { choiceLabel, fieldLabel, isBookkeeping, kindLabel } from '../src/features/records/labels';
import { choicesOf } from '../src/features/records/values';
import { crewedVessel } from './support/server';

/** The last of the edits, as lines of text. */
async function inWords(server, ...edits) {
  const { what, subject, facts } = (await describerOf(server, edits))(edits.at(-1));
  return [what, subject, ...facts.map(({ label, value }) => `${label}: ${value}`)];
}

test.each(TABLES)('i18n/en/records.ts has words for %s, its fields and their choices', (table) => {
  const wordless = Object.entries(kindOf(table).schema.shape)
    .filter(([field]) => !isBookkeeping(table, field))
    .flatMap(([field, schema]) =>
      fieldLabel(table, field)
        ? choicesOf(schema).filter((each) => !choiceLabel(field, each))
        : field,
    );
  expect(wordless).toEqual([]);
  expect(kindLabel(table)).not.toBe('');
});

test('a change lists what changed, with names in place of ids and codes', async () => {
  const { server, vesselId, dpa } = await crewedVessel();
  const vesselIds = [vesselId, randomUUID()];
  const edit = editing('members', dpa.member, { role: 'fleet_manager', vesselIds, active: false });
  expect(await inWords(server, edit)).toEqual([
    'Member changed',
    'Dara Okafor',
    'Role: Fleet manager',
    'Vessels: Halcyon, Not on this device',
    'Active: No',
  ]);
});

test("a log entry reads in ship's time and today's engine names, under a trip that was refused too", async () => {
  const { server, vesselId, master } = await crewedVessel();
  const [vessel] = await server.find('vessels');
  const renamed = withEngines(vessel, [{ was: 'Port', name: 'Port main' }]);
  await server.put(master, 'vessels', renamed, { id: vesselId });

  const at = '2026-07-01T22:30:00Z';
  const trip = creating('trips', randomUUID(), {
    vesselId,
    from: 'Palma',
    to: 'Ibiza',
    startedAt: at,
  });
  const entry = creating('logEntries', randomUUID(), {
    tripId: trip.id,
    vesselId,
    phase: 'pre_trip',
    at,
    utcOffset: 120,
    lat: 39.5,
    lon: -0.5,
    readings: [{ engine: 'Port', hours: 1230.5 }],
    notes: 'transit',
  });
  expect(await inWords(server, trip, entry)).toEqual([
    'Log entry added',
    'Palma to Ibiza · Halcyon',
    'Phase: Pre-trip',
    'Time: 2 Jul 2026 00:30 UTC+2',
    "Latitude: 39°30.0'N",
    "Longitude: 000°30.0'W",
    'Readings: Engine: Port main · Engine hours: 1230.5',
    'Notes: transit',
  ]);
});

test('a completion is known by its task, and is voided where others are deleted', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  const task = { vesselId, title: 'Oil change', intervalDays: 90 };
  const taskId = await server.put(engineer, 'maintenanceTasks', task);
  const id = await server.put(engineer, 'maintenanceCompletions', { taskId, doneAt: '2020-03-01' });
  expect(await inWords(server, removing('maintenanceCompletions', id))).toEqual([
    'Task completion voided',
    'Oil change · Halcyon',
  ]);
});

test('a day of rest reads as its periods, under its person', async () => {
  const { server, vesselId, crew } = await crewedVessel();
  const restCells = restCellsOf([
    { start: 0, end: 13 },
    { start: 40, end: 48 },
  ]);
  const day = { vesselId, memberId: crew.member.id, date: '2026-02-14', restCells };
  expect(await inWords(server, creating('restDays', randomUUID(), day))).toEqual([
    'Hours of rest added',
    'Олена Коваль · Halcyon',
    'Date: 14 Feb 2026',
    'Rest: 00:00–06:30, 20:00–24:00',
  ]);
});
