import { randomUUID } from 'node:crypto';
import { kindOf, plusDays, restDayId } from '@sternlight/domain';
import fc from 'fast-check';
import { v7 as timeOrdered } from 'uuid';
import { expect, test } from 'vitest';
import { succeeded } from '../support/client.ts';
import { CATAMARAN, change, pull, push, put, seenBy } from '../support/sync.ts';
import { onEachServer } from './servers.ts';

/** Whatever means something in an SQL array, in JSON or between the values of a row. */
const AWKWARD = [...'"\\{},\'?$\n\t \x1d\x1e⚓é', '🚤', 'NULL', 'null', '\\N', '$&'];
const text = fc.array(fc.constantFrom(...AWKWARD), { maxLength: 4 }).map((parts) => parts.join(''));
const label = text.filter((each) => each.trim());
const instant = fc
  .integer({ min: Date.parse('1900-01-01'), max: Date.parse('2026-01-01') })
  .map((time) => new Date(time).toISOString());
const degrees = fc.double({ min: 1e-9, max: 90, noNaN: true });
const PLAN = {
  title: 'Plan',
  category: 'other',
  fileName: 'plan.pdf',
  mime: 'application/pdf',
  sizeBytes: 1,
  uploadedAt: '2026-01-01T00:00:00Z',
};

/** A task's change that would be held, were it judged again. */
const spoilt = (task) => ({ ...task, fields: { title: '' } });

