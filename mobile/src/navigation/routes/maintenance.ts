import type { MaintenanceParams } from '../../types/routes/maintenance';
import { defineRoutes } from '../defineRoutes';

export const maintenanceRoutes = defineRoutes<keyof MaintenanceParams>(
  () => import('../../screens/maintenance'),
  {
    Maintenance: 'vessels/:vesselId/maintenance',
    TaskForm: 'vessels/:vesselId/maintenance/task/:taskId?',
    Task: 'tasks/:taskId',
    TaskHistory: 'tasks/:taskId/history',
    CompleteTask: 'tasks/:taskId/complete',
    RecordHours: 'vessels/:vesselId/engine-hours',
    Engine: 'vessels/:vesselId/engines/:engine',
    ReplaceMeter: 'vessels/:vesselId/engines/:engine/new-meter',
  },
);
