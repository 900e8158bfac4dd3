import type { Guards } from '../guard.ts';

export const certificatesGuards: Guards = {};
