import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { creating, editing, removing } from '@sternlight/domain';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { connectAs, openDeviceDatabase, startClient } from '../../dev/device.ts';
import { ApiError, unreachable } from '../../mobile/src/api/errors.ts';
import { SyncLoop } from '../../mobile/src/services/sync/loop.ts';
import { crewedVessel, deviceOf, put, seenBy, startQuickServer } from '../support/sync.ts';

let server;
let fleet;
let phone;

beforeEach(async () => {
  server = await startQuickServer();
  fleet = await crewedVessel(server);
  phone = await deviceOf(server, fleet.engineer);
});
afterEach(() => server.close());

const newTask = (title) =>
  creating('maintenanceTasks', randomUUID(), { vesselId: fleet.vesselId, title, intervalDays: 30 });
const tasksOn = (device) => device.replica.find('maintenanceTasks');
const titles = (tasks) => tasks.map(({ title }) => title).sort();
const onServer = () => seenBy(fleet.manager, 'maintenanceTasks');

async function syncedTask() {
  await phone.save([newTask('Oil')]);
  await phone.sync();
  return (await tasksOn(phone))[0];
}

test('a save shows at once, waits in the queue, and ends up just as the server has it', async () => {
  await phone.save([newTask('Oil')]);
  expect(await tasksOn(phone)).toMatchObject([
    { title: 'Oil', engine: null, critical: false, deleted: false },
  ]);
  expect(await phone.replica.outbox.counts()).toEqual({ waiting: 1, held: 0 });

  await phone.sync();
  expect(await tasksOn(phone)).toEqual(await onServer());
  expect(await phone.replica.outbox.counts()).toEqual({ waiting: 0, held: 0 });
});

test('when only the push fails, news still arrives under the queued edit, and last synced stays', async () => {
  const task = await syncedTask();
  const { syncedAt } = await phone.replica.inbox.position();
  await phone.save([editing('maintenanceTasks', task, { ...task, title: 'Mine' })]);
  await put(fleet.master, 'maintenanceTasks', { equipment: 'Theirs' }, { id: task.id });

  server.failNext('overloaded');
  await expect(phone.sync()).rejects.toThrow('cannot be reached');
  expect(await tasksOn(phone)).toMatchObject([{ title: 'Mine', equipment: 'Theirs' }]);
  expect(await phone.replica.inbox.position()).toMatchObject({ syncedAt });

  await phone.sync();
  expect(await onServer()).toMatchObject([{ title: 'Mine', equipment: 'Theirs' }]);
});

test.each(['lost_request', 'lost_reply', 'captive_portal', 'overloaded', 'throttled'])(
  'a %s leaves the queue as it is',
  async (fault) => {
    await phone.save([newTask('Oil')]);
    server.failNext(fault, fault);
    await expect(phone.sync()).rejects.toThrow();
    expect(await phone.replica.outbox.counts()).toEqual({ waiting: 1, held: 0 });

    await phone.sync();
    expect(titles(await onServer())).toEqual(['Oil']);
  },
);

test('of three queued entries with an invalid one between, two sync and the other shows why not', async () => {
  const invalid = newTask('Second');
  invalid.fields.intervalDays = -1;
  for (const edit of [newTask('First'), invalid, newTask('Third')]) await phone.save([edit]);
  await phone.sync();

  expect(titles(await onServer())).toEqual(['First', 'Third']);
  expect(titles(await tasksOn(phone))).toEqual(['First', 'Third']);
  expect(await phone.replica.outbox.held()).toMatchObject([
    {
      reason: 'invalid',
      problems: [{ field: 'intervalDays' }],
      edits: [{ fields: { title: 'Second' } }],
    },
  ]);
});

test('a queue of many batches keeps its order, though an answer is lost partway', async () => {
  const { id } = fleet.engineer.member;
  const { transport } = connectAs(server.url, id, fleet.engineer);
  phone = await startClient(id, { ...transport, batchCharacters: 1e9 });
  const task = await syncedTask();
  const retitle = (_, turn) => [editing('maintenanceTasks', task, { title: `Title ${turn}` })];
  await phone.saveEach([...Array.from({ length: 6500 }, retitle), [newTask('Last')]]);
  const stopListening = phone.changed.listen(() => {
    server.failNext('lost_reply');
    stopListening();
  });

  await expect(phone.push()).rejects.toThrow('cannot be reached');
  const { waiting } = await phone.replica.outbox.counts();
  await phone.sync();

  expect([4501, 2501]).toContain(waiting);
  expect(titles(await onServer())).toEqual(['Last', 'Title 6499']);
  expect(await phone.replica.outbox.counts()).toEqual({ waiting: 0, held: 0 });
});

const IN_ORDER = Array.from({ length: 12 }, (_, turn) => turn);

