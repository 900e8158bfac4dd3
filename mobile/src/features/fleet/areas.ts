import type { Area } from '@sternlight/domain';
import type { AreaView } from '../../types/area';
import { certificatesArea } from '../certificates/area';
import { documentsArea } from '../documents/area';
import { drillsArea } from '../drills/area';
import { logbookArea } from '../logbook/area';
import { maintenanceArea } from '../maintenance/area';
import { restArea } from '../rest/area';
import { riskArea } from '../risk/area';
import { safetyArea } from '../safety/area';

/** A vessel's areas, in the order of its dashboard's tiles. */
export const areaViews: Record<Area | 'logbook', AreaView> = {
  logbook: logbookArea,
  maintenance: maintenanceArea,
  safety: safetyArea,
  certificates: certificatesArea,
  drills: drillsArea,
  risk: riskArea,
  rest: restArea,
  documents: documentsArea,
};
