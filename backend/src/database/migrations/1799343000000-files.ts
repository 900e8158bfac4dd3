import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Files1799343000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "documents" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "fileName" text NOT NULL,
        "fileKey" text,
        "mime" text NOT NULL,
        "sizeBytes" integer NOT NULL,
        "uploadedBy" uuid NOT NULL,
        "vesselId" uuid,
        "title" text NOT NULL,
        "category" text NOT NULL,
        "tags" text array NOT NULL,
        "expiresAt" date,
        "nextSurveyAt" date,
        "originalId" uuid,
        "revision" integer NOT NULL,
        "uploadedAt" timestamptz NOT NULL,
        CONSTRAINT "PK_8a825b32c783aaa9ba71934c55d" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_84bc9b42ba915fa1a3beecd673" ON "documents" ("orgId", "seq");
      CREATE INDEX "IDX_8edc9e248803f414da24176bab" ON "documents" ("orgId", "fileKey");
      CREATE TABLE "attachments" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "fileName" text NOT NULL,
        "fileKey" text,
        "mime" text NOT NULL,
        "sizeBytes" integer NOT NULL,
        "uploadedBy" uuid NOT NULL,
        "parentTable" text NOT NULL,
        "parentId" uuid NOT NULL,
        "vesselId" uuid,
        "memberId" uuid,
        CONSTRAINT "PK_f1748d9c944eaf4d40e5d21d7ea" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_fefb5a408e7d772b624df086e4" ON "attachments" ("orgId", "seq");
      CREATE INDEX "IDX_58c2fad8e84014ad5a4e990595" ON "attachments" ("orgId", "fileKey");
      CREATE INDEX "IDX_c2af02e974664d05892fe75c08" ON "attachments" ("orgId", "memberId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "attachments";
      DROP TABLE "documents";
    `);
  }
}