/** Queues 12 titles for one task, each a batch. `link` carries a push, and is told which it is. */
async function twelveBatches(link, device = {}) {
  const { id } = fleet.engineer.member;
  const { transport } = connectAs(server.url, id, fleet.engineer);
  const traffic = { sent: 0, out: 0, mostOut: 0, taken: [] };
  async function deliver(request) {
    const reply = await transport.push(request);
    traffic.taken.push(Number(request.changes[0].fields.title));
    return reply;
  }
  function push(request) {
    traffic.mostOut = Math.max(traffic.mostOut, ++traffic.out);
    return link(request, deliver, traffic.sent++).finally(() => traffic.out--);
  }
  const task = await syncedTask();
  const tablet = await startClient(id, { ...transport, push, batchCharacters: 3 }, device);
  await tablet.saveEach(
    IN_ORDER.map((n) => [editing('maintenanceTasks', task, { title: `${n}` })]),
  );
  return { tablet, traffic };
}

test('on a quick link two batches are out at a time, and none is sent twice', async () => {
  let last = Promise.resolve();
  const inTurn = (request, deliver) => (last = last.then(() => deliver(request)));
  const { tablet, traffic } = await twelveBatches(inTurn);

  await tablet.push();

  expect(traffic).toEqual({ sent: 12, out: 0, mostOut: 2, taken: IN_ORDER });
});

test('on a slow link one batch is out at a time', async () => {
  let clock = Date.now();
  const slowly = (request, deliver) => deliver(request).finally(() => (clock += 5000));
  const { tablet, traffic } = await twelveBatches(slowly, { now: () => new Date(clock) });

  await tablet.push();

  expect(traffic).toEqual({ sent: 12, out: 0, mostOut: 1, taken: IN_ORDER });
});

test.each([
  [
    'one overtakes another',
    (request, deliver, turn) => setTimeout(turn === 1 ? 200 : 0).then(() => deliver(request)),
  ],
  ['the server knows no aliases', (request, deliver) => deliver({ ...request, alias: undefined })],
])('batches are taken in order, and at most two are sent again, when %s', async (_, link) => {
  const { tablet, traffic } = await twelveBatches(link);

  await tablet.sync();

  expect(traffic.taken).toEqual(IN_ORDER);
  expect(traffic.sent).toBeLessThanOrEqual(14);
  expect(await tablet.replica.outbox.counts()).toEqual({ waiting: 0, held: 0 });
});

test('when a batch is lost on the way, the one behind it is not taken, and both stay queued', async () => {
  const losing = (request, deliver, turn) =>
    turn === 1 ? Promise.reject(unreachable()) : deliver(request);
  const { tablet, traffic } = await twelveBatches(losing);

  await expect(tablet.push()).rejects.toThrow('cannot be reached');
  expect(traffic).toMatchObject({ sent: 3, out: 0, taken: [0] });
  await tablet.sync();

  expect(traffic.taken).toEqual(IN_ORDER);
});

/** A device whose first pull comes a record to a page, faster than it can store them. */
async function slowToStore(tasks, beforeWrite = () => {}) {
  await phone.saveEach(Array.from({ length: tasks }, (_, turn) => [newTask(`Task ${turn}`)]));
  await phone.sync();
  const { id } = fleet.engineer.member;
  const { transport } = connectAs(server.url, id, fleet.engineer);
  const all = await transport.pull({});
  const pull = async ({ since }) => {
    const next = Number(since) + 1;
    const records = all.records.slice(next - 1, next);
    return { ...all, records, cursor: String(next), more: next < all.records.length };
  };
  const sqlite = await openDeviceDatabase();
  const commits = [];
  async function write(statements) {
    const pages = statements.filter(({ sql }) => sql.includes('SET cursor')).length;
    await setTimeout(1);
    beforeWrite(pages);
    commits.push(pages);
    return sqlite.write(statements);
  }
  const read = (statement) => setTimeout(1).then(() => sqlite.read(statement));
  const device = await startClient(id, { ...transport, pull }, { database: { read, write } });
  return { device, commits };
}

test('deep into a pull, pages that wait share a commit, and all arrive', async () => {
  const { device, commits } = await slowToStore(60);

  await device.sync();

  expect(commits.filter(Boolean).slice(0, 5)).toEqual([1, 1, 1, 1, 1]);
  expect(Math.max(...commits)).toBe(4);
  expect(titles(await tasksOn(device))).toEqual(titles(await onServer()));
});

test('during a long pull, a question in many steps does not wait for a commit at each', async () => {
  const { device, commits } = await slowToStore(60);
  const syncing = device.sync();
  await new Promise((stored) => device.changed.listen(stored));

  const before = commits.length;
  for (let step = 0; step < 10; step++) await tasksOn(device);

  expect(commits.length - before).toBeLessThanOrEqual(1);
  await syncing;
});

