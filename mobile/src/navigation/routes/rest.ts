import type { RestParams } from '../../types/routes/rest';
import { defineRoutes } from '../defineRoutes';

export const restRoutes = defineRoutes<keyof RestParams>(() => import('../../screens/rest'), {});
