import { calendarDateOf, planReminders, plusDays } from '@sternlight/domain';
import { afterEach, expect, test, vi } from 'vitest';

const TODAY = '2027-03-01';
const leadDays = [90, 30, 7, 0];
const at = (time, days = 0) => new Date(`${plusDays(TODAY, days)}T${time}:00`);
const expiring = (id, days) => ({ id, expiresAt: plusDays(TODAY, days) });

const plan = (expiries, more = {}) =>
  planReminders({ expiries, leadDays, booked: [], now: at('14:00'), ...more });
const bookingsOf = (reminders) =>
  reminders.map(({ at, thresholds }) => ({ at, keys: thresholds.map(({ key }) => key) }));
const outline = (reminders) =>
  reminders.map(({ at, thresholds }) => [
    new Date(at),
    ...thresholds.map(({ expiry, daysLeft }) => `${expiry.id} ${daysLeft}`),
  ]);

afterEach(() => vi.unstubAllEnvs());

test('an item is reminded of 90, 30 and 7 days ahead and on the day, in the morning', () => {
  expect(outline(plan([expiring('raft', 100)]))).toEqual([
    [at('09:00', 10), 'raft 90'],
    [at('09:00', 70), 'raft 30'],
    [at('09:00', 93), 'raft 7'],
    [at('09:00', 100), 'raft 0'],
  ]);
});

test('thresholds that have passed, and items that have expired, are left out', () => {
  expect(outline(plan([expiring('flares', 5), expiring('epirb', -1)]))).toEqual([
    [at('09:00', 5), 'flares 0'],
  ]);
});

test('only the member’s own lead times count, each once', () => {
  const raft = [expiring('raft', 100)];
  expect(outline(plan(raft, { leadDays: [14, 14] }))).toEqual([[at('09:00', 86), 'raft 14']]);
  expect(plan(raft, { leadDays: [] })).toEqual([]);
});

test('a threshold that falls today is due at once, and never again', () => {
  const first = plan([expiring('medical', 30)]);
  expect(outline(first)[0]).toEqual([at('14:00'), 'medical 30']);

  const later = { booked: bookingsOf(first), now: at('14:05') };
  expect(outline(plan([expiring('medical', 30), expiring('flares', 0)], later))).toEqual([
    [at('14:05'), 'flares 0'],
    [at('09:00', 23), 'medical 7'],
    [at('09:00', 30), 'medical 0'],
  ]);
});

test('a corrected expiry date is reminded of afresh', () => {
  const later = { booked: bookingsOf(plan([expiring('medical', 30)])), now: at('14:05') };
  expect(outline(plan([expiring('medical', 7)], later))[0]).toEqual([at('14:05'), 'medical 7']);
});

test('midnight leaves the morning’s reminder where it was, and wakes nobody', () => {
  const flares = [expiring('flares', 1)];
  const booked = bookingsOf(plan(flares));
  expect(outline(plan(flares, { booked, now: at('00:00', 1) }))).toEqual([
    [at('09:00', 1), 'flares 0'],
  ]);
  expect(plan(flares, { booked, now: at('09:00', 1) })).toEqual([]);
});

test('a day’s items are joined, nearest expiry first', () => {
  const [first] = outline(plan([expiring('raft', 92), expiring('flares', 2), expiring('eng1', 9)]));
  expect(first).toEqual([at('09:00', 2), 'flares 0', 'eng1 7', 'raft 90']);
});

test.each([1, 2, 7])('%i members of a large fleet stay under 64 on one device', (members) => {
  const expiries = Array.from({ length: 2000 }, (_, index) => expiring(index, 1 + (index % 700)));
  const reminders = plan(expiries, { members });
  expect(reminders.length * members).toBeLessThan(64);
  expect(reminders.length * members).toBeGreaterThan(50);
  const days = reminders.map((one) => calendarDateOf(new Date(one.at)));
  expect(days).toEqual(days.map((_, day) => plusDays(TODAY, day)));
});

test.each(['Pacific/Honolulu', 'Europe/Madrid', 'Pacific/Auckland'])(
  'planning every seven hours in %s fires each threshold once, on its day',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const expiries = [0, 7, 31, 45, 97].map((days) => expiring(`item${days}`, days));
    let booked = [];
    for (let now = +at('05:00'); now < +at('00:00', 99); now += 7 * 3_600_000) {
      const planned = bookingsOf(plan(expiries, { booked, now: new Date(now) }));
      booked = [...booked.filter((one) => one.at <= now), ...planned];
    }
    const fired = booked.flatMap((one) => one.keys.map(() => calendarDateOf(new Date(one.at))));
    const days = [0, 0, 1, 7, 7, 15, 24, 31, 38, 45, 67, 90, 97];
    expect(fired).toEqual(days.map((day) => plusDays(TODAY, day)));
  },
);
