import { defineRoutes } from '../defineRoutes';

export const filesRoutes = defineRoutes<never>(() => import('../../screens/files'), {});
