import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { deleteItemAsync, getItemAsync } from 'expo-secure-store';
import { currentSession, setServerUrl, signIn, useSession } from '../src/store/session';
import { crewedVessel, fill, openApp, press } from './support';

const email = 'ingrid@example.com';
const account = { email, confirmed: false, hasPassword: true, mailAvailable: true };

async function signedOut(name = undefined, params = undefined) {
  const fleet = await crewedVessel();
  await setServerUrl('https://fleet.example.com');
  await openApp(undefined, name, params);
  return fleet;
}

/** Answers a route, and gives the list into which its request bodies go. */
function answer(server, route, reply = null) {
  const bodies = [];
  server.routes[route] = ({ body }) => bodies.push(body) && reply;
  return bodies;
}

test('a phone with no server asks for one, checks it, and keeps its tokens in the secure store', async () => {
  const { server, master } = await crewedVessel();
  await openApp();
  await fill('Server address', 'not an address');
  await press('Connect');
  await screen.findByText('Enter an address like fleet.example.com.');
  answer(server, 'GET /health', { status: 'ok' });
  await fill('Server address', 'fleet.example.com/fleet/');
  await press('Connect');
  await screen.findByText(/No Sternlight server answers here/);
  answer(server, 'GET /health', { status: 'ok', info: { database: { status: 'up' } } });
  await press('Connect');

  await press('Change server from fleet.example.com');
  await fill('Server address', 'ships.example.com:8443');
  await press('Connect');
  await screen.findByText('ships.example.com:8443');

  const logins = answer(server, 'POST /auth/login', master);
  await press('Sign in');
  await fill('Email', ' Ingrid@Example.com ');
  await fill('Password', 'a long password');
  await press('Sign in');
  await screen.findByText('Halcyon');
  expect(logins).toEqual([{ email, password: 'a long password', deviceName: expect.any(String) }]);
  expect(currentSession().serverUrl).toBe('https://ships.example.com:8443');
  expect(await getItemAsync(`tokens.${master.member.id}`)).toContain(master.refreshToken);
});

test('a mailed code for an unknown address leads on to a new organisation, with its proof', async () => {
  const { server, manager } = await signedOut('MagicLink', { email });
  answer(server, 'POST /auth/magic-link');
  answer(server, 'POST /auth/magic-link/redeem', {
    next: 'create_or_join',
    email,
    proof: 'proven',
  });
  const signUps = answer(server, 'POST /auth/signup', manager);
  await press('Send magic link');
  await fill('Code from the email', '1234 5678');
  await press('Sign in');
  await screen.findByText('Create or join');
  await press(/Create an organisation/);
  await fill('Organisation name', 'Northstar Yachting');
  await fill('Your name', 'Ingrid Solheim');
  await fill('Password', 'a long password');
  await press('Create organisation');
  await screen.findByText('Halcyon');
  expect(signUps).toMatchObject([{ email, proof: 'proven' }]);
});

test('an invite code shows what it is for before it is accepted', async () => {
  const { server, master } = await signedOut('Join');
  const invite = {
    email,
    organisationName: 'Northstar Yachting',
    role: 'master',
    hasAccount: true,
  };
  answer(server, 'POST /auth/preview-invite', invite);
  const accepted = answer(server, 'POST /auth/accept-invite', master);
  await fill('Invite code', 'abcd-efgh-jkmn');
  await press('Continue');
  await screen.findByText('Northstar Yachting');
  expect(screen.getByText(/already has an account/)).toBeOnTheScreen();
  await fill('Your name', 'Ingrid Solheim');
  await fill('Password', 'a long password');
  await press('Join');
  await screen.findByText('Halcyon');
  expect(accepted).toMatchObject([{ code: 'ABCDEFGHJKMN' }]);
});

test('a forgotten password is reset with the mailed code', async () => {
  const { server, master } = await signedOut('ResetPassword', { email });
  answer(server, 'POST /auth/forgot-password');
  const resets = answer(server, 'POST /auth/reset-password', master);
  await press('Send reset email');
  await fill('Code from the email', '1234 5678');
  await fill('New password', 'another password');
  await press('Save and sign in');
  await screen.findByText('Halcyon');
  expect(resets).toMatchObject([{ email, code: '12345678', password: 'another password' }]);
});

test('a confirmation link leads on to Account, where the password is changed', async () => {
  const { server, master } = await crewedVessel();
  const confirmations = answer(server, 'POST /auth/confirm-email');
  const changes = answer(server, 'POST /auth/change-password');
  answer(server, 'GET /auth/account', { ...account, confirmed: true });
  answer(server, 'GET /sessions', []);
  await openApp(master, 'ConfirmEmail', { token: 'mailed' });
  await press('Go to your account');
  expect(confirmations).toEqual([{ token: 'mailed' }]);
  await press('Change password');
  await fill('Current password', 'a long password');
  await fill('New password', 'another password');
  await press('Save');
  await waitFor(() => expect(changes).toMatchObject([{ newPassword: 'another password' }]));
});

test('a phone restored from a backup, which holds no tokens, asks for a sign-in', async () => {
  const { master } = await crewedVessel();
  await setServerUrl('https://fleet.example.com');
  await signIn(master);
  await currentSession().close();
  await deleteItemAsync(`tokens.${master.member.id}`);
  useSession.setState({ status: 'starting' });
  await openApp();
  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});
