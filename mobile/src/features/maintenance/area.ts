import type { AreaView } from '../../types/area';

export const maintenanceArea: AreaView | undefined = undefined;
