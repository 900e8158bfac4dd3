import { doubtsAbout, findNeighbours, hoursRun, timeAmong } from '@sternlight/domain';
import { array, assert, asyncProperty, constantFrom, integer, tuple } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { boatWith, on } from './boat.ts';

/** The meter stood at 4000 on the morning of 1 March, and one showing 0 was fitted at noon. */
function remetered(given = {}) {
  const boat = boatWith(given);
  boat.read('03-01T08:00', 4000);
  boat.replace('03-01', 0);
  return boat;
}

describe('across a meter replacement', () => {
  test.each([
    ['with no date', null, 3850, 100],
    ['before it', '2027-02-01', 3850, 100],
    ['before it, beyond the old meter’s last reading', '2027-02-27', 4010, 250],
    ['that day, on the old meter', '2027-03-01', 3998, 248],
    ['that day, on the new meter', '2027-03-01', 2, 252],
    ['after it', '2027-03-10', 40, 290],
    ['long ago, at hours that the new meter has reached too', '2020-01-01', 40, -3710],
  ])('a job last done %s keeps its place', async (_, lastDoneAt, lastDoneHours, nextDueHours) => {
    const boat = remetered({ lastDoneAt, lastDoneHours });
    boat.read('03-19', 90);
    expect(await boat.schedule()).toMatchObject({ nextDueHours, currentHours: 90 });
  });

  test('of two completions that day, the one on the new meter is the later', async () => {
    const boat = remetered();
    boat.complete('03-01T15:00', 3);
    boat.complete('03-01T07:00', 3999);
    expect((await boat.schedule()).nextDueHours).toBe(253);
  });

  test('one replacement reported from two devices loses no hours', async () => {
    const boat = remetered({ lastDoneHours: 3850 });
    boat.replace('03-05', 30);
    boat.read('03-19', 100);
    expect(await boat.schedule()).toMatchObject({ status: 'overdue', nextDueHours: 100 });
  });

  test('voiding the replacement alone turns the job amber, since its hours would stand still', async () => {
    const boat = boatWith({ lastDoneHours: 3850 });
    boat.read('03-01', 4000);
    boat.replace('03-02', 0).deleted = true;
    boat.read('03-19', 120);
    expect(await boat.schedule()).toMatchObject({ status: 'due_soon', gap: 'meterFell' });
  });

  test('readings that share a minute count in the order they were entered', async () => {
    const boat = boatWith({ lastDoneHours: 3850 });
    boat.read('03-01', 4000);
    boat.replace('03-01', 0);
    boat.read('03-01', 100);
    expect(await boat.schedule()).toMatchObject({ status: 'overdue', currentHours: 100 });
  });

  test('a second-hand meter’s own hours are not the engine’s', async () => {
    const boat = remetered({ lastDoneHours: 3850 });
    boat.read('03-10', 40);
    boat.replace('03-11', 7000);
    boat.read('03-19', 7010);
    expect((await boat.schedule()).nextDueHours).toBe(7060);
    expect(hoursRun(await boat.find())).toBe(50);
  });

  test('the hours left always match the hours that the engine really ran', async () => {
    const step = tuple(integer({ min: 1, max: 60 }), constantFrom('read', 'complete', 'replace'));
    const holds = async (steps) => {
      const boat = boatWith({ lastDoneAt: '2026-12-01', lastDoneHours: 500 });
      let [shown, sinceDone] = [500, 0];
      steps.forEach(([run, event], index) => {
        const day = new Date(Date.UTC(2027, 0, 1 + 3 * index)).toISOString().slice(5, 10);
        [shown, sinceDone] = [shown + run, event === 'complete' ? 0 : sinceDone + run];
        boat[event === 'complete' ? 'complete' : 'read'](day, shown);
        if (event === 'replace') boat.replace(`${day}T13:00`, (shown = 0));
      });
      expect((await boat.schedule()).verdict.reason).toMatchObject({ hours: 250 - sinceDone });
    };
    await assert(asyncProperty(array(step, { minLength: 1 }), holds), { seed: 1, numRuns: 300 });
  });
});

describe('a new reading', () => {
  test.each([
    ['02-27', 1180, []],
    ['03-05', 1200, []],
    ['03-05', 1199.9, ['lower']],
    ['03-05', 1240.1, ['higher']],
    ['03-11', 1264, []],
    ['03-11', 12400, ['tooFast']],
    ['02-27', 118, ['tooFast']],
  ])(
    'on %s of %d h, beside 1200 on 1 March and 1240 on the 10th, raises %j',
    async (day, hours, codes) => {
      const boat = boatWith();
      boat.read('03-01', 1200);
      boat.read('03-10', 1240);
      boat.replace('03-15', 0);
      const doubts = doubtsAbout({ at: on(day), hours }, await findNeighbours(boat.find, on(day)));
      expect(doubts.map(({ code }) => code)).toEqual(codes);
    },
  );

  test('is not compared with one that it corrects', async () => {
    const boat = boatWith();
    const [kept, typo] = [boat.read('03-01', 1200), boat.read('03-05', 12300)];
    expect(await findNeighbours(boat.find, typo.at, [typo.id])).toEqual({ before: kept });
  });

  test.each([3995, 4002, 1, 9])(
    'of %d h, known only by its day, lands on the right meter',
    async (hours) => {
      const boat = remetered();
      boat.read('03-01T18:00', 5);
      const at = timeAmong(await boat.find(), hours, on('03-01'));
      expect(doubtsAbout({ at, hours }, await findNeighbours(boat.find, at), 24)).toEqual([]);
    },
  );
});
