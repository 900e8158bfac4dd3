import type { LogbookParams } from '../../types/routes/logbook';
import { defineRoutes } from '../defineRoutes';

export const logbookRoutes = defineRoutes<keyof LogbookParams>(
  () => import('../../screens/logbook'),
  {
    Logbook: 'vessels/:vesselId/logbook',
    TripForm: 'vessels/:vesselId/trip-details',
    LogEntryForm: 'vessels/:vesselId/log-entry',
    Trip: 'trips/:tripId',
    AddendumForm: 'trips/:tripId/addendum',
    LogEntry: 'log-entries/:entryId',
  },
);
