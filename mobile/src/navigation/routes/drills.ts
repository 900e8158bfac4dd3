import type { DrillsParams } from '../../types/routes/drills';
import { defineRoutes } from '../defineRoutes';

export const drillsRoutes = defineRoutes<keyof DrillsParams>(() => import('../../screens/drills'), {
  Drills: 'vessels/:vesselId/drills',
  SolasSet: 'vessels/:vesselId/drills/solas-set',
  DrillTypeForm: 'vessels/:vesselId/drills/details',
  DrillHistory: 'vessels/:vesselId/drills/held',
  DrillRecordForm: 'vessels/:vesselId/drills/record',
  DrillType: 'drills/:drillTypeId',
  DrillRecord: 'drill-records/:drillRecordId',
});
