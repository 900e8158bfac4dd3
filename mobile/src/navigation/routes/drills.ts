import type { DrillsParams } from '../../types/routes/drills';
import { defineRoutes } from '../defineRoutes';

export const drillsRoutes = defineRoutes<keyof DrillsParams>(
  () => import('../../screens/drills'),
  {},
);
