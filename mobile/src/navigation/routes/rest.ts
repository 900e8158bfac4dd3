import type { RestParams } from '../../types/routes/rest';
import { defineRoutes } from '../defineRoutes';

export const restRoutes = defineRoutes<keyof RestParams>(() => import('../../screens/rest'), {
  Rest: 'hours-of-rest',
  RestDay: 'vessels/:vesselId/rest/day',
  RestMonth: 'vessels/:vesselId/rest/month',
  RestCrew: 'vessels/:vesselId/rest',
});
