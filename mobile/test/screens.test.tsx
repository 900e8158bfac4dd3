import { randomUUID } from 'node:crypto';
import { beforeAll, expect, jest, test } from '@jest/globals';
import { findFocusedRoute } from '@react-navigation/native';
import { TABLES } from '@sternlight/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildFleet } from '../../dev/fleet/index.ts';
import { addressIn, DEAD_ENDS, SMALL_FLEET, VISITED, VISITS } from '../../test/screens/visits.ts';
import { PATIENCE_MS } from '../src/hooks/answersTogether';
import { queryClient } from '../src/hooks/queryClient';
import { linkingFor } from '../src/navigation/linking';
import { signedInRoutes, signedOutRoutes } from '../src/navigation/routes';
import { currentSession } from '../src/store/session';
import { pause } from '../src/utils/pause';
import { navigationRef } from '../src/utils/navigationRef';
import { expectGone, expectText, fill, goTo, openApp, press, startServer, sync } from './support';
import { serveFiles } from './support/files';

const TOUR_MS = 600_000;
const users = {};
const records = {};
let server;

beforeAll(async () => {
  server = startServer();
  const files = serveFiles(server);
  async function enrol({ email, ...person }) {
    const session = await server.enrol(person);
    users[person.role] ??= { ...session, email };
    return session;
  }
  Object.assign(server.routes, {
    'POST /auth/signup': ({ body: { email, displayName } }) =>
      enrol({ email, displayName, role: 'fleet_manager' }),
    'POST /invites': ({ body }) => ({ code: JSON.stringify(body) }),
    'POST /auth/accept-invite': ({ body: { code, displayName } }) =>
      enrol({ ...JSON.parse(code), displayName }),
    'GET /invites': () => [],
    'GET /members/emails': () => [],
    'GET /sessions': () => [],
    'GET /sync/hand-ins': () => [],
    'GET /auth/account': () => ({
      email: 'manager@example.com',
      confirmed: true,
      hasPassword: true,
    }),
    'POST /files': ({ memberId }) => files.add(memberId, Buffer.from(randomUUID())),
  });
  await buildFleet('https://sternlight.example', SMALL_FLEET);
  for (const table of TABLES) records[table] = await server.find(table);
}, TOUR_MS);

test('every declared route has a visit', () => {
  const declared = new Set([...signedOutRoutes, ...signedInRoutes].map(({ name }) => name));
  expect(VISITED).toEqual([...declared].sort());
});

/** An answer is drawn a little after it has come, and drawing it may ask further questions. */
async function untilAnswersAreDrawn() {
  let stirred = true;
  const stop = queryClient.getQueryCache().subscribe(() => (stirred = true));
  while (stirred || queryClient.isFetching() > 0) {
    stirred = false;
    await act(() => pause(PATIENCE_MS));
  }
  stop();
}

test.each(Object.keys(VISITS))(
  'the screens opened by %s draw from their links',
  async (role) => {
    await openApp(users[role]);
    for (const [name, address] of Object.entries(VISITS[role])) {
      const state = linkingFor(role !== 'nobody').getStateFromPath(addressIn(records, address));
      expect(findFocusedRoute(state).name).toBe(name);
      await act(async () => navigationRef.resetRoot(state));
      await waitFor(() => expect(screen.queryAllByRole('heading').length).toBeGreaterThan(0));
      await untilAnswersAreDrawn();
      const deadEnds = screen.queryAllByText(DEAD_ENDS).length;
      expect({ name, deadEnds }).toEqual({ name, deadEnds: 0 });
    }
  },
  TOUR_MS,
);

test('a screen that cannot read its records offers a way back, and recovers on another try', async () => {
  const vesselId = records.vessels[0].id;
  await openApp(users.master, 'Vessel', { vesselId });
  await expectText('Most urgent');
  const { replica } = currentSession();
  const find = replica.find.bind(replica);
  const reports = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const reads = jest
    .spyOn(replica, 'find')
    .mockImplementation((table, query) =>
      table === 'trips' ? Promise.reject(new Error('disk I/O error')) : find(table, query),
    );

  await goTo('Logbook', { vesselId });
  await expectText('This screen ran into a problem');
  await press('Back');
  await expectText('Most urgent');

  await goTo('Logbook', { vesselId });
  await expectText('This screen ran into a problem');
  reads.mockRestore();
  await press('Try again');
  await expectText(/\d+ entries/);
  reports.mockRestore();
});

test('a form keeps what was typed when a sync deletes its record, and says it cannot be saved', async () => {
  const { id, vesselId } = records.maintenanceTasks.at(-1);
  await openApp(users.engineer, 'TaskForm', { vesselId, taskId: id });
  await fill('Instructions', 'Torque to 45 Nm');
  await server.put(users.master, 'maintenanceTasks', {}, { id, deleted: true });
  await sync();

  await expectText(/this record was deleted/);
  expect(screen.getByDisplayValue('Torque to 45 Nm')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a sheet asks before it throws typing away', async () => {
  await openApp(users.crew, 'RestDay', { vesselId: records.vessels[0].id });
  await press('Type a period');
  await fill('From', '08:30');
  await press('Close');
  await press('Keep editing');
  await expectGone('Discard your changes?');
  expect(screen.getByDisplayValue('08:30')).toBeOnTheScreen();

  await press('Close');
  await press('Discard');
  await waitFor(() => expect(screen.queryAllByDisplayValue('08:30').length).toBe(0));
});
