import type { LogbookParams } from '../../types/routes/logbook';
import { defineRoutes } from '../defineRoutes';

export const logbookRoutes = defineRoutes<keyof LogbookParams>(
  () => import('../../screens/logbook'),
  {},
);
