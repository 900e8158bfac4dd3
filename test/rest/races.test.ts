import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { crewedVessel, startQuickServer } from '../support/sync.ts';
import { cells } from './days.ts';
import { arrive, keeperOf, march } from './keeper.ts';

const DAY = march(10);
let server, fleet, crew, master, relief;

beforeAll(async () => {
  server = await startQuickServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  fleet = await crewedVessel(server);
  const { vesselId } = fleet;
  const second = await server.join(fleet.manager, { role: 'master', vesselIds: [vesselId] });
  crew = await keeperOf(server, fleet.crew, vesselId);
  await crew.mark(DAY, '0-12');
  await crew.sync();
  master = await keeperOf(server, fleet.master, vesselId, fleet.crew);
  relief = await keeperOf(server, second, vesselId, fleet.crew);
});

describe.each([
  ['the edit', () => arrive(crew, master, relief)],
  ['the approval', () => arrive(master, crew, relief)],
])('an edit races an approval, and %s arrives first', (_, race) => {
  beforeEach(async () => {
    await crew.mark(DAY, '8-17');
    await master.approve(DAY);
  });

  test('what the Master saw is the record, and the edit waits as an amendment', async () => {
    await race();
    for (const keeper of [crew, master]) {
      expect(await keeper.day(DAY)).toMatchObject({
        stored: { restCells: cells('0-12') },
        approvedBy: fleet.master.member.id,
        waiting: [{ editorId: fleet.crew.member.id }],
      });
      expect(await keeper.held()).toEqual([]);
    }
    expect(await master.findings(DAY)).toMatchObject([
      {
        reason: { code: 'restAmended', count: 1 },
        awaits: expect.arrayContaining([fleet.master.member.id]),
      },
    ]);
  });

  test('accepting it approves the day as edited, with its breach', async () => {
    await race();
    await master.accept(DAY);
    const accepted = {
      restCells: cells('8-17'),
      locked: true,
      breaches: ['MIN_10H_IN_24H'],
      waiting: [],
    };
    expect(await master.day(DAY)).toMatchObject(accepted);
    await arrive(master, crew);
    expect(await crew.day(DAY)).toMatchObject({
      ...accepted,
      stored: { restCells: cells('8-17') },
    });
  });

  test('once one Master has declined it, the other’s acceptance is held', async () => {
    await race();
    await master.decline(DAY);
    await relief.accept(DAY);
    await arrive(master, relief);
    expect(await relief.held()).toEqual(['This amendment has already been decided.']);
    expect(await relief.day(DAY)).toMatchObject({
      restCells: cells('0-12'),
      locked: true,
      waiting: [],
    });
  });

  test('a comment saved after the hours is accepted without undoing them', async () => {
    await crew.enter(DAY, { comment: 'Called out' });
    await race();
    while ((await master.day(DAY)).waiting.length > 0) await master.accept(DAY);
    await arrive(master, crew);
    expect(await crew.day(DAY)).toMatchObject({
      restCells: cells('8-17'),
      comment: 'Called out',
      waiting: [],
    });
  });

  test('clearing the day, once accepted, leaves it unrecorded and open', async () => {
    await crew.enter(DAY, { restCells: null });
    await race();
    await master.accept(DAY);
    if ((await master.day(DAY)).waiting.length > 0) await master.accept(DAY);
    await arrive(master, crew);
    expect(await crew.day(DAY)).toMatchObject({ state: 'unrecorded', locked: false, waiting: [] });
  });
});

test('a second edit, made before the approval and sent after it, is an amendment too', async () => {
  await crew.mark(DAY, '0-11');
  await crew.sync();
  await crew.mark(DAY, '0-10');
  await master.approve(DAY);
  await arrive(master, crew);
  await master.accept(DAY);
  await master.accept(DAY);
  await arrive(master, crew);
  expect(await crew.day(DAY)).toMatchObject({
    restCells: cells('0-10'),
    locked: true,
    waiting: [],
  });
});

test('an edit queued on an approved day is never shown as approved', async () => {
  await master.approve(DAY);
  await arrive(master, crew);
  await crew.mark(DAY, '0-20');
  expect(await crew.day(DAY)).toMatchObject({ restCells: cells('0-12'), locked: true });
});

test('of two Masters’ approvals, the first to arrive stands and both are kept', async () => {
  await relief.mark(DAY, '0-14');
  await relief.approve(DAY);
  await master.approve(DAY);
  await arrive(master, relief);

  const { book, day } = await relief.read(DAY);
  expect(book.approvals).toHaveLength(2);
  expect(day).toMatchObject({ restCells: cells('0-12'), approvedBy: fleet.master.member.id });
  expect(day.waiting).toHaveLength(1);
});

test('an unlock does not lift an approval that its Master never saw', async () => {
  await master.approve(DAY);
  await arrive(master, relief);
  await relief.unlock(DAY, 'Wrong watch');
  await master.unlock(DAY, 'Overtime left out');
  await master.mark(DAY, '0-11');
  await master.approve(DAY);
  await arrive(master, relief);

  expect(await relief.held()).toEqual([expect.stringContaining('Another approval')]);
  expect(await relief.day(DAY)).toMatchObject({ restCells: cells('0-11'), locked: true });
});

test('approve, unlock and edit, all offline, end as they were shown', async () => {
  await master.approve(DAY);
  expect((await master.day(DAY)).locked).toBe(true);
  await master.unlock(DAY, 'Overtime left out');
  await master.mark(DAY, '0-11');
  await arrive(master, crew);

  const { book, day } = await crew.read(DAY);
  expect(day).toMatchObject({ restCells: cells('0-11'), locked: false, waiting: [] });
  expect(book.unlocks).toMatchObject([
    { reason: 'Overtime left out', authorId: fleet.master.member.id },
  ]);
});

test('one day entered on two devices is one row, with the later hours whole', async () => {
  await crew.mark(march(11), '0-10');
  await crew.sync();
  await master.mark(march(11), '12-24');
  await arrive(master, crew);
  expect(await crew.replica.find('restDays', { where: { date: march(11) } })).toMatchObject([
    { restCells: cells('12-24') },
  ]);
});

test('a comment on a day that looked blank keeps the hours recorded meanwhile', async () => {
  await crew.mark(march(11), '0-10');
  await crew.sync();
  await master.enter(march(11), { comment: 'Please fill this in' });
  expect((await master.day(march(11))).stored.restCells).toBeNull();
  await arrive(master, crew);
  expect(await crew.day(march(11))).toMatchObject({
    restCells: cells('0-10'),
    comment: 'Please fill this in',
  });
});
