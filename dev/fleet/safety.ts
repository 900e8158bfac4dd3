import type { Seeder } from './yard.ts';

export const seedSafety: Seeder = () => undefined;
