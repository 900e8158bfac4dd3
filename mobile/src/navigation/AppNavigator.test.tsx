import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../utils/navigationRef';
import { AppNavigator } from './AppNavigator';

jest.useFakeTimers();
jest.mock('../features/alerts/useAlerts');
jest.mock('../features/alerts/useReminderTaps');
jest.mock('./routes', () => {
  const { Text } = jest.requireActual('react-native');
  const { defineRoutes } = jest.requireActual('./defineRoutes');
  const Named = ({ route }) => <Text>{`At ${route.name} ${route.params?.id ?? ''}`}</Text>;
  const area = (paths) =>
    defineRoutes(
      async () => Object.fromEntries(Object.keys(paths).map((name) => [`${name}Screen`, Named])),
      paths,
    );
  return {
    signedOutRoutes: area({ Welcome: 'welcome', Confirm: 'confirm/:id' }),
    signedInRoutes: area({
      Fleet: 'fleet',
      Alerts: 'alerts',
      Task: 'tasks/:id',
      Confirm: 'confirm/:id',
    }),
  };
});

const app = (props) => <AppNavigator atHome={false} onReady={jest.fn()} {...props} />;
const openedWith = (link) => jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
const expectAt = async (place) => expect(await screen.findByText(`At ${place}`)).toBeOnTheScreen();

beforeEach(() => void openedWith(null));

test('only tabs that have a home screen are offered', async () => {
  render(app({ signedIn: true }));
  await expectAt('Fleet');
  expect(screen.getByText('Alerts')).toBeOnTheScreen();
  expect(screen.queryByText('Documents')).toBeNull();
});

test('Back returns to the tab that a screen was opened from', async () => {
  render(app({ signedIn: true }));
  await expectAt('Fleet');
  await userEvent.press(screen.getByText('Alerts'));
  await expectAt('Alerts');
  act(() => navigationRef.navigate('Task', { id: '7' }));
  await expectAt('Task 7');
  act(() => navigationRef.goBack());
  await expectAt('Alerts');
});

test("a link opened while signed out is followed after sign-in, above its tab's home", async () => {
  openedWith('sternlight://alerts/tasks/9');
  render(app({ signedIn: false }));
  await expectAt('Welcome');
  screen.rerender(app({ signedIn: true }));
  await expectAt('Task 9');
  act(() => navigationRef.goBack());
  await expectAt('Alerts');
});

test.each([true, false])('a mailed link opens when signed in is %s', async (signedIn) => {
  openedWith('sternlight://confirm/42');
  render(app({ signedIn }));
  await expectAt('Confirm 42');
});

test("the next person to sign in does not follow the last one's link", async () => {
  openedWith('sternlight://alerts/tasks/9');
  render(app({ signedIn: false, atHome: true }));
  await expectAt('Welcome');
  screen.rerender(app({ signedIn: true, atHome: true }));
  await expectAt('Fleet');
});
