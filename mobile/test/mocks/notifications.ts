import { jest } from '@jest/globals';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const pending = new Map();
const granted = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

export const getPermissionsAsync = jest.fn(async () => granted);
export const requestPermissionsAsync = jest.fn(async () => granted);
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn(async () => undefined);

export const getAllScheduledNotificationsAsync = jest.fn(async () => [...pending.values()]);
export const cancelScheduledNotificationAsync = jest.fn(async (id) => void pending.delete(id));
export const scheduleNotificationAsync = jest.fn(async (request) => {
  pending.set(request.identifier, request);
  return request.identifier;
});
