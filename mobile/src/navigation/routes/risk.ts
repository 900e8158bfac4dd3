import type { RiskParams } from '../../types/routes/risk';
import { defineRoutes } from '../defineRoutes';

export const riskRoutes = defineRoutes<keyof RiskParams>(() => import('../../screens/risk'), {});
