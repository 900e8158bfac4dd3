import type { Seeder } from './yard.ts';

export const seedRisk: Seeder = () => undefined;
