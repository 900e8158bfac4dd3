import { randomUUID } from 'node:crypto';
import { calendarDateOf, plusDays } from '@sternlight/domain';
import { v5 } from 'uuid';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cells } from '../rest/days.ts';
import { arrive, keeperOf, march } from '../rest/keeper.ts';
import { startTestServer } from '../support/server.ts';
import { attempt, CATAMARAN, crewedVessel, pull, put, seenBy } from '../support/sync.ts';

let server, fleet;

beforeAll(async () => {
  server = await startTestServer();
  fleet = await crewedVessel(server);
});
afterAll(() => server.close());

const at = new Date().toISOString();
const berth = () => ({ memberId: fleet.crew.member.id, vesselId: fleet.vesselId });
const idOf = (date, { memberId, vesselId } = berth()) => v5(`${vesselId}/${date}`, memberId);

function record(user, date, more = {}) {
  const fields = { ...berth(), date, restCells: cells('0-12'), ...more };
  return attempt(user, 'restDays', fields, { id: idOf(date, fields) });
}

const copyOf = (date) => ({
  ...berth(),
  month: date.slice(0, 7),
  days: [{ date, cells: 'ffffff000000' }],
  splitRule: 'strict',
  at,
});

const stored = async (date) =>
  (await seenBy(fleet.crew, 'restDays')).find(({ id }) => id === idOf(date));

test('a day is stored as 48 cells, and a verdict or approval sent with it is passed over', async () => {
  const claims = {
    compliant: true,
    breaches: [],
    approvedBy: fleet.master.member.id,
    approvedAt: at,
  };
  expect(await record(fleet.crew, march(1), claims)).toBe('applied');
  expect(await stored(march(1))).toMatchObject({ restCells: cells('0-12'), approvalId: null });
  expect(await record(fleet.crew, march(1), { restCells: [true] })).toBe('invalid');
  expect(await record(fleet.crew, march(1), { approvalId: randomUUID() })).toBe('not_permitted');
  expect(await attempt(fleet.crew, 'restDays', {}, { id: idOf(march(1)), deleted: true })).toBe(
    'not_permitted',
  );
});

test('only the seafarer and their Master may record a day', async () => {
  for (const other of [fleet.engineer, fleet.dpa, fleet.manager]) {
    expect(await record(other, march(2))).toBe('not_permitted');
  }
  expect(await record(fleet.master, march(2))).toBe('applied');
  expect(await record(fleet.master, march(2), { memberId: fleet.dpa.member.id })).toBe(
    'not_permitted',
  );
});

test('only the Master approves and unlocks, with a reason, and neither can be taken back', async () => {
  await record(fleet.crew, march(3));
  const approvalId = await put(fleet.master, 'restApprovals', copyOf(march(3)));
  const unlock = { approvalId, date: march(3), reason: 'Wrong watch', at };
  for (const other of [fleet.crew, fleet.dpa, fleet.manager]) {
    expect(await attempt(other, 'restApprovals', copyOf(march(3)))).toBe('not_permitted');
    expect(await attempt(other, 'restUnlocks', unlock)).toBe('not_permitted');
  }
  expect(await record(fleet.crew, march(3), { approvalId: null })).toBe('not_permitted');
  expect(await attempt(fleet.master, 'restUnlocks', { ...unlock, reason: ' ' })).toBe('invalid');
  expect((await stored(march(3))).approvalId).toBe(approvalId);

  const id = await put(fleet.master, 'restUnlocks', unlock);
  expect((await stored(march(3))).approvalId).toBeNull();
  expect(await attempt(fleet.master, 'restUnlocks', {}, { id, deleted: true })).toBe(
    'not_permitted',
  );
  expect(await attempt(fleet.master, 'restApprovals', copyOf(march(2)), { id: approvalId })).toBe(
    'not_permitted',
  );
});

test('nobody signs a month for the seafarer', async () => {
  await record(fleet.crew, march(4));
  const signed = { ...copyOf(march(4)), name: 'Олена Коваль' };
  expect(await attempt(fleet.master, 'restSignatures', signed)).toBe('not_permitted');
  expect(await attempt(fleet.crew, 'restSignatures', signed)).toBe('applied');
});

