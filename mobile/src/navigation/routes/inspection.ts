import type { InspectionParams } from '../../types/routes/inspection';
import { defineRoutes } from '../defineRoutes';

export const inspectionRoutes = defineRoutes<keyof InspectionParams>(
  () => import('../../screens/inspection'),
  {
    History: 'changes/:table/:recordId',
    Readiness: 'vessels/:vesselId/inspection',
    InspectionPack: 'vessels/:vesselId/inspection/pack',
  },
);
