import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './server.ts';
import { crewedVessel, put, seenBy } from './sync.ts';

export const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toISOString();
export const port = (hours) => ({ readings: [{ engine: 'Port', hours }] });

/** A crewed vessel on the real server, with a `mate` who may log, and a way to start trips on it. */
export function loggingFleet() {
  const fleet = {};
  beforeAll(async () => {
    const server = await startTestServer();
    Object.assign(fleet, { server }, await crewedVessel(server));
    fleet.mate = await server.join(fleet.manager, { vesselIds: [fleet.vesselId], canLog: true });
  });
  afterAll(() => fleet.server.close());

  async function startTrip(vesselId = fleet.vesselId) {
    const { manager } = fleet;
    const tripId = await put(manager, 'trips', {
      vesselId,
      startedAt: hoursAgo(9),
      status: 'open',
    });
    const entries = async () =>
      (await seenBy(manager, 'logEntries')).filter((entry) => entry.tripId === tripId);
    return {
      tripId,
      entries,
      entry: (more = {}) => ({ tripId, phase: 'transit', at: hoursAgo(2), ...more }),
      stored: async () => (await seenBy(manager, 'trips')).find(({ id }) => id === tripId),
      close: () => put(manager, 'trips', { status: 'closed' }, { id: tripId }),
      /** The readings that count for maintenance, of those that this trip made. */
      async meters() {
        const ids = (await entries()).map(({ id }) => id);
        const readings = await seenBy(manager, 'engineHoursReadings');
        return readings.filter(({ logEntryId, deleted }) => !deleted && ids.includes(logEntryId));
      },
    };
  }
  return { fleet, startTrip };
}
