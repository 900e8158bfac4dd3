import { randomUUID } from 'node:crypto';
import { SYNC_LIMITS } from '@sternlight/domain';
import { expect, test } from 'vitest';
import { attempt, CATAMARAN, change, pull, push, put, seenBy } from '../support/sync.ts';
import { onEachServer } from './servers.ts';

const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

onEachServer((fleet) => {
  const task = (more = {}) => ({
    vesselId: fleet.vesselId,
    title: 'Oil',
    intervalDays: 30,
    ...more,
  });
  const oldTask = (more = {}) =>
    put(fleet.engineer, 'maintenanceTasks', task(more), { updatedAt: minutesAgo(60) });
  const edit = (id, fields, more = {}) =>
    attempt(fleet.engineer, 'maintenanceTasks', fields, { id, ...more });
  const stored = async (id, table = 'maintenanceTasks') =>
    (await seenBy(fleet.manager, table)).find((record) => record.id === id);

  test('a change with six keys creates a record, in the name of the token’s member', async () => {
    const reading = {
      vesselId: fleet.vesselId,
      engine: 'Port',
      hours: 1249.9,
      authorId: fleet.master.member.id,
    };
    const id = await put(fleet.engineer, 'engineHoursReadings', {
      ...reading,
      at: '2026-07-02T00:30:00+02:00',
    });

    expect(await stored(id, 'engineHoursReadings')).toMatchObject({
      hours: 1249.9,
      at: '2026-07-01T22:30:00.000Z',
      authorId: fleet.engineer.member.id,
      updatedBy: fleet.engineer.member.id,
      deleted: false,
    });
  });

  test('edits of different fields both stand, and the later edit of one field wins', async () => {
    const id = await oldTask();
    await edit(id, { title: 'Newer' }, { updatedAt: minutesAgo(10) });
    await edit(id, { title: 'Older', equipment: 'Gearbox' }, { updatedAt: minutesAgo(20) });

    expect(await stored(id)).toMatchObject({ title: 'Newer', equipment: 'Gearbox' });
  });

  test('intervals merge as a group, so two edits cannot leave a task with none', async () => {
    const id = await oldTask({ intervalMonths: 6 });
    await edit(id, { intervalDays: null }, { updatedAt: minutesAgo(10) });
    await edit(id, { intervalMonths: null }, { updatedAt: minutesAgo(20) });

    expect(await stored(id)).toMatchObject({ intervalDays: null, intervalMonths: 6 });
  });

  test('a clock set to 2035 wins nothing', async () => {
    const id = await oldTask();
    await edit(id, { title: 'From the future' }, { updatedAt: '2035-01-01T00:00:00Z' });
    await edit(id, { title: 'Afterwards' });

    expect((await stored(id)).title).toBe('Afterwards');
  });

  test('an edit beats what its author had seen, though their clock is years slow', async () => {
    const id = await put(fleet.engineer, 'maintenanceTasks', task());
    const seenAt = (await pull(fleet.engineer)).serverTime;
    await edit(id, { title: 'Corrected' }, { updatedAt: '2001-01-01T00:00:00Z', seenAt });

    expect((await stored(id)).title).toBe('Corrected');
  });

  test('a fast clock is corrected, so its hour-old edit loses to a newer one', async () => {
    const id = await oldTask();
    await edit(id, { title: 'Ten minutes ago' }, { updatedAt: minutesAgo(10) });
    const stale = change(
      'maintenanceTasks',
      { title: 'An hour ago' },
      { id, updatedAt: '2035-01-01T11:00:00Z' },
    );
    await fleet.master.post('/sync/push', { changes: [stale], sentAt: '2035-01-01T12:00:00Z' });

    expect((await stored(id)).title).toBe('Ten minutes ago');
  });

  test('an operation sent again gets its first answer, and is not applied twice', async () => {
    const id = await oldTask();
    const first = change(
      'maintenanceTasks',
      { title: 'First' },
      { id, opId: 'op-1', updatedAt: '2035-01-01T00:00:00Z' },
    );
    const answer = await push(fleet.engineer, first);
    await edit(id, { title: 'Second' });

    expect(await push(fleet.engineer, first)).toEqual(answer);
    expect((await stored(id)).title).toBe('Second');
  });

  test('a tombstone stays, whatever comes after', async () => {
    const id = await oldTask();
    await edit(id, {}, { deleted: true, updatedAt: minutesAgo(30) });
    await edit(id, { title: 'Back again' }, { deleted: false });

    expect((await stored(id)).deleted).toBe(true);
  });

  test('of three changes with a bad one between, two apply and the other says why not', async () => {
    const changes = [task(), task({ intervalDays: null }), task()].map((each) =>
      change('maintenanceTasks', each),
    );

    expect(await push(fleet.engineer, ...changes)).toMatchObject([
      { outcome: 'applied' },
      { outcome: 'held', reason: 'invalid', problems: [{ field: 'intervalDays' }] },
      { outcome: 'applied' },
    ]);
  });

  test('the changes of one operation apply together or not at all', async () => {
    const opId = randomUUID();
    const good = change('maintenanceTasks', task(), { opId });
    const results = await push(
      fleet.engineer,
      good,
      change('maintenanceTasks', task({ title: '' }), { opId }),
    );

    expect(results).toMatchObject([{ opId, outcome: 'held' }]);
    expect(await stored(good.id)).toBeUndefined();
  });

  test('a child that arrives before its parent is held, and applies when sent again', async () => {
    const parent = change('maintenanceTasks', task());
    const child = change('maintenanceCompletions', { taskId: parent.id, doneAt: '2026-03-01' });

    expect(await push(fleet.engineer, child, parent)).toMatchObject([{ reason: 'missing' }, {}]);
    expect(await push(fleet.engineer, child)).toMatchObject([{ outcome: 'applied' }]);
    expect((await stored(child.id, 'maintenanceCompletions')).vesselId).toBe(fleet.vesselId);
  });

  test.each([
    ['an unknown table', () => change('constructor', {}), 'table'],
    ['an id that is no UUID', () => change('maintenanceTasks', task(), { id: "'; --" }), 'id'],
    ['an unknown field', () => change('maintenanceTasks', task({ colour: 'red' })), 'colour'],
    ['a NUL in text', () => change('maintenanceTasks', task({ title: 'a\0b' })), 'title'],
    ['half a surrogate pair', () => change('maintenanceTasks', task({ title: '\ud83d' })), 'title'],
    [
      '31 February',
      () => change('maintenanceTasks', task({ lastDoneAt: '2026-02-31' })),
      'lastDoneAt',
    ],
    ['a wrong IMO check digit', () => change('vessels', { ...CATAMARAN, imo: '8814274' }), 'imo'],
  ])('%s is held, with the field named', async (_, bad, field) => {
    expect(await push(fleet.manager, bad())).toMatchObject([
      { reason: 'invalid', problems: [{ field }] },
    ]);
  });

  test('derived values in a push are passed over', async () => {
    const id = await oldTask({ status: 'ok', nextDueAt: '2099-01-01' });

    expect(await stored(id)).not.toHaveProperty('nextDueAt');
  });

  test('a record cannot be moved to another vessel, nor a completion rewritten', async () => {
    const [id, vesselId] = [await oldTask(), await put(fleet.manager, 'vessels', CATAMARAN)];
    const done = await put(fleet.engineer, 'maintenanceCompletions', {
      taskId: id,
      doneAt: '2026-03-01',
    });

    expect(await attempt(fleet.manager, 'maintenanceTasks', { vesselId }, { id })).toBe(
      'not_permitted',
    );
    expect(
      await attempt(
        fleet.manager,
        'maintenanceCompletions',
        { doneAt: '2026-04-01' },
        { id: done },
      ),
    ).toBe('not_permitted');
  });

  test('whoever adds a vessel is assigned to it, and deleting it archives it', async () => {
    const id = await put(fleet.manager, 'vessels', { ...CATAMARAN, imo: 'IMO 9811000' });
    await put(fleet.manager, 'vessels', {}, { id, deleted: true });

    expect(await stored(id, 'vessels')).toMatchObject({
      imo: '9811000',
      archived: true,
      deleted: false,
    });
    expect((await stored(fleet.manager.member.id, 'members')).vesselIds).toContain(id);
  });

  test('a push creates no member, changes no account, and leaves a fleet manager in place', async () => {
    const asManager = (fields, id = fleet.manager.member.id) =>
      attempt(fleet.manager, 'members', fields, { id });
    const newcomer = { userId: randomUUID(), displayName: 'Stowaway', role: 'crew' };

    expect(await asManager(newcomer, randomUUID())).toBe('not_permitted');
    expect(await asManager({ userId: randomUUID() }, fleet.crew.member.id)).toBe('not_permitted');
    expect(await asManager({ role: 'dpa' })).toBe('not_permitted');
    expect(await asManager({ active: false })).toBe('not_permitted');
  });

  test('a push past the limits, or with no token, is refused whole', async () => {
    const one = change('vessels', {});
    const deep = change('vessels', { name: JSON.parse('['.repeat(20) + ']'.repeat(20)) });
    const statusOf = async (user, changes) => (await user.post('/sync/push', { changes })).status;

    expect(await statusOf(fleet.manager, Array(SYNC_LIMITS.changes + 1).fill(one))).toBe(400);
    expect(await statusOf(fleet.manager, [deep])).toBe(400);
    expect(await statusOf(fleet.server, [one])).toBe(401);
  });
});
