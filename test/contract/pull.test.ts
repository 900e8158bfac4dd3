import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { attempt, CATAMARAN, change, pull, push, put, seenBy } from '../support/sync.ts';
import { onEachServer } from './servers.ts';

const idsOf = ({ records }) => records.map(({ id }) => id);

onEachServer((fleet) => {
  const addTask = (vesselId = fleet.vesselId) =>
    put(fleet.manager, 'maintenanceTasks', { vesselId, title: 'Oil', intervalDays: 30 });

  test('a pull gives only what changed since its cursor', async () => {
    const { cursor } = await pull(fleet.crew);
    const id = await addTask();
    const next = await pull(fleet.crew, cursor);

    expect(next).toMatchObject({ records: [{ id, table: 'maintenanceTasks' }], reset: false });
    expect((await pull(fleet.crew, next.cursor)).records).toEqual([]);
  });

  test('nothing of another vessel or organisation is given', async () => {
    const elsewhere = await put(fleet.manager, 'vessels', CATAMARAN);
    const id = await addTask(elsewhere);
    const stranger = await fleet.server.signUp();

    expect(idsOf(await pull(fleet.dpa))).toContain(id);
    expect(idsOf(await pull(fleet.master))).not.toContain(id);
    expect(idsOf(await pull(fleet.master))).not.toContain(elsewhere);
    expect(idsOf(await pull(stranger)).sort()).toEqual(
      [stranger.member.id, stranger.member.orgId].sort(),
    );
  });

  test('an id from another organisation touches nothing there', async () => {
    const stranger = await fleet.server.signUp();
    await attempt(stranger, 'vessels', { ...CATAMARAN, name: 'Taken' }, { id: fleet.vesselId });

    expect((await seenBy(fleet.crew, 'vessels')).map(({ name }) => name)).toEqual(['Halcyon']);
  });

  test('a change of vessels starts the pull again, with what was written before it', async () => {
    const mover = await fleet.server.join(fleet.manager, { role: 'engineer' });
    const id = await addTask();
    const { cursor } = await pull(mover);
    await put(fleet.manager, 'members', { vesselIds: [fleet.vesselId] }, { id: mover.member.id });
    const next = await pull(mover, cursor);

    expect(next.reset).toBe(true);
    expect(idsOf(next)).toContain(id);
  });

  test('a waiting pull sleeps through what it may not read, and wakes for what it may', async () => {
    const elsewhere = await put(fleet.manager, 'vessels', CATAMARAN);
    const waiting = fleet.crew.get(`/sync/pull?since=${(await pull(fleet.crew)).cursor}&wait=50`);
    await sleep(50);
    await addTask(elsewhere);
    await sleep(50);
    const id = await addTask();

    expect(idsOf((await waiting).body)).toEqual([id]);
  });

  test('pulls woken by one push each get their own answer', async () => {
    const { server, manager, crew, engineer } = fleet;
    const leaver = await server.join(manager, { role: 'dpa' });
    const waiting = [];
    for (const user of [crew, leaver, engineer])
      waiting.push(user.get(`/sync/pull?since=${(await pull(user)).cursor}&wait=20`));
    await sleep(100);
    const [crews, engineers] = [crew, engineer].map(({ member }) =>
      change('certificates', {
        memberId: member.id,
        type: 'medical',
        title: 'ENG1',
        issuedAt: '2020-01-01',
        expiresAt: '2021-01-01',
      }),
    );
    const dismissal = change('members', { active: false }, { id: leaver.member.id });
    await push(manager, crews, engineers, dismissal);

    const answers = (await Promise.all(waiting)).map(({ body }) =>
      body.error ? body.error.code : idsOf(body).filter((id) => id !== dismissal.id),
    );
    expect(answers).toEqual([[crews.id], 'deactivated', [engineers.id]]);
  });

  test('a device that had caught up misses nothing written before or during its next wait', async () => {
    const waitFrom = async ({ cursor, mark }) =>
      (await fleet.crew.get(`/sync/pull?since=${cursor}&mark=${mark}&wait=100`)).body;
    const caughtUp = await pull(fleet.crew);
    const before = await addTask();
    const first = await waitFrom(caughtUp);
    const second = waitFrom(first);
    const during = await addTask();

    expect([idsOf(first), idsOf(await second)]).toEqual([[before], [during]]);
  });

  test('a waiting pull with no news ends empty', async () => {
    const { cursor } = await pull(fleet.crew);

    expect((await fleet.crew.get(`/sync/pull?since=${cursor}&wait=0.1`)).body).toMatchObject({
      records: [],
      cursor,
    });
  });

  test('a long history comes in pages, each record once', async () => {
    const manager = await fleet.server.signUp();
    const vesselId = await put(manager, 'vessels', CATAMARAN);
    const task = () => change('maintenanceTasks', { vesselId, title: 'Oil', intervalDays: 30 });
    for (const size of [2000, 2000, 100])
      await push(manager, ...Array.from({ length: size }, task));
    const ids = idsOf(await pull(manager));

    expect((await manager.get('/sync/pull')).body.more).toBe(true);
    expect([ids.length, new Set(ids).size]).toEqual([4103, 4103]);
  });

  test('a deactivated member reads nothing, and what they hand in is held', async () => {
    const leaver = await fleet.server.join(fleet.manager, { role: 'dpa' });
    const id = await addTask();
    await put(fleet.manager, 'members', { active: false }, { id: leaver.member.id });

    expect(await leaver.get('/sync/pull')).toMatchObject({
      status: 403,
      body: { error: { code: 'deactivated' } },
    });
    expect((await leaver.get('/sync/pull?mark=unknown')).status).toBe(409);
    expect(await attempt(leaver, 'maintenanceTasks', { title: 'Mine' }, { id })).toBe(
      'not_permitted',
    );
  });

  test('a mark that the server never gave means that its history has changed', async () => {
    const { mark } = await pull(fleet.crew);
    await addTask();
    const changed = { status: 409, body: { error: { code: 'history_changed' } } };

    expect((await fleet.crew.get(`/sync/pull?mark=${mark}`)).status).toBe(200);
    expect(await fleet.crew.get('/sync/pull?mark=unknown')).toMatchObject(changed);
    expect(await fleet.crew.post('/sync/push', { changes: [], mark: 'unknown' })).toMatchObject(
      changed,
    );
  });
});
