import type { Guards } from '../guard.ts';

export const logbookGuards: Guards = {};
