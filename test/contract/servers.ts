import { afterAll, beforeAll, describe } from 'vitest';
import { startTestServer } from '../support/server.ts';
import { crewedVessel, startQuickServer } from '../support/sync.ts';

/** Runs one suite against the stand-in and against the real server, each with a crewed vessel. */
export function onEachServer(suite) {
  describe.each([
    ['the stand-in', startQuickServer],
    ['the real server', startTestServer],
  ])('%s', (_, start) => {
    const fleet = {};
    beforeAll(async () => {
      const server = await start();
      Object.assign(fleet, { server }, await crewedVessel(server));
    });
    afterAll(() => fleet.server.close());
    suite(fleet);
  });
}