onEachServer((fleet) => {
  const tasks = (count, vesselId = fleet.vesselId) =>
    Array.from({ length: count }, () =>
      change(
        'maintenanceTasks',
        { vesselId, title: 'Oil', intervalDays: 30 },
        { opId: randomUUID() },
      ),
    );

  test('records that are pushed together come back value for value', async () => {
    const { manager, vesselId } = fleet;
    const tripId = await put(manager, 'trips', { vesselId, startedAt: '1900-01-01T00:00:00Z' });
    const entry = fc
      .record({
        at: instant,
        notes: text,
        weather: text,
        course: fc.option(degrees),
        seaState: fc.option(fc.nat(9)),
      })
      .map((fields) =>
        change('logEntries', {
          ...fields,
          tripId,
          vesselId,
          phase: 'transit',
          authorId: manager.member.id,
        }),
      );
    const vessel = fc
      .record({ name: label, engines: fc.array(label, { maxLength: 1 }), governingLaw: text })
      .map((fields) => change('vessels', { ...CATAMARAN, ...fields }));
    const berth = { memberId: fleet.master.member.id, vesselId };
    let date = '1990-01-01';
    const restDay = fc
      .option(fc.array(fc.boolean(), { minLength: 48, maxLength: 48 }))
      .map((restCells) => {
        date = plusDays(date, 1);
        return change('restDays', { ...berth, date, restCells }, { id: restDayId(berth, date) });
      });
    const document = fc
      .uniqueArray(fc.constantFrom('a,b', '"c"', 'null', '{d}', '\\'))
      .map((tags) =>
        change('documents', { ...PLAN, vesselId, tags, uploadedBy: manager.member.id }),
      );
    let { cursor } = await pull(manager);

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(entry, vessel, restDay, document), {
          minLength: 1,
          maxLength: 16,
          size: 'max',
        }),
        async (changes) => {
          const isRest = ({ table }) => table === 'restDays';
          await push(fleet.master, ...changes.filter(isRest));
          await push(manager, ...changes.filter((each) => !isRest(each)));
          const page = await pull(manager, cursor);
          cursor = page.cursor;
          for (const { id, table, fields } of changes) {
            expect(page.records.find((each) => each.id === id)?.fields).toEqual(
              kindOf(table).schema.parse(fields),
            );
          }
        },
      ),
      { seed: 1, numRuns: 40, endOnFailure: true },
    );
  });

  test('late in a long push, operations build on its early ones, and sending it again changes nothing', async () => {
    const [first, ...others] = tasks(900);
    const [last] = tasks(1);
    const retitle = ({ id }) =>
      change('maintenanceTasks', { title: 'Filter' }, { id, opId: randomUUID() });
    const changes = [first, retitle(last), ...others, retitle(first), last];

    const results = await push(fleet.engineer, ...changes);
    const again = await push(fleet.engineer, ...changes);

    expect(results.filter(({ reason }) => reason)).toMatchObject([
      { opId: changes[1].opId, reason: 'missing' },
    ]);
    expect(again[1].outcome).toBe('applied');
    expect(again.toSpliced(1, 1)).toEqual(results.toSpliced(1, 1));
    const stored = await seenBy(fleet.engineer, 'maintenanceTasks');
    expect(stored).toHaveLength(901);
    expect(stored.filter(({ title }) => title === 'Filter').map(({ id }) => id)).toEqual([
      first.id,
      last.id,
    ]);
  });

  test('whichever operations are sent again, in whatever company, each is applied once and keeps its answer', async () => {
    const DAY = 86_400_000;
    let clock = Date.now() - 300 * DAY;
    const idMakers = [
      { weight: 40, arbitrary: fc.constant(() => timeOrdered({ msecs: ++clock })) },
      { weight: 5, arbitrary: fc.constant(() => timeOrdered({ msecs: clock - 100 })) },
      { weight: 1, arbitrary: fc.constant(() => timeOrdered({ msecs: clock + 3000 * DAY })) },
      { weight: 1, arbitrary: fc.constant(() => timeOrdered({ msecs: ++clock }).toUpperCase()) },
      { weight: 1, arbitrary: fc.constant(() => `${timeOrdered({ msecs: ++clock })}⚓`) },
    ];
    const stretch = fc.tuple(fc.nat(399), fc.integer({ min: 1, max: 400 }));

    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(...idMakers), { minLength: 400, maxLength: 400 }),
        fc.array(stretch, { minLength: 2, maxLength: 4 }),
        async (makers, stretches) => {
          const unsent = tasks(400).map((task, index) => ({ ...task, opId: makers[index]() }));
          const answers = new Map();
          for (const [from, count] of [...stretches, [0, 400], ...stretches]) {
            const some = unsent.slice(from, from + count);
            const results = await push(
              fleet.master,
              ...some.map((task) => (answers.has(task.opId) ? spoilt(task) : task)),
            );
            expect(results).toEqual(
              some.map(
                ({ opId }) =>
                  answers.get(opId) ?? { opId, outcome: 'applied', stamp: expect.any(String) },
              ),
            );
            for (const result of results) answers.set(result.opId, result);
          }
          const another = await push(fleet.manager, spoilt(unsent[200]));
          expect(another).toMatchObject([{ reason: 'invalid' }]);
        },
      ),
      { seed: 1, numRuns: 6, endOnFailure: true },
    );
  });

  test('after two devices’ queues have interleaved, any one operation sent again keeps its answer', async () => {
    const all = tasks(150).map((task) => ({ ...task, opId: timeOrdered() }));
    await push(fleet.engineer, ...all.slice(20, 100).filter((_, turn) => turn % 2));
    const answers = await push(fleet.engineer, ...all);

    for (const [turn, task] of all.entries())
      expect(await push(fleet.engineer, spoilt(task))).toEqual([answers[turn]]);
  });

  test('a push that has another’s alias for its mark is taken only after that one', async () => {
    const [alias, [first, second]] = [randomUUID(), tasks(2)];
    const send = (body) => fleet.engineer.post('/sync/push', body);

    const early = await send({ changes: [second], mark: alias });
    const refused = await send({ changes: [first], alias, mark: 'lost in a restore' });
    const behindRefused = await send({ changes: [second], mark: alias });
    await succeeded(send({ changes: [first], alias }));
    await succeeded(send({ changes: [first], alias }));
    const inTurn = await succeeded(send({ changes: [second], mark: alias }));

    expect([early, refused, behindRefused].map(({ status }) => status)).toEqual([409, 409, 409]);
    expect(inTurn.results).toMatchObject([{ outcome: 'applied' }]);
    expect(inTurn.mark).not.toBe(alias);
  });

  test('what changes between two pages counts for the second, although it was read ahead', async () => {
    const manager = await fleet.server.signUp();
    const vesselId = await put(manager, 'vessels', CATAMARAN);
    const hand = await fleet.server.join(manager, { vesselIds: [vesselId] });
    for (const size of [2000, 2000, 100]) await push(manager, ...tasks(size, vesselId));
    async function secondPageAfter(meanwhile) {
      const { cursor, mark } = await succeeded(hand.get('/sync/pull'));
      // Reads take turns, so by the end of this one the page has been read ahead.
      await manager.get('/sync/pull');
      await meanwhile();
      return (await hand.get(`/sync/pull?since=${cursor}&mark=${mark}`)).body;
    }
    const amend = (fields) => () => put(manager, 'members', fields, { id: hand.member.id });

    const undisturbed = await secondPageAfter(() => undefined);
    const added = await secondPageAfter(() => push(manager, ...tasks(1, vesselId)));
    const moved = await secondPageAfter(amend({ vesselIds: [] }));
    await amend({ vesselIds: [vesselId] })();
    const dismissed = await secondPageAfter(amend({ active: false }));

    expect(undisturbed.records.length).toBeGreaterThan(100);
    expect(added.records).toHaveLength(undisturbed.records.length + 1);
    expect(moved.reset).toBe(true);
    expect(moved.records.filter(({ fields }) => fields.vesselId)).toEqual([]);
    expect(dismissed).toMatchObject({ error: { code: 'deactivated' } });
  });
});
