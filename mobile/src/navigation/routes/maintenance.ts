import type { MaintenanceParams } from '../../types/routes/maintenance';
import { defineRoutes } from '../defineRoutes';

export const maintenanceRoutes = defineRoutes<keyof MaintenanceParams>(
  () => import('../../screens/maintenance'),
  {},
);
