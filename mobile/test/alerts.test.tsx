import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { calendarDateOf, daysBetween, formatDate } from '@sternlight/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { flares, inDays, medicalOf } from '../../test/support/registers.ts';
import { syncNow } from '../src/hooks/syncNow';
import { notifier } from '../src/services/notifier/device';
import { syncForAbsent } from '../src/services/sharing/absent';
import { setServerUrl, signIn, signOut, useSession } from '../src/store/session';
import { choosePin, lockDevice, removeSharer, unlock } from '../src/store/sharing';
import { lightTheme } from '../src/theme/themes';
import { crewedVessel, expectGone, expectText, fill, goTo, openApp, press, sync } from './support';

jest.mock('../src/services/notifier/device', () => {
  const { MemoryNotifier } = jest.requireActual('../../dev/stand-in/notifier.ts');
  return {
    notifier: new MemoryNotifier(jest.requireMock('@react-native-async-storage/async-storage')),
  };
});

let server, vesselId, master, engineer, crew;
beforeEach(async () => {
  notifier.reset();
  ({ server, vesselId, master, engineer, crew } = await crewedVessel());
});
afterEach(() => syncForAbsent([], () => undefined));

const daysAhead = ({ date }) => daysBetween(inDays(0), calendarDateOf(new Date(date)));
const expectBooked = (days) => waitFor(() => expect(notifier.all.map(daysAhead)).toEqual(days));
const addFlares = (days, more = {}) =>
  server.put(engineer, 'safetyItems', flares(vesselId, { expiresAt: inDays(days), ...more }));

async function quit() {
  screen.unmount();
  await useSession.getState().session.close();
  useSession.setState(useSession.getInitialState());
}

test('check 8: a certificate expiring in 30 days is amber, and its reminders are scheduled', async () => {
  await openApp(crew, 'Certificates', { vesselId });
  server.online = false;
  await goTo('CertificateForm', { vesselId });
  await fill('Title', 'ENG1');
  await press('Medical', 'radio');
  await fill('Issue date', formatDate(inDays(-700)));
  await fill(/^Expiry date/, formatDate(inDays(30)));
  await press('Save');

  expect(await screen.findByText('Expires in 30 days')).toHaveStyle({
    color: lightTheme.tones.amber.ink,
  });
  await expectBooked([0, 23, 30]);
  expect(notifier.shown).toMatchObject([
    {
      title: 'One of your certificates',
      body: `Expires in 30 days · ${formatDate(inDays(30))} · Halcyon`,
    },
  ]);
  expect(JSON.parse(await AsyncStorage.getItem('notifier'))).toEqual(notifier.all);
});

test('today’s reminder fires once through edits and restarts, and names nobody’s medical', async () => {
  const id = await server.put(crew, 'certificates', medicalOf(crew));
  await openApp(master);
  await expectBooked([0, 23, 30]);
  await server.put(crew, 'certificates', { title: 'ENG1 medical' }, { id });
  await sync();
  await quit();
  await openApp();
  await addFlares(3);
  await expectBooked([0, 3, 23, 30]);
  expect(notifier.shown).toHaveLength(1);
  expect(JSON.stringify(notifier.all)).not.toMatch(/ENG1|medical|Олена/i);
});

test('reminders follow a renewal made elsewhere, and leave with their member', async () => {
  const renewsId = await server.put(
    crew,
    'certificates',
    medicalOf(crew, { expiresAt: inDays(20) }),
  );
  await openApp(crew);
  await expectBooked([13, 20]);
  await server.put(master, 'certificates', medicalOf(crew, { expiresAt: inDays(100), renewsId }));
  await expectBooked([10, 70, 93, 100]);
  await act(signOut);
  expect(notifier.all).toEqual([]);
});

