import type { Seeder } from './yard.ts';

export const seedDocuments: Seeder = () => undefined;
