import type { Guards } from '../guard.ts';

export const restGuards: Guards = {};
