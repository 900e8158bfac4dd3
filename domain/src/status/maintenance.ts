import type { Surveyor } from './finding.ts';

export const surveyMaintenance: Surveyor = () => Promise.resolve([]);