test('a day still to come is kept as a plan, which the Master can neither approve nor confirm', async () => {
  const ahead = plusDays(calendarDateOf(new Date()), 5);
  await record(fleet.crew, ahead);
  expect((await stored(ahead)).planned).toBe(true);
  expect(await attempt(fleet.master, 'restApprovals', copyOf(ahead))).toBe('invalid');

  await record(fleet.crew, march(5), { planned: true });
  expect(await record(fleet.master, march(5), { planned: false })).toBe('not_permitted');
  expect(await record(fleet.crew, march(5), { planned: false })).toBe('applied');
});

test('an edit becomes an amendment whether it arrives before the approval or after', async () => {
  const edit = (date) => record(fleet.crew, date, { restCells: cells('0-9') });
  await record(fleet.crew, march(6));
  await edit(march(6));
  await put(fleet.master, 'restApprovals', copyOf(march(6)));
  await record(fleet.crew, march(7));
  await put(fleet.master, 'restApprovals', copyOf(march(7)));
  await edit(march(7));

  const amendments = await seenBy(fleet.master, 'restAmendments');
  for (const date of [march(6), march(7)]) {
    expect((await stored(date)).restCells).toEqual(cells('0-12'));
    expect(amendments.filter((each) => each.date === date)).toMatchObject([
      { proposed: { cells: 'ffffc0000000' } },
    ]);
  }
  const { id, ...forged } = amendments[0];
  expect(await attempt(fleet.master, 'restAmendments', forged)).toBe('not_permitted');
});

test('nothing of a shipmate’s rest reaches a crew member’s device', async () => {
  const { vesselId } = fleet;
  const shipmate = await keeperOf(server, fleet.engineer, vesselId);
  await shipmate.mark(march(10), '0-12');
  await shipmate.signMonth();
  await shipmate.sync();
  const master = await keeperOf(server, fleet.master, vesselId, fleet.engineer);
  await master.approveMonth();
  await shipmate.mark(march(10), '0-11');
  await arrive(master, shipmate);
  await master.decline(march(10));
  await master.unlock(march(10), 'Wrong watch');
  await master.sync();

  const crew = await keeperOf(server, fleet.crew, vesselId);
  const theirs = { where: { memberId: fleet.engineer.member.id } };
  const tables = [
    'restDays',
    'restApprovals',
    'restSignatures',
    'restAmendments',
    'restDecisions',
    'restUnlocks',
  ] as const;
  for (const table of tables) {
    expect(await master.replica.find(table, theirs)).toHaveLength(1);
    expect(await crew.replica.find(table, theirs)).toEqual([]);
  }
});

test('a joiner’s history reaches the Master without a reset, and goes when they leave', async () => {
  const { manager, vesselId } = fleet;
  const tern = await put(manager, 'vessels', { ...CATAMARAN, name: 'Tern' });
  const rover = await server.join(manager, { vesselIds: [tern] });
  const memberId = rover.member.id;
  await record(rover, march(1), { memberId, vesselId: tern });

  const master = await keeperOf(server, fleet.master, vesselId, rover);
  const vesselsSeen = async () => {
    await master.sync();
    const days = await master.replica.find('restDays', { where: { memberId }, orderBy: 'date' });
    return days.map((day) => day.vesselId);
  };
  expect(await vesselsSeen()).toEqual([]);

  await put(manager, 'members', { vesselIds: [vesselId] }, { id: memberId });
  await record(rover, march(2), { memberId });
  const { cursor } = await master.replica.inbox.position();
  expect((await pull(fleet.master, cursor)).reset).toBe(false);
  expect(await vesselsSeen()).toEqual([tern, vesselId]);

  await put(manager, 'members', { vesselIds: [tern] }, { id: memberId });
  expect(await vesselsSeen()).toEqual([vesselId]);
});

test('a day of someone whose id no member could have is held like any other', async () => {
  const memberId = '11111111-1111-1111-1111-111111111111';
  const day = { ...berth(), memberId, date: march(1), restCells: cells('0-12') };
  expect(await attempt(fleet.master, 'restDays', day)).toBe('missing');
});
