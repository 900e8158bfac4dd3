import type { Seeder } from './yard.ts';

export const seedRest: Seeder = () => undefined;
