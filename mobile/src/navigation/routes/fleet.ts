import type { FleetParams } from '../../types/routes/fleet';
import { defineRoutes } from '../defineRoutes';

export const fleetRoutes = defineRoutes<keyof FleetParams>(() => import('../../screens/fleet'), {
  Fleet: 'vessels',
  Vessel: 'vessels/:vesselId',
  VesselForm: 'vessel-details/:vesselId?',
});
