import type { InspectionParams } from '../../types/routes/inspection';
import { defineRoutes } from '../defineRoutes';

export const inspectionRoutes = defineRoutes<keyof InspectionParams>(
  () => import('../../screens/inspection'),
  {},
);
