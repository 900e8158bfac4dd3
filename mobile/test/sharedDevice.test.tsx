import { afterEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { creating } from '@sternlight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { openReplica } from '../src/database/replica';
import { syncNow } from '../src/hooks/syncNow';
import { save } from '../src/hooks/useRecords';
import { syncForAbsent } from '../src/services/sharing/absent';
import { currentSession, setServerUrl, signIn, useSession } from '../src/store/session';
import { newId } from '../src/utils/ids';
import { crewedVessel, fill, goTo, openApp, press, refusal, sync } from './support';

const INGRID = { name: /Ingrid Solheim/, pin: '481902' };
const LUKASZ = { name: /Łukasz Wrona/, pin: '730514' };
const WRONG = '135790';

const stopAbsent = () => syncForAbsent([], () => undefined);
afterEach(stopAbsent);

async function typePin(pin) {
  await screen.findByLabelText('0 of 6 digits entered');
  await act(async () => {
    for (const digit of pin) fireEvent.press(screen.getByText(digit));
  });
}

async function unlockAs({ name, pin }) {
  await press(name);
  await typePin(pin);
  await screen.findByText('Halcyon');
}

async function lock() {
  await goTo('MoreTab');
  await press(/Lock or switch person/);
  await screen.findByText('Who is on watch?');
}

async function restart() {
  screen.unmount();
  await useSession.getState().session?.close();
  await stopAbsent();
  useSession.setState(useSession.getInitialState());
  await openApp();
}

function reconnect(server) {
  server.online = true;
  for (const [listener] of NetInfo.addEventListener.mock.calls) {
    listener({ isConnected: false, type: 'none' });
    listener({ isConnected: true, type: 'wifi' });
  }
}

async function signInByPassword(server, user) {
  server.routes['POST /auth/login'] = () => user;
  await press('Sign in');
  await fill('Email', 'lukasz@example.com');
  await fill('Password', 'a long password');
  await press('Sign in');
  await screen.findByText('Choose a PIN');
}

const recordHours = (vesselId, hours) => {
  const reading = { vesselId, engine: 'Port', hours, at: new Date().toISOString() };
  return save(creating('engineHoursReadings', newId(), reading));
};

const rowsOf = async ({ member }) =>
  (await openReplica(currentSession().database, member.id, newId)).find('vessels');

/** The Master and the engineer have both signed in and synced, and the tablet starts locked. */
async function bridgeTablet(prepare = undefined) {
  const fleet = await crewedVessel();
  await setServerUrl('https://fleet.example.com');
  await prepare?.(fleet);
  await signIn(fleet.master, INGRID.pin).then(syncNow);
  await signIn(fleet.engineer, LUKASZ.pin).then(syncNow);
  useSession.setState({ status: 'starting' });
  await openApp();
  return fleet;
}

test('a Master shares the tablet, and an engineer adds himself without signing her out', async () => {
  const { server, master, engineer } = await crewedVessel();
  const ended = [];
  server.routes['POST /auth/logout'] = ({ body }) => ended.push(body);
  await setServerUrl('https://fleet.example.com');
  await openApp(master, 'MoreTab');
  await press(/Share this device/);
  await typePin('123456');
  await screen.findByText('That is too easy to guess. Choose another.');
  await typePin(INGRID.pin);
  await typePin(WRONG);
  await screen.findByText('The two did not match. Start again.');
  await typePin(INGRID.pin);
  await typePin(INGRID.pin);
  await lock();

  await signInByPassword(server, engineer);
  await typePin(LUKASZ.pin);
  await typePin(LUKASZ.pin);
  await screen.findByText('Halcyon');
  expect(currentSession().member.id).toBe(engineer.member.id);

  server.online = false;
  await lock();
  await unlockAs(INGRID);
  expect(currentSession().member.id).toBe(master.member.id);
  expect(ended).toEqual([]);
});

test('a PIN is kept only as a hash, with a salt for each member', async () => {
  const { master, crew } = await bridgeTablet(({ crew }) => signIn(crew, INGRID.pin));
  const kept = await Promise.all(
    [master, crew].map(({ member }) => getItemAsync(`pin.${member.id}`)),
  );
  const settings = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([kept, settings])).not.toMatch(new RegExp(`\\b${INGRID.pin}\\b`));
  expect(JSON.parse(kept[0]).hash).not.toBe(JSON.parse(kept[1]).hash);
});

test('each sees only their own rows, and their work is sent as theirs while the tablet is locked', async () => {
  const { server, vesselId, master, engineer } = await bridgeTablet(
    async ({ server, manager, master, vesselId }) => {
      const petrel = await server.put(manager, 'vessels', {
        name: 'Petrel',
        type: 'yacht',
        flag: 'KY',
      });
      await server.put(manager, 'members', { vesselIds: [vesselId, petrel] }, master.member);
    },
  );
  server.online = false;
  await unlockAs(INGRID);
  expect(screen.getByText('Petrel')).toBeOnTheScreen();
  await recordHours(vesselId, 1200);
  await lock();
  await unlockAs(LUKASZ);
  expect(screen.queryByText('Petrel')).toBeNull();
  expect(await currentSession().replica.find('engineHoursReadings')).toEqual([]);
  await recordHours(vesselId, 1210);
  await lock();
  await restart();
  await screen.findByText('Who is on watch?');

  reconnect(server);
  await waitFor(async () => expect(await server.find('engineHoursReadings')).toHaveLength(2));
  const authors = (await server.find('engineHoursReadings')).map((row) => [
    row.hours,
    row.authorId,
  ]);
  expect(Object.fromEntries(authors)).toEqual({ 1200: master.member.id, 1210: engineer.member.id });
  expect(screen.getByText('Who is on watch?')).toBeOnTheScreen();
});

