import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { creating } from '@sternlight/domain';
import { screen } from '@testing-library/react-native';
import { save } from '../src/hooks/useRecords';
import { darkColors } from '../src/theme/colors';
import { crewedVessel, expectGone, expectText, fill, openApp, press, sync } from './support';

const oilChange = (vesselId) =>
  creating('maintenanceTasks', randomUUID(), {
    vesselId,
    title: 'Oil change',
    intervalDays: 90,
    lastDoneAt: '2026-02-14',
  });

test('Settings shows what waits while offline, and Sync now sends it', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  await openApp(engineer, 'Settings');
  await expectText('Up to date');
  server.online = false;
  await save(oilChange(vesselId));
  await expectText('Offline');
  await expectText('1');

  server.online = true;
  await press('Sync now');
  await expectText('Up to date');
  expect(await server.find('maintenanceTasks')).toHaveLength(1);
});

test('the appearance changes at once', async () => {
  await openApp((await crewedVessel()).crew, 'Settings');
  await press('Dark', 'radio');
  expect(screen.getByText('Settings')).toHaveStyle({ color: darkColors.ink });
  await press('Auto', 'radio');
});

test('signing out says how much has not been sent', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  await openApp(engineer, 'MoreTab');
  await expectText('Engineer');
  await expectGone('Organisation');
  server.online = false;
  await save(oilChange(vesselId));
  await expectText(/1 change waiting/);
  await press('Sign out');
  await expectText(/Not sent yet: 1 change\./);
});

test('a fleet manager renames the organisation', async () => {
  const { server, manager } = await crewedVessel();
  await openApp(manager, 'MoreTab');
  await press('Rename organisation');
  await fill('New name', 'Polaris Marine');
  await press('Rename');
  await expectText('Polaris Marine');
  await sync();
  expect(await server.find('organisations')).toMatchObject([{ name: 'Polaris Marine' }]);
});

test('work refused after a change of role is kept in words, until it is dismissed', async () => {
  const { server, vesselId, manager, engineer } = await crewedVessel();
  await openApp(engineer);
  server.online = false;
  await save(oilChange(vesselId));
  await server.put(manager, 'members', { role: 'crew' }, { id: engineer.member.id });
  server.online = true;
  await sync();

  await press('Review');
  await expectText('Maintenance task added');
  await expectText('Oil change · Halcyon');
  await expectText('14 Feb 2026');
  await expectText('Not permitted');
  await expectGone('Try again');

  await press('Dismiss');
  await press('Cancel');
  await expectText('Oil change · Halcyon');
  await press('Dismiss');
  await press('Dismiss change');
  await expectText('Nothing needs attention');
});
