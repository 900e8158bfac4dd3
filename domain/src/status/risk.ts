import type { Surveyor } from './finding.ts';

export const surveyRisk: Surveyor = () => Promise.resolve([]);
