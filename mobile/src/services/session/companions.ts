import type { Companion } from './types';

export const companions: Companion[] = [];
