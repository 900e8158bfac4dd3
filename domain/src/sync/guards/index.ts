import type { Guards } from '../guard.ts';
import { certificatesGuards } from './certificates.ts';
import { documentsGuards } from './documents.ts';
import { drillsGuards } from './drills.ts';
import { filesGuards } from './files.ts';
import { fleetGuards } from './fleet.ts';
import { importsGuards } from './imports.ts';
import { logbookGuards } from './logbook.ts';
import { maintenanceGuards } from './maintenance.ts';
import { restGuards } from './rest.ts';
import { riskGuards } from './risk.ts';
import { safetyGuards } from './safety.ts';

export const guards: Guards = {
  ...certificatesGuards,
  ...documentsGuards,
  ...drillsGuards,
  ...filesGuards,
  ...fleetGuards,
  ...importsGuards,
  ...logbookGuards,
  ...maintenanceGuards,
  ...restGuards,
  ...riskGuards,
  ...safetyGuards,
};
