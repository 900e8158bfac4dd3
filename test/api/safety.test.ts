import { randomUUID } from 'node:crypto';
import { creating, editing, findingsIn, relabelling } from '@sternlight/domain';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { faultOn, flares, inDays } from '../support/registers.ts';
import { startTestServer } from '../support/server.ts';
import { attempt, CATAMARAN, crewedVessel, deviceOf, put, seenBy } from '../support/sync.ts';

let server, vesselId, manager, master, engineer, crew;
beforeAll(async () => {
  server = await startTestServer();
  ({ vesselId, manager, master, engineer, crew } = await crewedVessel(server));
});
afterAll(() => server.close());

const addItem = () => put(engineer, 'safetyItems', flares(vesselId));
const stored = async (table, id) => (await seenBy(crew, table)).find((one) => one.id === id);

test('crew read the register and its faults, and change none of it', async () => {
  const itemId = await addItem();
  const id = await put(engineer, 'faultLogs', faultOn(itemId));
  expect(await stored('safetyItems', itemId)).toMatchObject(flares(vesselId));
  expect([
    await attempt(crew, 'safetyItems', flares(vesselId)),
    await attempt(crew, 'safetyItems', { expiresAt: '2040-01-01' }, { id: itemId }),
    await attempt(crew, 'safetyServices', { itemId, doneAt: '2026-01-01' }),
    await attempt(crew, 'faultLogs', faultOn(itemId)),
    await attempt(crew, 'faultLogs', { status: 'closed', resolution: 'Dried' }, { id }),
  ]).toEqual(Array(5).fill('not_permitted'));
});

describe('a fault', () => {
  test('takes its vessel from its item, and stays with both', async () => {
    const id = await put(engineer, 'faultLogs', faultOn(await addItem()));
    expect(await stored('faultLogs', id)).toMatchObject({ vesselId, authorId: engineer.member.id });

    const theirs = await put(
      manager,
      'safetyItems',
      flares(await put(manager, 'vessels', CATAMARAN)),
    );
    expect([
      await attempt(engineer, 'faultLogs', faultOn(theirs)),
      await attempt(engineer, 'faultLogs', faultOn(theirs, { vesselId })),
      await attempt(manager, 'faultLogs', { itemId: theirs }, { id }),
      await attempt(engineer, 'faultLogs', faultOn(randomUUID())),
    ]).toEqual(['not_permitted', 'not_permitted', 'not_permitted', 'missing']);
  });

  test('on other equipment names it in words', async () => {
    const log = (more) => attempt(engineer, 'faultLogs', faultOn(null, { vesselId, ...more }));
    expect([await log({ equipment: 'Windlass' }), await log({})]).toEqual(['applied', 'invalid']);
  });

  test('closes only with a resolution, in the name of whoever closed it', async () => {
    const id = await put(engineer, 'faultLogs', faultOn(await addItem()));
    const close = (more) => attempt(engineer, 'faultLogs', { status: 'closed', ...more }, { id });
    expect([await close({}), await close({ resolution: ' ' })]).toEqual(['invalid', 'invalid']);

    await close({ resolution: 'New canister', closedById: master.member.id });
    await put(master, 'faultLogs', { severity: 'low' }, { id });
    expect(await stored('faultLogs', id)).toMatchObject({
      closedAt: expect.any(String),
      closedById: engineer.member.id,
    });

    await put(master, 'faultLogs', { status: 'open' }, { id });
    expect(await stored('faultLogs', id)).toMatchObject({ resolution: null, closedAt: null });
  });

  test('closed on two devices keeps the later closing whole', async () => {
    const at = (day) => `2026-03-0${day}T12:00:00.000Z`;
    const id = await put(engineer, 'faultLogs', faultOn(await addItem()), { updatedAt: at(1) });
    const closing = (day) => ({ status: 'closed', resolution: `Day ${day}`, closedAt: at(day) });
    await put(master, 'faultLogs', closing(3), { id, updatedAt: at(3) });
    await put(engineer, 'faultLogs', { ...closing(2), severity: 'low' }, { id, updatedAt: at(2) });
    expect(await stored('faultLogs', id)).toMatchObject({
      ...closing(3),
      closedById: master.member.id,
      severity: 'low',
    });
  });

  test('logged at sea on an item deleted ashore arrives, and counts under the item’s name', async () => {
    const [itemId, id] = [await addItem(), randomUUID()];
    const device = await deviceOf(server, engineer);
    await device.save([creating('faultLogs', id, faultOn(itemId, { vesselId }))]);
    await put(manager, 'safetyItems', {}, { id: itemId, deleted: true });
    await device.sync();
    const findings = await findingsIn(
      'safety',
      (await deviceOf(server, master)).replica,
      inDays(0),
    );
    expect(findings.filter((one) => [id, itemId].includes(one.id))).toMatchObject([
      { id, level: 'red', title: 'Pyrotechnics · Bridge' },
    ]);
  });
});

