import type { Seeder } from './yard.ts';

export const seedDrills: Seeder = () => undefined;
