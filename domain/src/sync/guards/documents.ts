import type { Guards } from '../guard.ts';

export const documentsGuards: Guards = {};
