import type { RecoveryParams } from '../../types/routes/recovery';
import { defineRoutes } from '../defineRoutes';

export const recoveryRoutes = defineRoutes<keyof RecoveryParams>(
  () => import('../../screens/recovery'),
  { HandIns: 'members/:memberId/handed-in' },
);
