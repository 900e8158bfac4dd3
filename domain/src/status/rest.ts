import type { Surveyor } from './finding.ts';

export const surveyRest: Surveyor = () => Promise.resolve([]);
