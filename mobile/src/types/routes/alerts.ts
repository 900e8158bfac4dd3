export type AlertsParams = {
  Alerts: undefined;
  Reminders: undefined;
  ReminderDay: { date: string };
};
