import { PermissionStatus } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { DeviceNotifier } from './types';

const channelId = 'reminders';
/** Given a date that has passed by the time it is read, iOS throws and Android shows nothing. */
const SHORTEST_WAIT_MS = 3000;

// Without a handler, one that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android 13 asks for permission only once the app has a channel. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t('alerts:notification.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const notifier: DeviceNotifier = {
  async schedule(identifier, date, title, body) {
    await openChannel();
    const isDue = date.getTime() - Date.now() < SHORTEST_WAIT_MS;
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: isDue ? { channelId } : { type, date, channelId },
    });
  },

  async cancel(identifier) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  },

  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === PermissionStatus.GRANTED) return 'granted';
    // Android can hold the permission and still have the app's notifications switched off.
    return canAskAgain && !granted ? 'askable' : 'blocked';
  },

  async askPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },

  onTap(take) {
    const offer = (response: Notifications.NotificationResponse | null) => {
      if (response && take(response.notification.request.identifier)) {
        Notifications.clearLastNotificationResponse();
      }
    };
    offer(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(offer);
    return () => subscription.remove();
  },
};
