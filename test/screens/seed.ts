// Fills the server at the given address. Playwright cannot import the app's source, so it runs this.
import { buildFleet } from '../../dev/fleet/index.ts';
import { SMALL_FLEET } from './visits.ts';

await buildFleet(process.argv[2], SMALL_FLEET);
