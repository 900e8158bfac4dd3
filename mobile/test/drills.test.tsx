import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { crewedVessel, fill, openApp, press, sync } from './support';

async function withFireDrill() {
  const fleet = await crewedVessel();
  const { server, master, crew, vesselId } = fleet;
  const fire = { vesselId, name: 'Fire', intervalDays: 30, nextDueAt: '2024-01-01' };
  const drillTypeId = await server.put(master, 'drillTypes', fire);
  const hold = () =>
    server.put(master, 'drillRecords', {
      drillTypeId,
      at: new Date().toISOString(),
      durationMin: 20,
      attendeeIds: [crew.member.id],
    });
  return { ...fleet, drillTypeId, hold };
}

test('the Master adds the SOLAS set but for the lifeboat, and a drill of their own', async () => {
  const { server, master, vesselId } = await crewedVessel();
  await openApp(master, 'Drills', { vesselId });
  await press('Add the SOLAS set');
  await press(/Lifeboat launch/, 'checkbox');
  await press('Add drills');
  await press('Schedule', 'radio');
  expect(await screen.findAllByText('Due in 7 days')).toHaveLength(8);

  await press('Add drill type');
  await fill('Name', 'Tender recovery');
  await press('Save');
  await screen.findByText('Tender recovery');
  await sync();
  expect(await server.find('drillTypes')).toHaveLength(9);
});

test('a record needs an attendee, schedules the next drill and shows who missed it', async () => {
  const { master, drillTypeId } = await withFireDrill();
  await openApp(master, 'DrillType', { drillTypeId });
  await screen.findByText(/days overdue/);
  await press('Record a drill');
  await fill('Duration', '25');
  await press('Save');
  await screen.findByText('Choose at least one attendee.');
  await press(/Select all/, 'checkbox');
  await press(/Łukasz Wrona/, 'checkbox');
  await press('Save');
  await screen.findByText('0 of 3 signed');
  await press('Back');
  expect(await screen.findByText('Due in 30 days')).toBeOnTheScreen();
  expect(screen.getByText('Łukasz Wrona')).toBeOnTheScreen();
  expect(screen.queryByText('Ingrid Solheim')).toBeNull();
});

test('an attendee finds the drill among those held, and signs', async () => {
  const { server, crew, vesselId, hold } = await withFireDrill();
  await hold();
  await openApp(crew, 'DrillHistory', { vesselId });
  await press(/Fire/);
  await press('Sign attendance');
  await press('Type', 'radio');
  await press('Sign');
  await screen.findByText('1 of 1 signed');
  expect(screen.queryByRole('button', { name: /Sign attendance|Void record/ })).toBeNull();
  await sync();
  expect(await server.find('drillSignatures')).toMatchObject([{ memberId: crew.member.id }]);
});

test('a voided record says who voided it', async () => {
  const { master, hold } = await withFireDrill();
  await openApp(master, 'DrillRecord', { drillRecordId: await hold() });
  await press('Void record');
  await press('Void');
  expect(await screen.findByText(/Voided .* by Ingrid Solheim/)).toBeOnTheScreen();
});
