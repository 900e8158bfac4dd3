import type { Guards } from '../guard.ts';

export const drillsGuards: Guards = {};
