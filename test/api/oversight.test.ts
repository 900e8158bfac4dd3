import { afterAll, beforeAll, expect, test } from 'vitest';
import { succeeded } from '../support/client.ts';
import { startTestServer } from '../support/server.ts';
import { CATAMARAN, change, crewedVessel, pull, push, put, seenBy } from '../support/sync.ts';

let server;
let fleet;
beforeAll(async () => {
  server = await startTestServer();
  fleet = await crewedVessel(server);
});
afterAll(() => server.close());

const task = (title) => ({ vesselId: fleet.vesselId, title, intervalDays: 30 });
const on = (day) => `2026-03-0${day}T12:00:00.000Z`;

test('a vessel has been heard from when its crew have synced, not when shore staff have', async () => {
  const { manager, crew, vesselId } = await crewedVessel(server);
  await put(manager, 'vessels', CATAMARAN);
  await pull(manager);
  expect(await succeeded(manager.get('/sync/vessels'))).toEqual([{ vesselId, syncedAt: null }]);

  await pull(crew);
  expect(await succeeded(manager.get('/sync/vessels'))).toEqual([
    { vesselId, syncedAt: expect.any(String) },
  ]);
});

test('a record’s history says who changed what, with the value that lost a conflict', async () => {
  const { engineer, master, crew, manager } = fleet;
  const id = await put(engineer, 'maintenanceTasks', task('Oil'), { updatedAt: on(1) });
  await put(master, 'maintenanceTasks', { title: 'Won' }, { id, updatedAt: on(3) });
  await put(
    engineer,
    'maintenanceTasks',
    { title: 'Lost', equipment: 'Pump' },
    { id, updatedAt: on(2) },
  );

  expect(await succeeded(crew.get(`/history?ids=${id}`))).toMatchObject([
    { memberId: master.member.id, at: on(3), effects: [{ fields: { title: 'Won' } }] },
    {
      memberId: engineer.member.id,
      effects: [{ fields: { title: 'Lost', equipment: 'Pump' }, lost: ['title'] }],
    },
    { at: on(1), effects: [{ create: true }] },
  ]);
  for (const outsider of [await server.join(manager, { role: 'master' }), await server.signUp()]) {
    expect(await succeeded(outsider.get(`/history?ids=${id}`))).toEqual([]);
    expect(
      JSON.stringify(await succeeded(outsider.get(`/history?vesselId=${fleet.vesselId}`))),
    ).not.toContain(id);
  }
});

test('a deactivated member’s work waits for the fleet manager, who accepts some and declines some', async () => {
  const { manager, dpa, vesselId } = fleet;
  const leaver = await server.join(manager, { role: 'engineer', vesselIds: [vesselId] });
  const memberId = leaver.member.id;
  await put(manager, 'members', { active: false }, { id: memberId });
  const [good, unwanted] = ['good', 'unwanted'].map((opId) =>
    change('maintenanceTasks', task(opId), { opId }),
  );
  await push(
    leaver,
    good,
    unwanted,
    change('members', { active: true }, { id: memberId, opId: 'sly' }),
  );

  expect((await dpa.get('/sync/hand-ins')).status).toBe(403);
  expect(
    (await leaver.post('/sync/hand-ins', { memberId, opIds: ['good'], accept: true })).status,
  ).toBe(403);
  await succeeded(manager.post('/sync/hand-ins', { memberId, opIds: ['unwanted'], accept: false }));
  const results = await succeeded(
    manager.post('/sync/hand-ins', { memberId, opIds: ['good', 'unwanted', 'sly'], accept: true }),
  );

  expect(results).toMatchObject([
    { opId: 'good', outcome: 'applied' },
    { opId: 'sly', reason: 'not_permitted' },
  ]);
  expect(await succeeded(manager.get('/sync/hand-ins'))).toMatchObject([{ opId: 'sly' }]);
  const theirs = (await seenBy(manager, 'maintenanceTasks')).filter(
    ({ updatedBy }) => updatedBy === memberId,
  );
  expect(theirs).toMatchObject([{ title: 'good' }]);
});
