import type { AlertsParams } from '../../types/routes/alerts';
import { defineRoutes } from '../defineRoutes';

export const alertsRoutes = defineRoutes<keyof AlertsParams>(() => import('../../screens/alerts'), {
  Alerts: 'alerts',
  Reminders: 'reminders',
  ReminderDay: 'reminders/:date',
});
