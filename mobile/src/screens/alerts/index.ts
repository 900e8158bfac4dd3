export { AlertsScreen } from './AlertsScreen';
export { ReminderDayScreen } from './ReminderDayScreen';
export { RemindersScreen } from './RemindersScreen';