test('when a shared commit fails, no later page is stored, and the next pull leaves no gap', async () => {
  let full = true;
  const { device, commits } = await slowToStore(60, (pages) => {
    if (!full || pages < 3) return;
    full = false;
    throw new Error('The disk is full.');
  });

  await expect(device.sync()).rejects.toThrow('The disk is full.');
  const { cursor } = await device.replica.inbox.position();
  expect(Number(cursor)).toBe(commits.reduce((sum, pages) => sum + pages));

  await device.sync();
  expect(titles(await tasksOn(device))).toEqual(titles(await onServer()));
});

test('behind a proxy that takes only small requests, batches shrink, and what cannot pass is held', async () => {
  const { id } = fleet.engineer.member;
  const { transport } = connectAs(server.url, id, fleet.engineer);
  const push = (request) =>
    request.changes.length > 3
      ? Promise.reject(new ApiError('too_large', 'Too large.'))
      : transport.push(request);
  const tablet = await startClient(id, { ...transport, push });
  const small = [...'ABCDEFGH'].map((title) => [newTask(title)]);
  await tablet.saveEach(small.toSpliced(5, 0, [...'WXYZ'].map(newTask)));

  await tablet.sync();

  expect(titles(await onServer()).join('')).toBe('ABCDEFGH');
  expect(await tablet.replica.outbox.held()).toMatchObject([
    { problems: [{ message: 'Too large.' }] },
  ]);
});

test('work held for a missing record is sent again when that record arrives', async () => {
  const task = newTask('Oil');
  const completion = { taskId: task.id, vesselId: fleet.vesselId, doneAt: '2026-03-01' };
  await phone.save([creating('maintenanceCompletions', randomUUID(), completion)]);
  await phone.sync();
  expect(await phone.replica.outbox.held()).toMatchObject([{ reason: 'missing' }]);

  await put(fleet.master, task.table, task.fields, { id: task.id });
  await phone.sync();
  expect(await phone.replica.outbox.held()).toEqual([]);
  expect(await phone.replica.find('maintenanceCompletions')).toMatchObject([completion]);
});

test('a deletion shows at once, and an offline edit revives nothing', async () => {
  const task = await syncedTask();
  const bridge = await deviceOf(server, fleet.master);
  await bridge.save([removing('maintenanceTasks', task.id)]);
  expect(await tasksOn(bridge)).toEqual([]);

  await phone.save([editing('maintenanceTasks', task, { title: 'Edited' })]);
  await bridge.sync();
  await phone.sync();
  expect(await tasksOn(phone)).toEqual([]);
});

test('leaving a vessel drops its records, and keeps the unsent work in sight', async () => {
  const task = await syncedTask();
  await phone.save([editing('maintenanceTasks', task, { title: 'Too late' })]);
  await put(fleet.manager, 'members', { vesselIds: [] }, { id: fleet.engineer.member.id });
  await phone.sync();

  expect(await phone.replica.find('maintenanceTasks', { withDeleted: true })).toEqual([]);
  expect(await phone.replica.find('vessels')).toEqual([]);
  expect(await phone.replica.outbox.held()).toMatchObject([{ reason: 'not_permitted' }]);
});

test('on a shared tablet, work left at sign-out is neither seen nor sent by the next person', async () => {
  const database = await openDeviceDatabase();
  const first = await deviceOf(server, fleet.engineer, { database });
  await first.save([newTask('Unsent')]);
  await first.replica.inbox.clear();
  expect(await first.replica.find('vessels')).toEqual([]);

  expect(await tasksOn(await deviceOf(server, fleet.master, { database }))).toEqual([]);
  expect(await onServer()).toEqual([]);

  await deviceOf(server, fleet.engineer, { database });
  expect(await onServer()).toMatchObject([
    { title: 'Unsent', updatedBy: fleet.engineer.member.id },
  ]);
});

test('the loop hears of another device’s edit by itself, and sends its own when woken', async () => {
  const stop = new AbortController();
  const report = vi.fn();
  const loop = new SyncLoop(phone, report);
  const running = loop.run(stop.signal);
  onTestFinished(() => (stop.abort(), running));
  const patience = { timeout: 20_000 };
  await vi.waitFor(() => expect(report).toHaveBeenLastCalledWith({ state: 'synced' }), patience);

  await put(fleet.master, 'maintenanceTasks', newTask('Theirs').fields);
  await expect.poll(async () => titles(await tasksOn(phone)), patience).toEqual(['Theirs']);

  await phone.save([newTask('Mine')]);
  loop.wake();
  await expect.poll(async () => titles(await onServer()), patience).toEqual(['Mine', 'Theirs']);
  expect(report).not.toHaveBeenCalledWith({ state: 'offline' });
});
