import {
  findingsIn,
  findRunning,
  likelyDueAt,
  shorterWarning,
  withEngines,
} from '@sternlight/domain';
import { describe, expect, test, vi } from 'vitest';
import { boatWith, TODAY } from './boat.ts';

const byDate = (given) => boatWith({ intervalHours: null, ...given });
const amber = (code) => ({ status: 'due_soon', verdict: { reason: { code } } });

describe('by date', () => {
  test.each([
    ['2027-02-17', 'overdue'],
    ['2027-02-18', 'due_soon'],
    ['2027-03-04', 'due_soon'],
    ['2027-03-05', 'ok'],
  ])('on 20 March a 30-day job last done %s is %s', async (lastDoneAt, status) => {
    expect(await byDate({ intervalDays: 30, lastDoneAt }).schedule()).toMatchObject({ status });
  });

  test('of days and calendar months, the sooner applies', async () => {
    const boat = byDate({ intervalDays: 30, intervalMonths: 1, lastDoneAt: '2027-01-31' });
    expect((await boat.schedule()).nextDueAt).toBe('2027-02-28');
  });

  test('a weekly job with the two-day window on offer is ok on the day it is done', async () => {
    const warnDays = shorterWarning('days', 7);
    expect([warnDays, shorterWarning('days', 30)]).toEqual([2, null]);
    expect((await byDate({ intervalDays: 7, warnDays, lastDoneAt: TODAY }).schedule()).status).toBe(
      'ok',
    );
  });
});

describe('by hours', () => {
  test.each([
    [1224.9, 'ok'],
    [1225, 'due_soon'],
    [1249.9, 'due_soon'],
    [1250, 'overdue'],
  ])('a job due at 1250 h is, at %d h, %s', async (hours, status) => {
    const boat = boatWith({ lastDoneHours: 1000 });
    boat.read('03-19', hours);
    expect(await boat.schedule()).toMatchObject({ status, nextDueHours: 1250 });
  });

  test('tenths add up exactly', async () => {
    const boat = boatWith({ lastDoneHours: 0.1, intervalHours: 0.2 });
    boat.read('03-19', 0.3);
    expect((await boat.schedule()).status).toBe('overdue');
  });

  test('one engine’s hours are not used for the other', async () => {
    const boat = boatWith({ engine: 'Starboard', lastDoneHours: 1018 });
    boat.read('03-19', 1270);
    boat.read('03-19', 1265, { engine: 'Starboard' });
    expect((await boat.schedule()).status).toBe('due_soon');
  });

  test('neither a back-dated reading nor a later, lower one takes hours off', async () => {
    const boat = boatWith({ lastDoneHours: 1000 });
    boat.read('03-01', 1200);
    boat.read('02-27', 1180);
    boat.read('03-02', 1199);
    expect((await boat.schedule()).currentHours).toBe(1200);
  });

  test('a voided typo leaves no trace on the meter', async () => {
    const boat = boatWith({ lastDoneHours: 1000 });
    boat.read('03-18', 12300).deleted = true;
    boat.read('03-19', 1230);
    expect(await boat.schedule()).toMatchObject({ status: 'due_soon', nextDueHours: 1250 });
  });

  test('a renamed engine keeps its readings under both names', async () => {
    const boat = boatWith({ lastDoneHours: 1000 });
    boat.read('03-01', 1240);
    Object.assign(boat.vessel, withEngines(boat.vessel, [{ was: 'Port', name: 'Main' }]));
    expect(await boat.schedule()).toMatchObject({ currentHours: 1240, engine: { name: 'Main' } });
    boat.read('03-19', 1262, { engine: 'Main' });
    expect((await boat.schedule()).verdict.reason).toEqual({ code: 'dueHours', hours: -12 });
  });

  test('the likely day follows recent running, and an idle engine has none', async () => {
    const boat = boatWith({ lastDoneHours: 1000 });
    const likely = async () =>
      likelyDueAt(await boat.schedule(), await findRunning(boat.find, TODAY), TODAY);
    boat.read('03-01', 1100);
    boat.read('03-05', 1100);
    expect(await likely()).toBeNull();
    boat.read('03-11', 1150);
    expect(await likely()).toBe('2027-03-31');
  });
});

