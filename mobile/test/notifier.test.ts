import { expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from '../src/services/notifier/device';

const { parseTrigger } = jest.requireActual('expo-notifications/build/scheduleNotificationAsync');

/** Each pending trigger, as expo-notifications hands it to the system. */
const triggers = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ trigger }) =>
    parseTrigger(trigger),
  );

test('one ahead gets a date trigger, and one that is due is shown at once', async () => {
  const tomorrow = Date.now() + 86_400_000;
  await notifier.schedule('ahead', new Date(tomorrow), 'Flares', 'Expires in 7 days');
  await notifier.schedule('due', new Date(), 'Liferaft', 'Expires today');
  const dated = { type: 'date', timestamp: tomorrow, channelId: 'reminders' };
  const android = Platform.OS === 'android';
  expect(await triggers()).toEqual([
    dated,
    android ? { type: 'channel', channelId: 'reminders' } : null,
  ]);
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(android);

  await notifier.cancel('due');
  expect(await triggers()).toEqual([dated]);
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('due');
});

test('one that falls due with the app open still shows', async () => {
  const [[handler]] = Notifications.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['askable', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['askable', { status: 'denied', granted: false, canAskAgain: true }],
  ['blocked', { status: 'denied', granted: false, canAskAgain: false }],
  ['blocked', { status: 'denied', granted: true, canAskAgain: true }],
])('permission is %s when the system says %j', async (permission, answer) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await notifier.permission()).toBe(permission);
});

test('the tap that started the app is kept until someone takes it', () => {
  const tap = { notification: { request: { identifier: 'flares' } } };
  Notifications.getLastNotificationResponse.mockReturnValue(tap);
  notifier.onTap(() => false);
  expect(Notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  notifier.onTap((id) => id === 'flares');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
