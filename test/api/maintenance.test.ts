import { randomUUID } from 'node:crypto';
import { completing, findScheduledTasks, plusDays, voidingCompletion } from '@sternlight/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LedgerService } from '../../backend/src/sync/ledger.service.ts';
import { startTestServer } from '../support/server.ts';
import { attempt, CATAMARAN, crewedVessel, deviceOf, put, seenBy } from '../support/sync.ts';

const [TASKS, COMPLETIONS, READINGS] = [
  'maintenanceTasks',
  'maintenanceCompletions',
  'engineHoursReadings',
];
const OIL = { title: 'Oil', engine: 'Port', intervalHours: 250, lastDoneHours: 1000 };
const today = new Date().toISOString().slice(0, 10);

let server;
let fleet;

beforeAll(async () => {
  server = await startTestServer();
  fleet = await crewedVessel(server);
});
afterAll(() => server.close());

/** A vessel of its own for each test, with a job due at 1250 h on the port engine. */
async function newBoat() {
  const { manager } = fleet;
  const vesselId = await put(manager, 'vessels', CATAMARAN);
  const taskId = await put(manager, TASKS, { vesselId, ...OIL });
  const stored = server.app.get(LedgerService).records(manager.member.orgId);
  return {
    vesselId,
    taskId,
    rows: async (table) =>
      (await seenBy(manager, table)).filter((row) => row.vesselId === vesselId),
    async schedule(source = stored) {
      const vessels = await source.find('vessels', { where: { id: vesselId } });
      return (await findScheduledTasks(source, vessels, today)).find(
        ({ task }) => task.id === taskId,
      );
    },
  };
}

test('another job completed at 1260 h feeds the meter, though no reading was sent', async () => {
  const { vesselId, rows, schedule } = await newBoat();
  const taskId = await put(fleet.manager, TASKS, { vesselId, ...OIL, title: 'Belt' });
  const completionId = await put(fleet.dpa, COMPLETIONS, {
    taskId,
    doneAt: '2026-03-01',
    hours: 1260,
    attachmentIds: [],
  });
  expect(await rows(READINGS)).toMatchObject([
    { completionId, engine: 'Port', at: '2026-03-01T12:00:00.000Z', authorId: fleet.dpa.member.id },
  ]);
  expect((await schedule()).status).toBe('overdue');
});

test.each([COMPLETIONS, READINGS])(
  'voiding in %s voids a completion and its reading',
  async (table) => {
    const { taskId, rows, schedule } = await newBoat();
    await put(fleet.manager, COMPLETIONS, { taskId, doneAt: today, hours: 12300 });
    await put(fleet.manager, table, {}, { id: (await rows(table))[0].id, deleted: true });
    expect([...(await rows(COMPLETIONS)), ...(await rows(READINGS))]).toMatchObject([
      { deleted: true },
      { deleted: true },
    ]);
    expect(await schedule()).toMatchObject({ nextDueHours: 1250, currentHours: null });
  },
);

test('a device shows a completion and its voiding offline just as the server later does', async () => {
  const { vesselId, taskId, rows, schedule } = await newBoat();
  const port = { vesselId, engine: 'Port' };
  await put(fleet.manager, READINGS, { ...port, hours: 1200, at: '2026-02-01T10:00:00Z' });
  const phone = await deviceOf(server, fleet.manager);
  const id = randomUUID();
  const done = {
    ...port,
    taskId,
    doneAt: '2026-03-01',
    notes: '',
    readAt: '2026-03-01T09:00:00.000Z',
  };

  for (const { edits, expected } of [
    {
      edits: completing(id, { ...done, hours: 5, meterReplaced: true }),
      expected: { currentHours: 5, nextDueHours: 255 },
    },
    { edits: voidingCompletion(id), expected: { currentHours: 1200, nextDueHours: 1250 } },
  ]) {
    await phone.save(edits);
    expect(await schedule(phone.replica)).toMatchObject(expected);
    await phone.sync();
    expect([await schedule(), await schedule(phone.replica)]).toMatchObject([expected, expected]);
  }
  expect(await rows(READINGS)).toHaveLength(2);
});

test('a task moved to another engine has no starting hours until it is given new ones', async () => {
  const { vesselId, taskId: id, schedule } = await newBoat();
  await put(fleet.manager, READINGS, {
    vesselId,
    engine: 'Starboard',
    hours: 1010,
    at: '2026-03-01T10:00:00Z',
  });
  await put(fleet.manager, TASKS, { engine: 'Starboard' }, { id });
  expect((await schedule()).verdict.reason).toEqual({ code: 'noStart' });
  await put(fleet.manager, TASKS, { lastDoneHours: 990 }, { id });
  expect(await schedule()).toMatchObject({ status: 'ok', nextDueHours: 1240 });
});

test('a late reading of an engine that has since been removed is kept, and still counts', async () => {
  const { vesselId, schedule } = await newBoat();
  await put(fleet.manager, 'vessels', { engines: ['Starboard'] }, { id: vesselId });
  await put(fleet.manager, READINGS, {
    vesselId,
    engine: 'Port',
    hours: 1260,
    at: '2026-03-01T10:00:00Z',
  });
  expect(await schedule()).toMatchObject({ status: 'overdue', gap: 'removed' });
});

test('nothing may be dated in the future, beyond a day for time zones', async () => {
  const { vesselId, taskId } = await newBoat();
  const dated = (day) => [
    attempt(fleet.manager, TASKS, { vesselId, ...OIL, lastDoneAt: day }),
    attempt(fleet.manager, COMPLETIONS, { taskId, doneAt: day, hours: 1100 }),
    attempt(fleet.manager, READINGS, {
      vesselId,
      engine: 'Port',
      hours: 1100,
      at: `${day}T00:00:00Z`,
    }),
  ];
  expect(await Promise.all(dated(plusDays(today, 1)))).toEqual(Array(3).fill('applied'));
  expect(await Promise.all(dated(plusDays(today, 3)))).toEqual(Array(3).fill('invalid'));
});

test('the server refuses what the forms do not offer', async () => {
  const { vesselId, engineer, crew } = fleet;
  const reading = { vesselId, engine: 'Port', hours: 1, at: '2026-03-01T10:00:00Z' };
  const done = { taskId: await put(engineer, TASKS, { vesselId, ...OIL }), doneAt: '2026-03-01' };
  const completionId = await put(engineer, COMPLETIONS, done);
  const id = await put(engineer, READINGS, reading);

  expect(await attempt(engineer, TASKS, { vesselId, title: 'No interval' })).toBe('invalid');
  expect(await attempt(engineer, TASKS, { vesselId, ...OIL, engine: null })).toBe('invalid');
  expect(await attempt(engineer, READINGS, { ...reading, engine: 'Prot' })).toBe('missing');
  expect(await attempt(engineer, READINGS, { ...reading, completionId })).toBe('invalid');
  expect(await attempt(engineer, READINGS, { hours: 2 }, { id })).toBe('not_permitted');
  expect(await attempt(engineer, COMPLETIONS, { ...done, readAt: '2026-04-01T10:00:00Z' })).toBe(
    'invalid',
  );
  expect(await attempt(crew, READINGS, reading)).toBe('not_permitted');
  expect(await attempt(crew, COMPLETIONS, done)).toBe('not_permitted');
  expect(await attempt(crew, READINGS, {}, { id, deleted: true })).toBe('not_permitted');
});