describe('completing', () => {
  test('a job counts from when it was done, whatever order the records come in', async () => {
    const boat = boatWith({ intervalDays: 30, lastDoneAt: '2027-01-01', lastDoneHours: 700 });
    boat.complete('03-01', 1000);
    boat.complete('02-01', 850);
    expect(await boat.schedule()).toMatchObject({ nextDueAt: '2027-03-31', nextDueHours: 1250 });
  });

  test('a completion from before the starting values leaves them in force', async () => {
    const boat = boatWith({ intervalDays: 30, lastDoneAt: '2027-03-01', lastDoneHours: 1000 });
    boat.complete('02-01', 850);
    expect(await boat.schedule()).toMatchObject({ nextDueAt: '2027-03-31', nextDueHours: 1250 });
  });

  test('a completion without hours moves the date, and leaves the hours overdue', async () => {
    const boat = boatWith({ intervalDays: 90, lastDoneHours: 700 });
    boat.complete('01-10', 1000);
    boat.read('03-10', 1260);
    boat.complete('03-19');
    expect(await boat.schedule()).toMatchObject({
      status: 'overdue',
      nextDueAt: '2027-06-17',
      nextDueHours: 1250,
    });
  });
});

describe('never silently green', () => {
  test.each([
    ['no starting hours', { intervalMonths: 12, lastDoneAt: TODAY }, 'noStart'],
    ['no starting date', { intervalMonths: 12, lastDoneHours: 1000 }, 'noStart'],
    ['an unread engine', { engine: 'Starboard', lastDoneHours: 1000 }, 'noReading'],
    ['starting hours far beyond the meter', { lastDoneHours: 10000 }, 'noReading'],
    [
      'starting hours of another engine',
      { lastDoneHours: 1000, lastDoneEngine: 'Starboard' },
      'noStart',
    ],
  ])('a task with %s is amber', async (_, given, code) => {
    const boat = boatWith(given);
    boat.read('03-19', 1010);
    expect(await boat.schedule()).toMatchObject(amber(code));
  });

  test('an overdue date stays red although the hours are not known', async () => {
    const boat = boatWith({ intervalDays: 30, lastDoneAt: '2027-01-01' });
    expect((await boat.schedule()).status).toBe('overdue');
  });

  test('a task moved to another engine does not count from the first one’s hours', async () => {
    const boat = boatWith();
    boat.complete('03-01', 1000);
    boat.read('03-19', 1010, { engine: 'Starboard' });
    boat.task.engine = 'Starboard';
    expect(await boat.schedule()).toMatchObject(amber('noStart'));
  });

  test('a task on a removed engine is amber, or red if it was', async () => {
    const boat = boatWith({ lastDoneHours: 1000 });
    boat.read('03-01', 1010);
    Object.assign(boat.vessel, withEngines(boat.vessel, []));
    expect(await boat.schedule()).toMatchObject(amber('noReading'));
    boat.read('03-19', 1250);
    expect((await boat.schedule()).status).toBe('overdue');
  });
});

test('the fleet’s badge reads a handful of records, however long the history', async () => {
  const boat = boatWith();
  for (let hours = 0; hours < 500; hours++) boat.complete('01-01', hours);
  boat.complete('02-01', 600);
  boat.replace('02-02', 0);
  boat.read('03-19', 262);
  const find = vi.spyOn(boat.source, 'find');
  expect(await findingsIn('maintenance', boat.source, TODAY)).toMatchObject([
    { level: 'red', title: 'Oil · Port', reason: { hours: -12 } },
  ]);
  expect(find.mock.settledResults.flatMap(({ value }) => value).length).toBeLessThan(10);
});
