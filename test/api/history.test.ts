import { randomUUID } from 'node:crypto';
import { editing, restDayId } from '@sternlight/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { changesIn, historyIdsOf } from '../../domain/src/rules/inspection/index.ts';
import { arrive, keeperOf, march } from '../rest/keeper.ts';
import { succeeded } from '../support/client.ts';
import { medicalOf } from '../support/registers.ts';
import { deskOf, draftOn } from '../support/risk.ts';
import { startTestServer } from '../support/server.ts';
import { change, crewedVessel, deviceOf, push, put } from '../support/sync.ts';

let server;
let fleet;
beforeAll(async () => {
  server = await startTestServer();
  fleet = await crewedVessel(server);
});
afterAll(() => server.close());

const task = (title) => ({ vesselId: fleet.vesselId, title, intervalDays: 30 });
const historyOf = (user, ids) => succeeded(user.get(`/history?ids=${ids}`));
const activity = (user, limit = 500) =>
  succeeded(user.get(`/history?vesselId=${fleet.vesselId}&limit=${limit}`));

/** What became of one field, newest first. */
const changesOf = async (ids, name) =>
  changesIn(await historyOf(fleet.master, ids))
    .flatMap(({ records }) => records.flatMap(({ fields }) => fields))
    .filter(({ field }) => field === name)
    .map(({ from, to, lost }) => [from, to, lost].filter(Boolean).join(' > '));

test('an edit of what its author had seen is an ordinary change, from one value to the next', async () => {
  const id = await put(fleet.manager, 'maintenanceTasks', task('Oil'));
  for (const [title, user] of Object.entries({ Early: fleet.engineer, Late: fleet.master })) {
    const device = await deviceOf(server, user);
    const [seen] = await device.replica.find('maintenanceTasks', { where: { id } });
    await device.save([editing('maintenanceTasks', seen, { title })]);
    await device.sync();
  }
  expect(await changesOf([id], 'title')).toEqual(['Early > Late', 'Oil > Early', 'Oil']);
});

test.each([
  [
    ['Early', 'Late'],
    ['Early > Late', 'Oil > Early > overwritten', 'Oil'],
  ],
  [
    ['Late', 'Early'],
    ['Oil > Late', 'Late > Early > neverApplied', 'Oil'],
  ],
])('of two edits made apart that arrive as %j, the earlier lost', async (order, told) => {
  const updatedAt = '2026-03-01T12:00:00.000Z';
  const id = await put(fleet.manager, 'maintenanceTasks', task('Oil'), { updatedAt });
  const [{ receivedAt: seenAt }] = await historyOf(fleet.master, [id]);
  for (const title of order) {
    const [user, at] = title === 'Early' ? [fleet.engineer, seenAt] : [fleet.master, new Date()];
    await put(user, 'maintenanceTasks', { title }, { id, seenAt, updatedAt: at });
  }
  expect(await changesOf([id], 'title')).toEqual(told);
});

test('a risk assessment’s history takes in its hazards', async () => {
  const id = await draftOn(fleet);
  const desk = await deskOf(server, fleet.master, id);
  await desk.editHazard({ controls: 'Two lines' });
  await desk.sync();
  const { ids } = await historyIdsOf(desk.replica, 'riskAssessments', id);
  expect(await changesOf(ids, 'controls')).toEqual(['Harness > Two lines', 'Harness']);
});

test('a shipmate’s certificates and rest reach neither crew nor engineer, by id or as activity', async () => {
  const { crew, engineer, master, manager, vesselId } = fleet;
  const mate = await server.join(manager, { vesselIds: [vesselId], canLog: true });
  const medical = await put(crew, 'certificates', medicalOf(crew, { vesselId }));
  const scan = { parentTable: 'certificates', parentId: medical, mime: 'application/pdf' };
  const scanId = await put(crew, 'attachments', scan);
  const seafarer = await keeperOf(server, crew, vesselId);
  const approver = await keeperOf(server, master, vesselId, crew);
  await seafarer.mark(march(3), '0-12');
  await arrive(seafarer, approver);
  await approver.approve(march(3));
  await seafarer.mark(march(3), '0-13');
  await arrive(approver, seafarer);

  const dayId = restDayId({ memberId: crew.member.id, vesselId }, march(3));
  const ids = [medical, scanId, ...(await historyIdsOf(approver.replica, 'restDays', dayId)).ids];
  const told = async (user) => {
    const answers = JSON.stringify([await historyOf(user, ids), await activity(user)]);
    return [...ids, crew.member.id].filter((id) => answers.includes(id));
  };
  for (const user of [crew, master]) expect(await told(user)).toHaveLength(6);
  for (const user of [mate, engineer]) expect(await told(user)).toEqual([]);
});

test('an import of hundreds of records is one small line of activity', async () => {
  const opId = randomUUID();
  const rows = Array.from({ length: 300 }, (_, row) =>
    change('maintenanceTasks', task(`Job ${row}`), { opId }),
  );
  await push(fleet.engineer, ...rows);
  const latest = await activity(fleet.crew, 1);
  expect(latest).toMatchObject([{ more: 299, effects: [{ id: rows[0].id, create: true }] }]);
  expect(JSON.stringify(latest).length).toBeLessThan(500);
});

test('long stretches of work that arrive late take their places among the rest by their time', async () => {
  const { manager, master, vesselId } = await crewedVessel(server);
  const atMinute = (minute) => new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString();
  const addAt = (minute) =>
    change('maintenanceTasks', { ...task('Oil'), vesselId }, { updatedAt: atMinute(minute) });
  const sparse = Array.from({ length: 100 }, (_, turn) => turn * 10);
  const dense = Array.from({ length: 40 }, (_, turn) => 901 + turn * 2);
  for (const minute of dense) await push(manager, addAt(minute));
  const late = sparse.map(addAt);
  await push(master, ...late);

  const listed = await succeeded(master.get(`/history?vesselId=${vesselId}&limit=61`));

  const newestFirst = [...sparse, ...dense].sort((a, b) => b - a).map(atMinute);
  expect(listed.slice(1).map(({ at }) => at)).toEqual(newestFirst.slice(0, 60));
  expect(await historyOf(master, [late[50].id])).toMatchObject([
    { at: atMinute(500), memberId: master.member.id, effects: [{ id: late[50].id }] },
  ]);
});
