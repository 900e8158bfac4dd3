import type { Guards } from '../guard.ts';

export const maintenanceGuards: Guards = {};
