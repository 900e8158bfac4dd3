import { expect, test } from 'vitest';
import { hoursAgo, loggingFleet, port } from '../support/logbook.ts';
import { attempt, put } from '../support/sync.ts';

const { fleet, startTrip } = loggingFleet();

/** A closed trip with one entry by the mate. `addenda` also checks that this entry never changed. */
async function closedTrip() {
  const trip = await startTrip();
  const id = await put(fleet.mate, 'logEntries', trip.entry({ notes: 'Calm', ...port(1230) }));
  await trip.close();
  const [original] = await trip.entries();
  async function addenda() {
    const [first, ...others] = await trip.entries();
    expect(first).toEqual(original);
    return others;
  }
  return { ...trip, id, addenda };
}

test('a closed trip is not reopened, edited or deleted, and closing it again is no error', async () => {
  const trip = await closedTrip();
  const closed = await trip.stored();
  const change = (fields, more = {}) =>
    attempt(fleet.master, 'trips', fields, { id: trip.tripId, ...more });
  expect(closed).toMatchObject({ closedAt: expect.any(String), closedBy: fleet.manager.member.id });
  expect([
    await change({ status: 'open' }),
    await change({ closedAt: null }),
    await change({ to: 'Genoa' }),
    await change({}, { deleted: true }),
  ]).toEqual(Array(4).fill('not_permitted'));
  expect(await change({ status: 'closed', closedAt: hoursAgo(1) })).toBe('applied');
  expect(await trip.stored()).toEqual(closed);
});

test('a late entry becomes an addendum, once, and its hours still feed maintenance', async () => {
  const trip = await closedTrip();
  const entry = trip.entry({ notes: 'Anchored', ...port(1231) });
  const id = await put(fleet.mate, 'logEntries', entry);
  await put(fleet.mate, 'logEntries', entry, { id });
  expect(await trip.addenda()).toMatchObject([
    {
      id,
      phase: 'addendum',
      notes: 'Anchored',
      authorId: fleet.mate.member.id,
      afterClosing: { was: 'entry', phase: 'transit' },
    },
  ]);
  expect(await trip.meters()).toMatchObject([{ hours: 1230 }, { hours: 1231 }]);
});

test('late edits become addenda, and only the last of their hours counts', async () => {
  const { id, ...trip } = await closedTrip();
  for (const fields of [port(12_300), port(1232), { notes: 'Fresh' }]) {
    await put(fleet.mate, 'logEntries', fields, { id });
  }
  expect(await trip.addenda()).toMatchObject([
    { amendsId: id, ...port(12_300), afterClosing: { was: 'edit', parts: ['hours'] } },
    { amendsId: id, ...port(1232) },
    { amendsId: id, notes: 'Fresh', afterClosing: { parts: ['notes'] } },
  ]);
  expect(await trip.meters()).toMatchObject([{ hours: 1232 }]);
});

test('a late edit that is taken back leaves the meter as it was', async () => {
  const { id, ...trip } = await closedTrip();
  await put(fleet.mate, 'logEntries', port(12_300), { id });
  await put(fleet.mate, 'logEntries', port(1230), { id });
  expect(await trip.addenda()).toMatchObject([port(12_300), port(1230)]);
  expect(await trip.meters()).toMatchObject([{ hours: 1230 }]);
});

test('a late deletion leaves the entry in the log, says so, and voids its hours', async () => {
  const { id, ...trip } = await closedTrip();
  await put(fleet.mate, 'logEntries', {}, { id, deleted: true });
  expect(await trip.addenda()).toMatchObject([
    { amendsId: id, deleted: false, afterClosing: { was: 'deletion' } },
  ]);
  expect(await trip.meters()).toEqual([]);
});

test('voiding a reading does not change the closed entry that it came from', async () => {
  const trip = await closedTrip();
  const [{ id }] = await trip.meters();
  await put(fleet.engineer, 'engineHoursReadings', {}, { id, deleted: true });
  expect(await trip.meters()).toEqual([]);
  expect(await trip.addenda()).toEqual([]);
});

test('an addendum’s hours take the place of those it corrects', async () => {
  const { id: amendsId, ...trip } = await closedTrip();
  await put(fleet.mate, 'logEntries', trip.entry({ phase: 'addendum', amendsId, ...port(1203) }));
  expect(await trip.addenda()).toMatchObject([{ amendsId, afterClosing: null }]);
  expect(await trip.meters()).toMatchObject([{ hours: 1203 }]);
});

test('a mate amends only their own entries, and nobody those of another trip', async () => {
  const [trip, other] = [await closedTrip(), await closedTrip()];
  const addendum = (amendsId) => trip.entry({ phase: 'addendum', notes: 'Force 5', amendsId });
  const masters = await put(fleet.master, 'logEntries', addendum(null));
  expect(await attempt(fleet.master, 'logEntries', addendum(trip.id))).toBe('applied');
  expect(await attempt(fleet.mate, 'logEntries', addendum(masters))).toBe('not_permitted');
  expect(await attempt(fleet.mate, 'logEntries', addendum(null))).toBe('not_permitted');
  expect(await attempt(fleet.master, 'logEntries', addendum(other.id))).toBe('invalid');
});

test('only the server marks an addendum as received after closing', async () => {
  const trip = await closedTrip();
  const afterClosing = { was: 'entry', phase: 'transit', parts: [], receivedAt: hoursAgo(3) };
  const marked = trip.entry({ phase: 'addendum', afterClosing });
  expect(await attempt(fleet.master, 'logEntries', marked)).toBe('not_permitted');
});
