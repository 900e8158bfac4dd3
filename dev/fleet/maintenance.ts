import type { Seeder } from './yard.ts';

export const seedMaintenance: Seeder = () => undefined;
