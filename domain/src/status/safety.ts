import type { Surveyor } from './finding.ts';

export const surveySafety: Surveyor = () => Promise.resolve([]);
