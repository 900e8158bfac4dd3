import type { Guards } from '../guard.ts';

export const safetyGuards: Guards = {};