describe('a replacement', () => {
  const newUnit = (itemId, year) => ({
    itemId,
    work: 'replacement',
    doneAt: `${year}-07-01`,
    expiresAt: `${year + 3}-06-30`,
    serial: `B-${year}`,
  });
  const replace = (itemId, year) => put(engineer, 'safetyServices', newUnit(itemId, year));
  const voidIt = (id) => put(engineer, 'safetyServices', {}, { id, deleted: true });
  async function labelOf(itemId) {
    const { serial, expiresAt } = await stored('safetyItems', itemId);
    return `${serial} ${expiresAt}`;
  }

  test('gives the item its label, and keeps the old one in a history that cannot be edited', async () => {
    const itemId = await addItem();
    const id = await replace(itemId, 2025);
    expect(await labelOf(itemId)).toBe('B-2025 2028-06-30');
    expect(await stored('safetyServices', id)).toMatchObject({
      formerSerial: 'A-17',
      formerExpiresAt: '2025-06-30',
    });
    expect(await attempt(master, 'safetyServices', { doneAt: '2025-01-01' }, { id })).toBe(
      'not_permitted',
    );
  });

  test('needs a new expiry date, and cannot lie ahead', async () => {
    const unit = newUnit(await addItem(), 2025);
    expect([
      await attempt(engineer, 'safetyServices', { ...unit, expiresAt: null }),
      await attempt(engineer, 'safetyServices', { ...unit, doneAt: inDays(3) }),
      await attempt(engineer, 'safetyItems', flares(vesselId, { lastServicedAt: inDays(3) })),
    ]).toEqual(['invalid', 'invalid', 'invalid']);
  });

  test('that arrives after a later one leaves the label alone, as a plain service does', async () => {
    const itemId = await addItem();
    await replace(itemId, 2025);
    await replace(itemId, 2022);
    await put(engineer, 'safetyServices', { itemId, doneAt: '2026-01-01' });
    expect(await labelOf(itemId)).toBe('B-2025 2028-06-30');
  });

  test.each([
    ['oldest first', [2024, 2025], [0, 1], 'B-2025 2028-06-30'],
    ['newest first', [2024, 2025], [1, 0], 'B-2024 2027-06-30'],
    ['newest first, after a back-dated entry', [2025, 2024], [0, 1], 'B-2024 2027-06-30'],
    ['oldest first, after a back-dated entry', [2025, 2024], [1, 0], 'B-2025 2028-06-30'],
    ['where one was entered twice', [2025, 2025], [0, 1], 'B-2025 2028-06-30'],
  ])('when voided puts back the label before it: %s', async (_, years, order, between) => {
    const itemId = await addItem();
    const ids = [await replace(itemId, years[0]), await replace(itemId, years[1])];
    await voidIt(ids[order[0]]);
    expect(await labelOf(itemId)).toBe(between);
    await voidIt(ids[order[1]]);
    expect(await labelOf(itemId)).toBe('A-17 2025-06-30');
  });

  test('shows at once offline, and a correction made after it stands', async () => {
    const itemId = await addItem();
    const device = await deviceOf(server, engineer);
    const item = async () =>
      (await device.replica.find('safetyItems', { where: { id: itemId } }))[0];
    const done = creating('safetyServices', randomUUID(), { ...newUnit(itemId, 2025), vesselId });
    await device.save([done, ...relabelling(await item(), { ...done.fields, id: done.id }, [])]);
    expect(await item()).toMatchObject({ serial: 'B-2025', expiresAt: '2028-06-30' });

    await device.save([editing('safetyItems', await item(), { expiresAt: '2028-05-31' })]);
    await device.sync();
    expect(await labelOf(itemId)).toBe('B-2025 2028-05-31');
  });
});
