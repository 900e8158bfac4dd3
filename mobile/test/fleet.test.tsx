import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  crewedVessel,
  expectGone,
  expectText,
  fill,
  openApp,
  press,
  refusal,
  startServer,
  sync,
} from './support';

const OVERDUE = { title: 'Bilge pump test', intervalDays: 30, lastDoneAt: '2020-01-01' };
const hoursAgo = (hours) => new Date(Date.now() - (hours + 0.5) * 3_600_000).toISOString();

describe('Fleet', () => {
  test('an overdue task turns its vessel red and leads the dashboard', async () => {
    const { server, vesselId, engineer, dpa } = await crewedVessel();
    await openApp(dpa);
    await expectText('1 vessel · Nothing due');
    await server.put(engineer, 'maintenanceTasks', { ...OVERDUE, vesselId });
    await expectText('1 vessel · 1 overdue');
    await press(/Halcyon/);
    await expectText('Most urgent');
    await expectText('Bilge pump test');
  });

  test('a vessel that has been silent for nine days is not green ashore', async () => {
    const { server, vesselId, dpa } = await crewedVessel();
    server.routes['GET /sync/vessels'] = () => [{ vesselId, syncedAt: hoursAgo(9 * 24) }];
    await openApp(dpa);
    await expectText('Silent for 9 days');
    await expectGone(/All clear|Nothing due/);

    server.routes['GET /sync/vessels'] = () => [{ vesselId, syncedAt: hoursAgo(47) }];
    await sync();
    await expectText('All clear');
  });

  test('nothing is green while only part of the records has arrived', async () => {
    const { server, master } = await crewedVessel();
    const pull = server.routes['GET /sync/pull'];
    server.routes['GET /sync/pull'] = async (request) => {
      if (request.params.since) throw refusal(503, 'unavailable', 'The database is resting.');
      return { ...(await pull(request)), more: true, progress: 0.5 };
    };
    await openApp(master);
    await expectText('1 vessel · Checking…');
    await expectText(/The database is resting/);
    await expectGone('All clear');

    server.routes['GET /sync/pull'] = pull;
    await sync();
    await expectText('All clear');
  });

  test.each([
    ['dpa', /once a fleet manager adds them/],
    ['crew', /Ask your fleet manager/],
  ])('with no vessels, the %s is told who can help', async (role, hint) => {
    await openApp(await startServer().enrol({ role, displayName: 'Jon Aalto' }));
    await expectText(hint);
    await expectGone('Add vessel');
  });

  test('a deactivated member is told so, and their vessels leave the device', async () => {
    const { server, manager, crew } = await crewedVessel();
    await openApp(crew);
    await expectText('Halcyon');
    await server.put(manager, 'members', { active: false }, { id: crew.member.id });
    await expectText('Your access has ended');
    await expectGone('Halcyon');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('getting started ticks off what is done, and can be hidden', async () => {
    const server = startServer();
    const manager = await server.enrol({ role: 'fleet_manager', displayName: 'Marta Quist' });
    const vesselId = await server.put(manager, 'vessels', {
      name: 'Tern',
      type: 'yacht',
      flag: 'MT',
    });
    await openApp(manager);
    await expectText('Schedule a maintenance task');
    await server.put(manager, 'maintenanceTasks', { ...OVERDUE, vesselId });
    await expectGone('Schedule a maintenance task');
    await press('Hide getting started');
    await expectGone('Getting started');
  });
});

describe('a vessel', () => {
  test('is added offline, with its maker as crew, once its IMO number is right', async () => {
    const server = startServer();
    await openApp(await server.enrol({ role: 'fleet_manager', displayName: 'Marta Quist' }));
    await expectText('No vessels yet');
    server.online = false;
    await press('Add vessel');
    await fill('Name', 'Halcyon');
    await press(/^Flag/);
    await fill('Search', 'malta');
    await press('Malta', 'radio');
    await press('Port');
    await press('Add engine');
    await fill('IMO number', '8814274');
    await press('Save');
    await expectText(/Check the IMO number/);
    await fill('IMO number', 'IMO 9811000');
    await press('Save');
    await expectText(/1 change waiting/);
    await press(/Halcyon/);
    await expectText('Marta Quist');

    server.online = true;
    await sync();
    expect(await server.find('vessels')).toMatchObject([
      { name: 'Halcyon', flag: 'MT', imo: '9811000', engines: ['Port'] },
    ]);
  });

  test('remembers a renamed engine, and warns before removing one that tasks count on', async () => {
    const { server, vesselId, master } = await crewedVessel();
    const task = { vesselId, title: 'Oil change', engine: 'Starboard', intervalHours: 250 };
    await server.put(master, 'maintenanceTasks', task);
    await openApp(master, 'VesselForm', { vesselId });
    await fill('Engine 1', 'Port main');
    await press('Remove Starboard');
    await expectText(/1 maintenance task counts its hours/);
    await press('Cancel');
    await press('Save');
    await expectGone('Edit vessel');
    await sync();
    expect(await server.find('vessels')).toMatchObject([
      { engines: ['Port main', 'Starboard'], formerEngines: [{ was: 'Port', now: 'Port main' }] },
    ]);
  });

  test('is archived after a question, shows no status meanwhile, and is restored', async () => {
    const { server, vesselId, manager } = await crewedVessel();
    await openApp(manager, 'Vessel', { vesselId });
    await press('Archive vessel');
    await press('Archive');
    await expectText('No vessels in service');
    await sync();
    expect(await server.find('vessels')).toMatchObject([{ archived: true }]);

    await press('Archived', 'radio');
    await press(/Halcyon/);
    await expectText('This vessel is archived');
    await expectGone('All clear');
    await press('Restore');
    await expectText('Nothing due');
  });

  test('is read-only for crew, also by a link to its form', async () => {
    const { crew, vesselId } = await crewedVessel();
    await openApp(crew, 'VesselForm', { vesselId });
    await expectText('Not permitted');
    await press('Back');
    await press(/Halcyon/);
    await expectText('Ingrid Solheim');
    expect(screen.queryByRole('button', { name: /Edit vessel|Archive vessel/ })).toBeNull();
  });
});
