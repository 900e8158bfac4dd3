import type { RecordSource } from '../../records/query.ts';
import type { Vessel } from '../../records/registry.ts';
import { ascending, byId } from '../collections.ts';
import { readTripLogs, tripTimes, type TripLog } from '../logbook/trip.ts';
import { anywhereOn } from '../maintenance/readings.ts';
import type { DateSpan } from '../rest/dates.ts';
import { shipDate } from './grid.ts';

/** A trip's log, with the days it began and ended on by the ship's clock. */
export type DatedTrip = TripLog & DateSpan;

/** The trips that were under way on any of these days, oldest first, each with its whole log. */
export async function readTripsDuring(
  source: RecordSource,
  vessel: Vessel,
  span: DateSpan,
): Promise<DatedTrip[]> {
  const where = { vesselId: vessel.id };
  const [earliest, latest] = [anywhereOn(span.from).from, anywhereOn(span.to).to];
  const found = await Promise.all([
    source.find('trips', { where, range: { field: 'closedAt', from: earliest } }),
    source.find('trips', { where: { ...where, status: 'open' } }),
  ]);
  const trips = [...byId(found.flat()).values()]
    .filter(({ startedAt }) => startedAt <= latest)
    .sort((a, b) => ascending(a.startedAt, b.startedAt));

  return (await readTripLogs(source, vessel, trips)).flatMap((log) => {
    const { start, end } = tripTimes(log, latest);
    const from = shipDate(start, log.trip.utcOffset);
    const to = shipDate(end, log.entries.at(-1)?.utcOffset ?? log.trip.utcOffset);
    return from <= span.to && to >= span.from ? { ...log, from, to } : [];
  });
}
