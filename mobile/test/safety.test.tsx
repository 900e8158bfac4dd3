import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { faultOn, flares, inDays } from '../../test/support/registers';
import { crewedVessel, fill, goTo, openApp, press, sync } from './support';

test('a liferaft added from its preset is amber until a service is recorded', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  await openApp(engineer, 'Safety', { vesselId });
  await screen.findByText('No safety equipment yet');
  await press('Add item');
  await press(/^Common equipment/);
  await press(/^Liferaft/, 'radio');
  await press('Save');
  await press(/Last done not known/);
  await press('Service or replacement');
  await fill('Done on', inDays(2));
  await press('Save');
  await screen.findByText('This cannot be dated in the future.');
  await fill('Done on', inDays(0));
  await press('Save');
  expect(await screen.findByText('In date')).toBeOnTheScreen();
  await sync();
  expect(await server.find('safetyItems')).toMatchObject([{ name: 'Liferaft', serviceMonths: 12 }]);
  expect(await server.find('safetyServices')).toMatchObject([{ doneAt: inDays(0) }]);
});

test('expired flares are replaced offline, and voiding that makes them expired again', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  const itemId = await server.put(engineer, 'safetyItems', flares(vesselId));
  await openApp(engineer, 'SafetyItem', { itemId });
  server.online = false;
  await press('Service or replacement');
  await fill('New serial number', 'B-20');
  await press('Save');
  await screen.findByText('Enter the expiry date of the new one.');
  await press(/^Use /);
  await press('Save');
  await screen.findByText('In date');
  expect(await screen.findByText(/Serial B-20, was A-17/)).toBeOnTheScreen();

  await press(/^Void the entry/);
  await userEvent.press(await screen.findByLabelText('Void'));
  expect(await screen.findByText(/^Expired \d+ days ago/)).toBeOnTheScreen();
  expect(await screen.findByText(/^Voided by Łukasz Wrona/)).toBeOnTheScreen();
});

test('a fault on other equipment is logged, closed with a resolution and reopened', async () => {
  const { server, vesselId, engineer } = await crewedVessel();
  await openApp(engineer, 'Faults', { vesselId });
  await screen.findByText('No open faults');
  await press('Log fault');
  await fill('Equipment', 'Windlass');
  await fill('Description', 'Clutch slips');
  await press('Save');
  await press(/Windlass/);
  await press('Close fault');
  await fill('Resolution', 'Reset the clutch');
  await press('Close fault');
  await screen.findByText('Reset the clutch');
  await sync();
  expect(await server.find('faultLogs')).toMatchObject([
    { equipment: 'Windlass', status: 'closed', closedById: engineer.member.id },
  ]);

  await press('More actions');
  await press('Reopen');
  await screen.findByText('Reopen this fault?');
  await press('Reopen');
  expect(await screen.findByText('Open · medium')).toBeOnTheScreen();
});

test('crew find the fault of a deleted item, and are offered no change', async () => {
  const { server, vesselId, engineer, crew } = await crewedVessel();
  const itemId = await server.put(engineer, 'safetyItems', flares(vesselId));
  const faultId = await server.put(engineer, 'faultLogs', faultOn(itemId));
  await server.put(engineer, 'safetyItems', {}, { id: itemId, deleted: true });
  await openApp(crew, 'Safety', { vesselId });
  await press(/1 open fault/);
  await press(/Pyrotechnics · Bridge/);
  await screen.findByText('Bridge · No longer on the register');
  expect(screen.queryByRole('button', { name: /Edit|Delete|Close fault/ })).toBeNull();
  await goTo('CloseFault', { faultId });
  expect(await screen.findByText('Not permitted')).toBeOnTheScreen();
});
