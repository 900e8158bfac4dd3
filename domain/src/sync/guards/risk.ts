import type { Guards } from '../guard.ts';

export const riskGuards: Guards = {};
