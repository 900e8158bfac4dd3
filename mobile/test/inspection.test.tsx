import { expect, jest, test } from '@jest/globals';
import { formatDate } from '@sternlight/domain';
import { act, screen } from '@testing-library/react-native';
import * as readiness from '../../domain/src/rules/inspection/readiness.ts';
import { flares, inDays, medicalOf } from '../../test/support/registers.ts';
import { useSyncStatus } from '../src/store/sync';
import { crewedVessel, expectGone, expectText, fill, goTo, openApp, press, sync } from './support';
import { sharedBy } from './support/printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a record leads to its history, with what changed, what lost and what arrived late', async () => {
  const { server, vesselId, master, engineer, crew } = await crewedVessel();
  const itemId = await server.put(engineer, 'safetyItems', flares(vesselId));
  await server.put(master, 'safetyItems', { location: 'Lazarette' }, { id: itemId });
  const late = { table: 'safetyItems', id: itemId, fields: { location: 'Forepeak' } };
  const body = { changes: [{ ...late, updatedAt: '2026-03-01T12:00:00.000Z' }] };
  await server.routes['POST /sync/push']({ memberId: engineer.member.id, body });

  await openApp(crew, 'SafetyItem', { itemId });
  await press(/Change history/);
  expect(await screen.findByLabelText('Location: from Bridge to Lazarette')).toBeTruthy();
  for (const text of ['Forepeak', 'Lost a conflict', 'The record kept: Lazarette']) {
    await expectText(text);
  }
  expect(screen.getAllByText(/^Reached the server/)).toHaveLength(1);
});

test('offline, history says that it needs a connection, and loads once there is one', async () => {
  const { server, vesselId, master } = await crewedVessel();
  await openApp(master);
  server.online = false;
  await sync();
  await goTo('History', { table: 'vessels', recordId: vesselId });
  await expectText('History needs a connection');
  server.online = true;
  await sync();
  await expectText('Vessel added');
});

test('the dashboard shows recent activity, and does not ask for it again at each sync', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  await server.put(engineer, 'safetyItems', flares(vesselId));
  const asked = jest.spyOn(server.routes, 'GET /history');
  await openApp(engineer, 'Vessel', { vesselId });
  await expectText('Safety item added · Pyrotechnics');
  await server.put(engineer, 'safetyItems', flares(vesselId, { name: 'Liferaft' }));
  await sync();
  await expectText(/^Liferaft/);
  expect(asked).toHaveBeenCalledTimes(1);
});

test('the Master looks ahead, and a finding leads to its fix', async () => {
  const { server, vesselId, master } = await crewedVessel();
  await server.put(master, 'safetyItems', flares(vesselId, { expiresAt: inDays(10) }));
  await openApp(master, 'Vessel', { vesselId });
  await press(/Ready for inspection/);
  await expectText('No medical on file');
  await expectGone(/^Pyrotechnics/);

  await fill('Look ahead to', formatDate(inDays(14)));
  await expectText(`Will have lapsed by ${formatDate(inDays(14))}`);
  await press('Expires in 10 days');
  await expectText('A-17');
});

test('a device with only part of the records gives no verdict and makes no pack', async () => {
  const { vesselId, master } = await crewedVessel();
  await openApp(master, 'Readiness', { vesselId });
  await expectText(/things to put right/);
  await act(async () => useSyncStatus.setState({ complete: false }));
  await expectText('Not checked yet');
  await press('Inspection pack');
  expect(await screen.findByRole('button', { name: 'Make the pack' })).toBeDisabled();
});

test('with nothing found, the verdict is green only while the device is in touch', async () => {
  const { server, vesselId, master } = await crewedVessel();
  const nothingFound = jest.spyOn(readiness, 'listConcerns').mockReturnValue([]);
  await openApp(master, 'Readiness', { vesselId });
  await expectText('Ready for inspection');
  server.online = false;
  await sync();
  await expectText('Nothing found on this device');
  nothingFound.mockRestore();
});

test('an engineer is offered neither the check nor the pack, even by address', async () => {
  const { vesselId, engineer } = await crewedVessel();
  await openApp(engineer, 'Vessel', { vesselId });
  await expectText('Change history');
  await expectGone(/inspection/i);
  for (const name of ['Readiness', 'InspectionPack']) {
    await goTo(name, { vesselId });
    await expectText('For the Master, the DPA and the fleet manager');
  }
});

test('offline, the DPA hands a pack to the share sheet, without the section left out', async () => {
  const { server, vesselId, dpa, crew, engineer } = await crewedVessel();
  await server.put(crew, 'certificates', medicalOf(crew));
  await server.put(engineer, 'safetyItems', flares(vesselId, { name: 'Flares <red>' }));
  await openApp(dpa, 'InspectionPack', { vesselId });
  server.online = false;

  await fill('From', formatDate(inDays(-400)));
  await press('Make the pack');
  await expectText('A pack covers 12 months at most.');
  await press('1 month', 'radio');
  await press('Crew certificates', 'checkbox');
  const shared = await sharedBy(() => press('Make the pack'));

  expect(shared.name).toBe('Inspection-pack-Halcyon.pdf');
  const html = await shared.text();
  expect(html).toMatch(/Left out of this pack: Crew certificates.*Flares &#60;red.*Expired/s);
  expect(html).not.toContain('M-204');
});
