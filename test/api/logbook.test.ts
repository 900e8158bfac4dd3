import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { hoursAgo, loggingFleet, port } from '../support/logbook.ts';
import { attempt, CATAMARAN, put } from '../support/sync.ts';

const { fleet, startTrip } = loggingFleet();

test('a mate who may log adds and corrects their own entries, and nothing else', async () => {
  const { master, mate, engineer, crew, vesselId } = fleet;
  const trip = await startTrip();
  const own = await put(mate, 'logEntries', trip.entry(port(1200)));
  const masters = await put(master, 'logEntries', trip.entry());
  expect(await attempt(mate, 'logEntries', { notes: 'Reefed' }, { id: own })).toBe('applied');
  expect([
    await attempt(mate, 'logEntries', { notes: 'Reefed' }, { id: masters }),
    await attempt(mate, 'trips', { vesselId, startedAt: hoursAgo(1) }),
    await attempt(mate, 'trips', { status: 'closed' }, { id: trip.tripId }),
    await attempt(engineer, 'logEntries', trip.entry()),
    await attempt(crew, 'logEntries', trip.entry()),
  ]).toEqual(Array(5).fill('not_permitted'));
});

test.each([
  ['a latitude past the pole', { lat: 90.1, lon: 0 }, 'invalid'],
  ['a longitude past the date line', { lat: 0, lon: -180.1 }, 'invalid'],
  ['half a position', { lat: 43 }, 'invalid'],
  ['sea state 10', { seaState: 10 }, 'invalid'],
  ['next week’s date', { at: hoursAgo(-170) }, 'invalid'],
  ['nothing to add', { phase: 'addendum' }, 'invalid'],
  ['an engine that the vessel lacks', { readings: [{ engine: 'Wing', hours: 1 }] }, 'missing'],
  [
    'an unknown entry to amend',
    { phase: 'addendum', notes: 'x', amendsId: randomUUID() },
    'missing',
  ],
])('an entry with %s is held', async (_, fields, reason) => {
  const trip = await startTrip();
  expect(await attempt(fleet.master, 'logEntries', trip.entry(fields))).toBe(reason);
});

test('each engine gets its own reading from an entry', async () => {
  const trip = await startTrip();
  const readings = [
    { engine: 'Port', hours: 1270 },
    { engine: 'Starboard', hours: 1265 },
  ];
  await put(fleet.mate, 'logEntries', trip.entry({ readings }));
  expect(await trip.meters()).toMatchObject(readings);
});

test('hours that name no engine feed a single engine, and neither of two', async () => {
  const single = await startTrip(
    await put(fleet.manager, 'vessels', { ...CATAMARAN, engines: ['Main'] }),
  );
  const twin = await startTrip();
  const id = await put(fleet.manager, 'logEntries', single.entry({ engineHours: 7358 }));
  await put(fleet.manager, 'logEntries', { engineHours: 735.8 }, { id });
  await put(fleet.manager, 'logEntries', twin.entry({ engineHours: 735.8 }));
  expect(await single.meters()).toMatchObject([{ engine: 'Main', hours: 735.8 }]);
  expect(await twin.meters()).toEqual([]);
});

test('correcting an entry’s hours or time replaces its reading, and deleting it voids that', async () => {
  const trip = await startTrip();
  const id = await put(fleet.mate, 'logEntries', trip.entry(port(1230)));
  for (const hours of [12_300, 1230]) {
    await put(fleet.mate, 'logEntries', port(hours), { id });
    expect(await trip.meters()).toMatchObject([{ hours }]);
  }
  const at = hoursAgo(5);
  await put(fleet.mate, 'logEntries', { at }, { id });
  expect(await trip.meters()).toMatchObject([{ hours: 1230, at }]);
  await put(fleet.mate, 'logEntries', {}, { id, deleted: true });
  expect(await trip.meters()).toEqual([]);
});

test('a mate’s reading may cite only their own entry, which shows it until it is voided', async () => {
  const { master, mate, engineer, vesselId } = fleet;
  const trip = await startTrip();
  const other = await startTrip();
  const reading = (logEntryId) => ({
    vesselId,
    engine: 'Port',
    hours: 90,
    at: hoursAgo(2),
    logEntryId,
  });
  const masters = await put(master, 'logEntries', other.entry());
  expect(await attempt(mate, 'engineHoursReadings', reading(masters))).toBe('not_permitted');
  expect(await attempt(mate, 'engineHoursReadings', reading(randomUUID()))).toBe('missing');

  const own = await put(mate, 'logEntries', trip.entry());
  const id = await put(mate, 'engineHoursReadings', reading(own));
  expect(await trip.entries()).toMatchObject([port(90)]);
  await put(engineer, 'engineHoursReadings', {}, { id, deleted: true });
  expect(await trip.entries()).toMatchObject([{ readings: [], engineHours: null }]);
});

test('deleting an open trip takes its entries and readings, and a later entry is held', async () => {
  const trip = await startTrip();
  await put(fleet.mate, 'logEntries', trip.entry(port(1230)));
  await put(fleet.master, 'trips', {}, { id: trip.tripId, deleted: true });
  expect(await trip.entries()).toMatchObject([{ deleted: true }]);
  expect(await trip.meters()).toEqual([]);
  expect(await attempt(fleet.mate, 'logEntries', trip.entry())).toBe('invalid');
});

test('a trip stays if it has an entry that whoever deleted it had not seen', async () => {
  const trip = await startTrip();
  const entryId = await put(fleet.mate, 'logEntries', trip.entry(port(1230)));
  const deleting = (seenEntryIds) =>
    attempt(fleet.master, 'trips', { seenEntryIds }, { id: trip.tripId, deleted: true });
  expect(await deleting([])).toBe('invalid');
  expect(await trip.meters()).toHaveLength(1);
  expect(await deleting([entryId])).toBe('applied');
});
