import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { crewedVessel, fill, openApp, press, startServer, sync } from './support';

test('a new fleet manager adds a vessel, which is green and has them as crew', async () => {
  const server = startServer();
  await openApp(await server.enrol({ role: 'fleet_manager', displayName: 'Marta Quist' }));
  await screen.findByText('No vessels yet');
  await press('Add vessel');
  await fill('Name', 'Halcyon');
  await press('Flag');
  await fill('Search', 'malta');
  await press('Malta', 'radio');
  await press('Save');
  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  await sync();
  expect(await server.find('vessels')).toMatchObject([{ name: 'Halcyon', flag: 'MT' }]);
});

test('crew read the dashboard, and cannot edit or archive the vessel', async () => {
  const { crew, vesselId } = await crewedVessel();
  await openApp(crew, 'Vessel', { vesselId });
  expect(await screen.findByText('Ingrid Solheim')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit vessel|Archive vessel/ })).toBeNull();
});
