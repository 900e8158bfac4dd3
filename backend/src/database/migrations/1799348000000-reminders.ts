import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Reminders1799348000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "reminder_settings" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "leadDays" integer array NOT NULL,
        "digest" boolean NOT NULL,
        CONSTRAINT "PK_6aba24b78da5bfd43a315b3feef" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_550b5e57d3a7c4fed08166f7b7" ON "reminder_settings" ("orgId", "seq");
      CREATE TABLE "digests" (
        "orgId" uuid NOT NULL,
        "memberId" uuid NOT NULL,
        "sentOn" date,
        "told" json NOT NULL,
        CONSTRAINT "PK_8c282a2f1cd946603e79b9c8977" PRIMARY KEY ("orgId", "memberId")
      );
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "digests";
      DROP TABLE "reminder_settings";
    `);
  }
}
