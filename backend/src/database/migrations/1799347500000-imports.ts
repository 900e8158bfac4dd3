import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Imports1799347500000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "import_parts" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "importId" uuid NOT NULL,
        "parentTable" text NOT NULL,
        "vesselId" uuid,
        "memberId" uuid,
        "fileName" text NOT NULL,
        "at" timestamptz NOT NULL,
        "authorId" uuid NOT NULL,
        "entries" json NOT NULL,
        "leftOut" integer NOT NULL,
        "undone" boolean NOT NULL,
        "keptIds" json NOT NULL,
        CONSTRAINT "PK_d353d76a278eb466c3d5d742ca9" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_92cea3f57ee85536e85a963521" ON "import_parts" ("orgId", "seq");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "import_parts";
    `);
  }
}
