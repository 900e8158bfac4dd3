import { openDeviceDatabase } from '../../dev/device.ts';
import { checkOutcome, heal } from './outcome.ts';
import { newWorld } from './world.ts';

const STEPS = 80;
const WIPE = ['viewers', 'records', 'operations', 'layers'].map((table) => ({
  sql: `DELETE FROM ${table}`,
}));

let opened;

/** Runs one seed, and gives its server. It always goes the same way. */
export async function simulate(seed) {
  const databases = await (opened ??= Promise.all(
    Array.from({ length: 5 }, () => openDeviceDatabase()),
  ));
  try {
    for (const database of databases) await database.write(WIPE);
    const world = await newWorld(seed, databases);
    for (let step = 0; step < STEPS; step++) await world.step();
    await heal(world);
    await checkOutcome(world);
    return world.server;
  } catch (cause) {
    throw new Error(
      `Seed ${seed} failed. To run it alone: npm run simulate -- --from ${seed} --seeds 1`,
      { cause },
    );
  }
}
