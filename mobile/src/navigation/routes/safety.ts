import type { SafetyParams } from '../../types/routes/safety';
import { defineRoutes } from '../defineRoutes';

export const safetyRoutes = defineRoutes<keyof SafetyParams>(() => import('../../screens/safety'), {
  Safety: 'vessels/:vesselId/safety',
  SafetyItemForm: 'vessels/:vesselId/safety/item/:itemId?',
  SafetyItem: 'safety-items/:itemId',
  SafetyService: 'safety-items/:itemId/service',
  Faults: 'vessels/:vesselId/faults',
  FaultForm: 'vessels/:vesselId/faults/log/:faultId?',
  Fault: 'faults/:faultId',
  CloseFault: 'faults/:faultId/close',
});
