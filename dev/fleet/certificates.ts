import type { Seeder } from './yard.ts';

export const seedCertificates: Seeder = () => undefined;
