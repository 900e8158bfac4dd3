import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Receipts1799401000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "receipts" (
        "memberId" uuid NOT NULL,
        "lastOpId" text COLLATE "C" NOT NULL,
        "stamps" text NOT NULL,
        CONSTRAINT "PK_9a66f1c5b912971af9844b269f3" PRIMARY KEY ("memberId", "lastOpId")
      );
    `);
  }

  down(): Promise<void> {
    return Promise.reject(
      new Error('Without its receipts, work could be applied twice. Restore a backup.'),
    );
  }
}
