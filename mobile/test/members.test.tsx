import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { crewedVessel, expectGone, fill, openApp, press, sync } from './support';

async function asManager(handIns = () => []) {
  const fleet = await crewedVessel();
  Object.assign(fleet.server.routes, {
    'GET /invites': () => [],
    'GET /members/emails': () => [],
    'GET /sync/hand-ins': () => handIns(fleet),
  });
  await openApp(fleet.manager, 'Members');
  return fleet;
}

test('a member is edited and deactivated offline, and the server gets both later', async () => {
  const { server, crew } = await asManager();
  server.online = false;
  await sync();
  await screen.findByText('No connection');
  await press(/Олена Коваль/);
  await press('Edit member');
  await fill('Rank', 'Bosun');
  await press(/May make log entries/, 'switch');
  await press('Save');
  await press('Deactivate');
  await screen.findByText('Deactivate Олена Коваль?');
  await press('Deactivate member');
  await screen.findByText('Deactivated');

  server.online = true;
  await sync();
  expect(await server.find('members', { where: { id: crew.member.id } })).toMatchObject([
    { rank: 'Bosun', canLog: true, active: false },
  ]);
});

test('a DPA is invited to no vessel, and so does not count as crew', async () => {
  await asManager();
  await press('Invite');
  await press('DPA', 'radio');
  expect(
    await screen.findByRole('checkbox', { name: 'Halcyon', checked: false }),
  ).toBeOnTheScreen();
});

test('the manager who added a vessel steps off its crew from the dashboard', async () => {
  const { server, manager, vesselId } = await crewedVessel();
  await openApp(manager, 'Vessel', { vesselId });
  await press('I work ashore');
  await expectGone('You count as crew here');
  await sync();
  expect(await server.find('members', { where: { id: manager.member.id } })).toMatchObject([
    { vesselIds: [] },
  ]);
});

test('an invite that cannot be mailed shows its code, and has the only vessel ticked', async () => {
  const { server, vesselId } = await asManager();
  let asked;
  server.routes['POST /invites'] = ({ body }) => {
    asked = body;
    return { id: 'invite', code: 'ABCD-EFGH-JKMN', expiresAt: new Date().toISOString() };
  };
  await press('Invite');
  await fill('Email', 'jon@example.com');
  await press('Send invite');
  expect(await screen.findByText('ABCD-EFGH-JKMN')).toBeOnTheScreen();
  expect(asked).toMatchObject({ email: 'jon@example.com', role: 'crew', vesselIds: [vesselId] });
});

test('handed-in work that the server refuses says why, and a signature can only be declined', async () => {
  const stamp = new Date().toISOString();
  const { server } = await asManager(({ master, vesselId }) =>
    [
      { table: 'maintenanceTasks', fields: { vesselId, title: 'Check the impeller' } },
      { table: 'riskSignatures', fields: { vesselId, name: 'Ingrid Solheim' } },
    ].map((change) => ({
      memberId: master.member.id,
      opId: change.table,
      stamp,
      changes: [{ ...change, id: change.table, create: true }],
    })),
  );
  const problems = [{ field: '', message: 'Give the task an interval.' }];
  server.routes['POST /sync/hand-ins'] = ({ body }) =>
    body.opIds.map((opId) => ({ opId, outcome: 'held', reason: 'invalid', problems, stamp }));

  await screen.findByText('Ingrid Solheim handed in 2 changes');
  await press('Review');
  await screen.findByText('Check the impeller · Halcyon');
  expect(await screen.findByText(/nobody can accept for someone else/)).toBeOnTheScreen();
  await press('Accept');
  expect(await screen.findByText('Give the task an interval.')).toBeOnTheScreen();
});

test('a Master who opens Members is told that it is not theirs', async () => {
  await openApp((await crewedVessel()).master, 'Members');
  expect(await screen.findByText('Only a fleet manager manages members.')).toBeOnTheScreen();
});
