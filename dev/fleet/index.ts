import { seedCertificates } from './certificates.ts';
import { seedDocuments } from './documents.ts';
import { seedDrills } from './drills.ts';
import { seedLogbook } from './logbook.ts';
import { seedMaintenance } from './maintenance.ts';
import { seedRest } from './rest.ts';
import { seedRisk } from './risk.ts';
import { seedSafety } from './safety.ts';
import { openYard, type FleetPlan, type Yard } from './yard.ts';

const SEEDERS = [
  seedMaintenance,
  seedLogbook,
  seedDocuments,
  seedSafety,
  seedCertificates,
  seedDrills,
  seedRisk,
  seedRest,
];

export const SAMPLE_FLEET: FleetPlan = { seed: 1, vessels: 3, crew: 7, days: 75 };
/** About 50,000 records. */
export const USUAL_FLEET: FleetPlan = { seed: 1, vessels: 3, crew: 12, days: 523 };
/** About 500,000 records. */
export const LARGE_FLEET: FleetPlan = { seed: 1, vessels: 25, crew: 12, days: 627 };

/** Fills an empty server with a believable fleet, through the routes that the app itself uses. */
export async function buildFleet(serverUrl: string, plan = SAMPLE_FLEET): Promise<Yard> {
  const yard = await openYard(serverUrl, plan);
  for (const seed of SEEDERS) {
    await seed(yard);
    await yard.flush();
  }
  // A pull is what counts as hearing from a vessel.
  for (const { master } of yard.vessels) await master.transport.pull({});
  return yard;
}
