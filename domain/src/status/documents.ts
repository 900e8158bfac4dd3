import type { Surveyor } from './finding.ts';

export const surveyDocuments: Surveyor = () => Promise.resolve([]);
