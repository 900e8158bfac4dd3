import type { TripPhase } from '@sternlight/domain';

export type LogbookParams = {
  Logbook: { vesselId: string };
  Trip: { tripId: string };
  TripForm: { vesselId: string; tripId?: string };
  LogEntry: { entryId: string };
  /** Without `tripId`, it adds to the vessel's open trip. */
  LogEntryForm: { vesselId: string; tripId?: string; entryId?: string; phase?: TripPhase };
  AddendumForm: { tripId: string; amendsId?: string };
};
