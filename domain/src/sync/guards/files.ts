import type { Guards } from '../guard.ts';

export const filesGuards: Guards = {};
