import type { Surveyor } from './finding.ts';

export const surveyDrills: Surveyor = () => Promise.resolve([]);
