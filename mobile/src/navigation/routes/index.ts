import { accountsRoutes } from './accounts';
import { alertsRoutes } from './alerts';
import { certificatesRoutes } from './certificates';
import { documentsRoutes } from './documents';
import { drillsRoutes } from './drills';
import { filesRoutes } from './files';
import { fleetRoutes } from './fleet';
import { inspectionRoutes } from './inspection';
import { logbookRoutes } from './logbook';
import { maintenanceRoutes } from './maintenance';
import { membersRoutes } from './members';
import { moreRoutes } from './more';
import { recoveryRoutes } from './recovery';
import { restRoutes } from './rest';
import { riskRoutes } from './risk';
import { safetyRoutes } from './safety';
import { transferRoutes } from './transfer';

export { signedOutRoutes } from './accounts';

export const signedInRoutes = [
  ...accountsRoutes,
  ...alertsRoutes,
  ...certificatesRoutes,
  ...documentsRoutes,
  ...drillsRoutes,
  ...filesRoutes,
  ...fleetRoutes,
  ...inspectionRoutes,
  ...logbookRoutes,
  ...maintenanceRoutes,
  ...membersRoutes,
  ...moreRoutes,
  ...recoveryRoutes,
  ...restRoutes,
  ...riskRoutes,
  ...safetyRoutes,
  ...transferRoutes,
];
