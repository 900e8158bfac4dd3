import type { MigrationInterface, QueryRunner } from 'typeorm';

export class SeenEntries1799345500000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE "trips" ADD "seenEntryIds" uuid array');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE "trips" DROP COLUMN "seenEntryIds"');
  }
}
