import type { SafetyParams } from '../../types/routes/safety';
import { defineRoutes } from '../defineRoutes';

export const safetyRoutes = defineRoutes<keyof SafetyParams>(
  () => import('../../screens/safety'),
  {},
);
