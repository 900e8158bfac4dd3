import type { Seeder } from './yard.ts';

export const seedLogbook: Seeder = () => undefined;
