import {
  byEntryTime,
  readTripLogs,
  type Query,
  type RecordSource,
  type Trip,
  type TripLog,
} from '@sternlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { askEarly, localQuery, useLocal, useRecords } from '../../hooks/useRecords';

type Which = Query<Trip>['where'];

const NEWEST_FIRST = { orderBy: 'startedAt', descending: true } as const;
const TRIPS_IN_VIEW = 10;

async function readLog(source: RecordSource, where: Which): Promise<TripLog | null> {
  const trips = await source.find('trips', { where, ...NEWEST_FIRST, limit: 1 });
  const [vessel] = await source.find('vessels', {
    where: { id: trips.map((trip) => trip.vesselId) },
  });
  const [log = null] = vessel ? await readTripLogs(source, vessel, trips) : [];
  return log;
}

const entriesOf = (tripId: string) =>
  [
    ['tripEntries', tripId],
    async (source: RecordSource) =>
      (await source.find('logEntries', { where: { tripId } })).sort(byEntryTime),
  ] as const;

export const useEntries = (tripId: string) => useLocal(...entriesOf(tripId));

export const useRecentTrips = (vesselId: string, limit: number) =>
  useRecords('trips', { where: { vesselId }, ...NEWEST_FIRST, limit });

/** The first trips' entries are read with the list, so that its rows have their totals at once. */
export const useTrips = (vesselId: string) =>
  useLocal(['trips', vesselId], async (source) => {
    const trips = await source.find('trips', { where: { vesselId }, ...NEWEST_FIRST });
    await Promise.all(trips.slice(0, TRIPS_IN_VIEW).map(({ id }) => askEarly(...entriesOf(id))));
    return trips;
  });

/** Undefined while it is read, and null if the trip is not on this device. */
export const useTripLog = (tripId: string) =>
  useLocal(['tripLog', tripId], (source) => readLog(source, { id: tripId }));

export const useLogOfEntry = (entryId: string) =>
  useLocal(['logOfEntry', entryId], async (source) => {
    const [entry] = await source.find('logEntries', { where: { id: entryId } });
    return entry ? readLog(source, { id: entry.tripId }) : null;
  });

/** The log as a form first saw it, so that a closing from elsewhere takes away nothing being typed. */
export function useLogAsOpened(where: Which): TripLog | null | undefined {
  const [first, setFirst] = useState<TripLog>();
  const { data } = useQuery({
    ...localQuery(['logAsOpened', where], (source) => readLog(source, where)),
    enabled: !first,
    gcTime: 0,
  });
  if (data && !first) setFirst(data);
  return first ?? data;
}
