import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { exportReport } from '../src/services/reports/exportReport';
import { currentSession } from '../src/store/session';
import { crewedVessel, expectGone, fill, goTo, openApp, press, sync } from './support';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('../src/services/reports/exportReport', () => ({ exportReport: jest.fn() }));

const LATE_EVENING = { at: '2024-07-01T22:30:00.000Z', utcOffset: 120 };

async function underWay() {
  const fleet = await crewedVessel();
  const { server, master, vesselId } = fleet;
  const tripId = await server.put(master, 'trips', { vesselId, startedAt: LATE_EVENING.at });
  const entryId = await server.put(master, 'logEntries', {
    ...{ tripId, phase: 'pre_trip', weather: 'Haze', seaState: 3, ...LATE_EVENING },
    readings: [{ engine: 'Port', hours: 12_300 }],
  });
  const close = () => server.put(master, 'trips', { status: 'closed' }, { id: tripId });
  return { ...fleet, tripId, entryId, close };
}

test('the Master starts a trip, logs a fix and hours for each engine, closes and exports it', async () => {
  const { server, master, vesselId } = await crewedVessel();
  const coords = { latitude: 60.25, longitude: -0.5, accuracy: 8 };
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords, timestamp: Date.now() });
  await openApp(master, 'Logbook', { vesselId });
  await screen.findByText('No trips yet');
  await press('New trip');
  expect(await screen.findByText(/within 24 h of sailing/)).toBeOnTheScreen();
  await fill('To', 'Lerwick');
  await press('Start trip');

  await press('Add pre-trip entry');
  await press('Use device position');
  await screen.findByText(/accurate to about 8 m/);
  await fill('Port hours', '1270,5');
  await fill('Starboard hours', '1265');
  await press('Save');
  expect(await screen.findByText("60°15.0'N 000°30.0'W")).toBeOnTheScreen();

  await press('Log arrival');
  await press('Save');
  await press('Close trip');
  await screen.findByText('Close this trip?');
  await press('Close and lock');
  await screen.findByText(/can no longer change/);
  await press('Export PDF');
  expect(JSON.stringify(exportReport.mock.lastCall)).toContain("000°30.0'W");
  await sync();
  expect(await server.find('engineHoursReadings')).toMatchObject([
    { engine: 'Port', hours: 1270.5 },
    { engine: 'Starboard', hours: 1265 },
  ]);
});

test('a transit entry starts from the last weather and clock, and takes no position unasked', async () => {
  const { server, master, tripId } = await underWay();
  await openApp(master, 'Trip', { tripId });
  expect(await screen.findByText('2 Jul 2024 00:30 UTC+2')).toBeOnTheScreen();
  await press('Add entry');
  await fill('Time, date', '2 Jul 2024');
  await fill('Time, time', '09:15');
  await press('Save');
  await screen.findByText('2 Jul 2024 09:15 UTC+2');
  await sync();
  expect(await server.find('logEntries', { where: { phase: 'transit' } })).toMatchObject([
    { at: '2024-07-02T07:15:00.000Z', weather: 'Haze', seaState: 3, lat: null, readings: [] },
  ]);
});

test('with no fix the position is typed, and mistakes are shown beside their fields', async () => {
  const { master, vesselId } = await underWay();
  Location.getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location is unavailable'));
  await openApp(master, 'LogEntryForm', { vesselId });
  await press('Use device position');
  await screen.findByText(/could not get a fix/);
  await fill('Latitude, degrees', '91');
  await fill('Time, date', '1 Jan 2190');
  await press('Save');
  expect(await screen.findByText('Enter 90° or less.')).toBeOnTheScreen();
  expect(screen.getByText('This cannot be dated in the future.')).toBeOnTheScreen();
});

test('correcting mistyped hours offline moves the meter at once, with no meter replacement', async () => {
  const { server, master, entryId } = await underWay();
  await openApp(master, 'LogEntry', { entryId });
  server.online = false;
  await press('Edit entry');
  await fill('Port hours', '1230');
  await press('Save');
  await screen.findByText('Port 1230 h');
  const foreseen = await currentSession().replica.find('engineHoursReadings');
  expect(foreseen).toMatchObject([{ hours: 1230, meterReplaced: false }]);
  server.online = true;
  await sync();
  expect(await server.find('engineHoursReadings')).toMatchObject([{ id: foreseen[0].id }]);
});

test('an entry being typed outlives the closing of its trip', async () => {
  const { master, tripId, close } = await underWay();
  await openApp(master, 'Trip', { tripId });
  await press('Add entry');
  await fill('Notes', 'Pilot aboard');
  await close();
  await sync();
  await press('Save');
  await screen.findByText('Pilot aboard');
  await sync();
  expect(await screen.findByText('Entry received after closing')).toBeOnTheScreen();
});

test('a closed entry cannot be edited, and shows an addendum beside it', async () => {
  const { master, entryId, close } = await underWay();
  await close();
  await openApp(master, 'LogEntry', { entryId });
  await press('Add addendum');
  await fill('Correction or addition', 'It was fog, not haze');
  await press('Save');
  expect(await screen.findByText('It was fog, not haze')).toBeOnTheScreen();
  expect(screen.getByText('Haze')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit entry|Delete entry/ })).toBeNull();
});

test('crew read the log and cannot add to it', async () => {
  const { crew, tripId, vesselId } = await underWay();
  await openApp(crew, 'Trip', { tripId });
  await screen.findByText('Haze');
  expect(screen.queryByRole('button', { name: /Add entry|Close trip|More actions/ })).toBeNull();
  await goTo('LogEntryForm', { vesselId });
  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
});

test('deleting a trip takes the entries that were on screen, and never one that was not', async () => {
  const { server, master, tripId } = await underWay();
  const deleteTrip = async () => {
    await press('More actions');
    await press('Delete trip');
    await screen.findByText('Delete this trip?');
    await press('Delete trip');
    await expectGone('Haze');
  };
  await openApp(master, 'Trip', { tripId });
  await screen.findByText('Haze');
  server.online = false;
  await sync();
  await server.put(master, 'logEntries', { tripId, phase: 'transit', ...LATE_EVENING });

  await deleteTrip();
  server.online = true;
  await sync();
  expect(await server.find('logEntries')).toHaveLength(2);
  expect(await server.find('engineHoursReadings')).toHaveLength(1);
  expect(await currentSession().replica.outbox.held()).toMatchObject([{ reason: 'invalid' }]);

  await goTo('Trip', { tripId });
  await deleteTrip();
  await sync();
  expect([await server.find('trips'), await server.find('logEntries')]).toEqual([[], []]);
});
