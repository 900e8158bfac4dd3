import type { Surveyor } from './finding.ts';

export const surveyCertificates: Surveyor = () => Promise.resolve([]);
