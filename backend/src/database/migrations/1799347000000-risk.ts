import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Risk1799347000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "risk_assessments" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "title" text NOT NULL,
        "activity" text NOT NULL,
        "reviewDue" date NOT NULL,
        "justification" text NOT NULL,
        CONSTRAINT "PK_0608199f1cd6b10636d9998593d" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_a6af0300448b9bccda1ab9b31c" ON "risk_assessments" ("orgId", "seq");
      CREATE TABLE "hazards" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "assessmentId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "description" text NOT NULL,
        "likelihood" integer NOT NULL,
        "severity" integer NOT NULL,
        "controls" text NOT NULL,
        "residualLikelihood" integer NOT NULL,
        "residualSeverity" integer NOT NULL,
        "position" integer NOT NULL,
        CONSTRAINT "PK_c390196e7ebfb3ee7c57c718dc9" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_1421cbae272407622edb4ae4e9" ON "hazards" ("orgId", "seq");
      CREATE INDEX "IDX_178f688b06df55cb9be127f703" ON "hazards" ("orgId", "assessmentId");
      CREATE TABLE "risk_versions" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "title" text NOT NULL,
        "activity" text NOT NULL,
        "reviewDue" date NOT NULL,
        "justification" text NOT NULL,
        "assessmentId" uuid NOT NULL,
        "followsId" uuid,
        "hazards" json NOT NULL,
        "authorId" uuid NOT NULL,
        "version" integer NOT NULL,
        "submittedAt" timestamptz,
        "overtaken" boolean NOT NULL,
        CONSTRAINT "PK_949dc91e0c87b1830806ac3f70d" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_dec06f6c347b9721ade130e0dd" ON "risk_versions" ("orgId", "seq");
      CREATE INDEX "IDX_4ef0724ec7f2982bcad72860e3" ON "risk_versions" ("orgId", "assessmentId");
      CREATE TABLE "risk_signatures" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "versionId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "role" text NOT NULL,
        "at" timestamptz NOT NULL,
        "memberId" uuid NOT NULL,
        "name" text NOT NULL,
        "image" text NOT NULL,
        CONSTRAINT "PK_fa0e07a417a27d3ab9ddbf82d19" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_c41556f032bc69586c128cc766" ON "risk_signatures" ("orgId", "seq");
      CREATE INDEX "IDX_5afa12215f7c597b967662e820" ON "risk_signatures" ("orgId", "versionId");
      CREATE TABLE "risk_send_backs" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "versionId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "role" text NOT NULL,
        "at" timestamptz NOT NULL,
        "comment" text NOT NULL,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_51a85430db5741876799202403c" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_7cf1ac1f20308dbdd44fc68691" ON "risk_send_backs" ("orgId", "seq");
      CREATE INDEX "IDX_e4b991a3cfee20e52f657f92d7" ON "risk_send_backs" ("orgId", "versionId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "risk_send_backs";
      DROP TABLE "risk_signatures";
      DROP TABLE "risk_versions";
      DROP TABLE "hazards";
      DROP TABLE "risk_assessments";
    `);
  }
}
