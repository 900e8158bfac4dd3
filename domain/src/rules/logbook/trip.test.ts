import { expect, test } from 'vitest';
import { threadsOf } from './entries.ts';
import { tripTotals } from './trip.ts';

const at = (time) => `2026-07-01T${time}:00.000Z`;
const vessel = { engines: ['Port', 'Stbd'], formerEngines: [{ was: 'Starboard', now: 'Stbd' }] };
const entry = (time, more = {}) => ({
  ...{ id: time, at: at(time), updatedAt: at(time), phase: 'transit', amendsId: null },
  ...{ lat: null, lon: null, readings: [], engineHours: null },
  ...more,
});
const meter = (engine, hours, meterReplaced = false) => ({ engine, hours, meterReplaced });
const totals = (entries, closedAt = null) =>
  tripTotals({ vessel, trip: { startedAt: at('08:00'), closedAt }, entries }, at('20:00'));

test('a trip lasts until its post-trip entry, else until it was closed, else until now', () => {
  const checks = entry('07:30', { phase: 'pre_trip' });
  expect(totals([checks, entry('12:00', { phase: 'post_trip' })], at('18:00')).minutes).toBe(240);
  expect(totals([checks], at('18:00')).minutes).toBe(600);
  expect(totals([checks]).minutes).toBe(720);
});

test('a trip written up afterwards counts from its first entry', () => {
  expect(totals([entry('01:00'), entry('03:00', { phase: 'post_trip' })]).minutes).toBe(120);
});

test('distance passes over entries with no position, and addenda change no total', () => {
  const logged = [
    entry('08:00', { lat: 0, lon: 0.5 }),
    entry('09:00'),
    entry('12:00', { lat: 0, lon: -0.5 }),
  ];
  const addendum = entry('13:00', { phase: 'addendum', lat: 5, lon: 5 });
  expect(totals(logged).miles).toBeCloseTo(60, 0);
  expect(totals([...logged, addendum])).toEqual(totals(logged));
  expect(totals(logged.slice(0, 2)).miles).toBeNull();
});

test('hours run are counted for each engine, through a new meter and a new name', () => {
  const { hoursRun } = totals([
    entry('08:00', { readings: [meter('Port', 3998), meter('Starboard', 1200.1)] }),
    entry('10:00', { readings: [meter('Port', 4000)] }),
    entry('11:00', { readings: [meter('Port', 0, true)] }),
    entry('14:00', { readings: [meter('Port', 3), meter('Starboard', 1205.3)] }),
  ]);
  expect(hoursRun).toEqual([
    { engine: 'Port', hours: 5 },
    { engine: 'Stbd', hours: 5.2 },
  ]);
});

test('an entry for 09:15 written at 14:00 stands at 09:15, with its addenda beside it', () => {
  const threads = threadsOf([
    entry('12:00'),
    entry('17:00', { phase: 'addendum', amendsId: '16:00' }),
    entry('16:00', { phase: 'addendum', amendsId: '09:15' }),
    entry('18:00', { phase: 'addendum', amendsId: 'not here yet' }),
    entry('09:15', { updatedAt: at('14:00') }),
  ]);
  expect(threads.map(({ entry, addenda }) => [entry, ...addenda].map(({ id }) => id))).toEqual([
    ['09:15', '16:00', '17:00'],
    ['12:00'],
    ['18:00'],
  ]);
});