test('lead times chosen in Settings reach the notifier, the item and the server', async () => {
  const itemId = await addFlares(70);
  await openApp(engineer, 'Settings');
  await press(/Reminders/);
  await press('60 days before', 'switch');
  await press('7 days before', 'switch');
  await press(/Email digest/, 'switch');
  await screen.findByRole('switch', { name: /Email digest/, checked: false });
  await expectBooked([10, 40, 70]);
  await sync();
  expect(await server.find('reminderSettings')).toMatchObject([
    { leadDays: [90, 60, 30, 0], digest: false },
  ]);
  await goTo('SafetyItem', { itemId });
  await expectText(formatDate(inDays(10), 'EEE d MMM yyyy'));
});

test('permission is asked for once the member has entered an expiry, not before', async () => {
  notifier.state = 'askable';
  await addFlares(3);
  await openApp(master, 'Reminders');
  await expectText('Notifications are off');
  expect(notifier.state).toBe('askable');
  await server.put(master, 'certificates', medicalOf(master));
  await expectBooked([0, 3, 23, 30]);
  await expectGone('Notifications are off');
});

test('today’s reminder waits until notifications are turned on in the system’s settings', async () => {
  notifier.state = 'blocked';
  await addFlares(0);
  AppState.addEventListener.mockClear();
  await openApp(engineer, 'Reminders');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(notifier.all).toEqual([]);
  notifier.state = 'granted';
  for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
  await expectBooked([0]);
});

test('a tap opens its item from a cold start, and a joined one lists its day', async () => {
  await addFlares(2);
  await addFlares(5, { name: 'Liferaft' });
  await addFlares(5, { name: 'EPIRB' });
  await openApp(engineer);
  await expectBooked([2, 5]);
  const [single, joined] = notifier.all;
  await quit();

  notifier.tap(single.id);
  await openApp();
  await expectText('A-17');
  expect(joined.title).toBe('2 items are due to expire');
  notifier.tap(joined.id);
  await expectText('Liferaft · Bridge');
  await expectText('EPIRB · Bridge');
});

test('on a shared tablet a reminder says only whom it is for, and opens for them alone', async () => {
  await setServerUrl('https://fleet.example.com');
  await server.put(crew, 'certificates', medicalOf(crew, { expiresAt: inDays(5) }));
  await addFlares(3);
  await openApp(crew);
  await act(() => choosePin('481902'));
  await act(() => signIn(engineer, '730514').then(syncNow));
  await expectBooked([3, 5]);
  expect(notifier.all.map(({ title, body }) => `${title}: ${body}`)).toEqual([
    'Reminder for Łukasz Wrona: Open Sternlight with your PIN to read it.',
    'Reminder for Олена Коваль: Open Sternlight with your PIN to read it.',
  ]);

  notifier.tap(notifier.all[1].id);
  const olena = useSession.getState().sharers.find(({ member }) => member.id === crew.member.id);
  await lockDevice();
  await expectText('Who is on watch?');
  await unlock(olena, '481902');
  await expectText('Dr Ferrer');
  await act(() => removeSharer(engineer.member.id));
  await expectBooked([5]);
});

test('Alerts lists what is due and what waits for this person, and narrows it', async () => {
  await addFlares(-2);
  await server.put(crew, 'certificates', medicalOf(crew));
  await server.put(master, 'certificates', medicalOf(master, { title: 'Master’s medical' }));
  for (const [name, { member }] of Object.entries({ Fire: crew, Steering: engineer })) {
    const type = { vesselId, name, intervalDays: 30, nextDueAt: inDays(30) };
    const drillTypeId = await server.put(master, 'drillTypes', type);
    const held = {
      drillTypeId,
      at: new Date().toISOString(),
      durationMin: 20,
      attendeeIds: [member.id],
    };
    await server.put(master, 'drillRecords', held);
  }
  await openApp(crew, 'AlertsTab');
  for (const text of ['3', 'Fire', 'Expired 2 days ago', 'ENG1']) await expectText(text);
  await expectGone(/Steering|Master’s medical/);

  await press('Safety', 'radio');
  await expectGone('ENG1');
  await press(/Pyrotechnics/);
  await expectText('A-17');
});