test('work is sent as its author’s while someone else is at the tablet', async () => {
  const { server, vesselId, engineer } = await bridgeTablet();
  server.online = false;
  await unlockAs(LUKASZ);
  await recordHours(vesselId, 1210);
  await lock();
  await unlockAs(INGRID);
  reconnect(server);
  await waitFor(async () =>
    expect(await server.find('engineHoursReadings')).toMatchObject([
      { authorId: engineer.member.id },
    ]),
  );
});

test('five wrong PINs, counted across a restart, take a full sign-in and lose no work', async () => {
  const { server, vesselId, engineer } = await bridgeTablet();
  server.online = false;
  await unlockAs(LUKASZ);
  await recordHours(vesselId, 1210);
  await restart();
  await press(LUKASZ.name);
  await typePin(INGRID.pin);
  await typePin(WRONG);
  await screen.findByText('Wrong PIN. 3 tries left.');

  await restart();
  await press(LUKASZ.name);
  await typePin(WRONG);
  await typePin(WRONG);
  await screen.findByText('Wrong PIN. This is your last try.');
  await typePin(WRONG);
  await screen.findByText(/too many wrong PINs/);

  await restart();
  await screen.findByText('Must sign in');
  await press(LUKASZ.name);
  await screen.findByText(/too many wrong PINs/);
  expect(screen.queryByLabelText(/digits entered/)).toBeNull();
  server.online = true;
  await signInByPassword(server, engineer);
  await typePin('902817');
  await typePin('902817');
  await screen.findByText('Halcyon');
  await sync();
  expect(await server.find('engineHoursReadings')).toMatchObject([{ hours: 1210 }]);
});

test('changing a PIN takes the old one, and guessing at it locks that member out', async () => {
  const { engineer } = await bridgeTablet();
  await unlockAs(LUKASZ);
  await goTo('ChoosePin');
  await typePin(LUKASZ.pin);
  await screen.findByText('Choose a PIN');
  await typePin('902817');
  await typePin('902817');
  await screen.findByText('Halcyon');
  await lock();
  await unlockAs({ ...LUKASZ, pin: '902817' });

  await goTo('ChoosePin');
  for (let tries = 0; tries < 5; tries++) await typePin(LUKASZ.pin);
  await screen.findByText('Must sign in');
  await press(LUKASZ.name);
  await press('Remove from this device');
  await press('Remove');
  await screen.findByText('Who is on watch?');
  await waitFor(() => expect(screen.queryAllByText(LUKASZ.name).length).toBe(0));
  expect(await rowsOf(engineer)).toEqual([]);
});

test('going back without choosing a PIN ends that sign-in, and leaves no password on screen', async () => {
  const { server, crew } = await bridgeTablet();
  const ended = [];
  server.routes['POST /auth/logout'] = ({ body }) => ended.push(body.refreshToken);
  await signInByPassword(server, crew);
  await press('Back');
  await screen.findByText('Who is on watch?');
  await waitFor(() => expect(ended).toEqual([crew.refreshToken]));
  expect(screen.queryByText('Олена Коваль')).toBeNull();
});

test('a member whose session the server ends leaves the tablet, and the one at it stays', async () => {
  const { server, master, engineer } = await bridgeTablet();
  await unlockAs(INGRID);
  const pull = server.routes['GET /sync/pull'];
  server.routes['GET /sync/pull'] = (request) =>
    request.memberId === engineer.member.id
      ? Promise.reject(refusal(401, 'unauthenticated'))
      : pull(request);
  server.routes['POST /auth/refresh'] = () => Promise.reject(refusal(401, 'session_ended'));
  reconnect(server);

  await goTo('MoreTab');
  await press('Stop sharing');
  expect(await rowsOf(engineer)).toEqual([]);
  expect(await getItemAsync(`pin.${engineer.member.id}`)).toBeNull();
  await press('Remove my PIN');
  await screen.findByText('Share this device');
  await restart();
  await screen.findByText('Halcyon');
  expect(currentSession().member.id).toBe(master.member.id);
});

test('a deactivated member leaves the locked tablet once their work is handed in', async () => {
  const { server, vesselId, manager, engineer } = await bridgeTablet();
  server.online = false;
  await unlockAs(LUKASZ);
  await recordHours(vesselId, 1210);
  await lock();
  await server.put(manager, 'members', { active: false }, engineer.member);
  const push = server.routes['POST /sync/push'];
  const senders = [];
  server.routes['POST /sync/push'] = (request) => senders.push(request.memberId) && push(request);

  reconnect(server);
  await waitFor(() => expect(screen.queryAllByText(LUKASZ.name).length).toBe(0));
  expect(senders).toContain(engineer.member.id);
  expect(await rowsOf(engineer)).toEqual([]);
});
