import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Rest1799344000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "rest_days" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "date" date NOT NULL,
        "restCells" boolean array,
        "leave" boolean NOT NULL,
        "planned" boolean NOT NULL,
        "comment" text NOT NULL,
        "approvalId" uuid,
        CONSTRAINT "PK_70f5296d31abfa15d36737e5835" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_5c05d71ed659308c7b04fef520" ON "rest_days" ("orgId", "seq");
      CREATE INDEX "IDX_428d3860deb1a2267000587cda" ON "rest_days" ("orgId", "approvalId");
      CREATE INDEX "IDX_6598a59893769943b4bbac1de1" ON "rest_days" ("orgId", "memberId", "date");
      CREATE INDEX "IDX_3064806096c7cd7f0df7bed396" ON "rest_days" ("orgId", "date");
      CREATE TABLE "rest_approvals" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "at" timestamptz NOT NULL,
        "month" text NOT NULL,
        "days" json NOT NULL,
        "splitRule" text NOT NULL,
        "signature" json,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_b4cdb6489f7f8acc7f9da60fa88" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_897f56619a86e9fd6bc58cad64" ON "rest_approvals" ("orgId", "seq");
      CREATE INDEX "IDX_e3fae01e6c4c32a49788dd20e8" ON "rest_approvals" ("orgId", "memberId");
      CREATE TABLE "rest_signatures" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "at" timestamptz NOT NULL,
        "month" text NOT NULL,
        "days" json NOT NULL,
        "splitRule" text NOT NULL,
        "name" text NOT NULL,
        "image" text NOT NULL,
        CONSTRAINT "PK_8878c03eb04c879e48aba1b256b" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_38e4ca7312a778289fa64fa051" ON "rest_signatures" ("orgId", "seq");
      CREATE INDEX "IDX_3a3dfed22b41159c4084b5a61d" ON "rest_signatures" ("orgId", "memberId");
      CREATE INDEX "IDX_3288240e1e2b6328c5b56ddf35" ON "rest_signatures" ("orgId", "month");
      CREATE TABLE "rest_unlocks" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "at" timestamptz NOT NULL,
        "date" date NOT NULL,
        "approvalId" uuid NOT NULL,
        "reason" text NOT NULL,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_0b4ff56a7b2ca2c0b6fd2d75cca" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_ca9e4f7dd7eca7477fce8eedf9" ON "rest_unlocks" ("orgId", "seq");
      CREATE INDEX "IDX_3d198f54c82024032c23c874a8" ON "rest_unlocks" ("orgId", "memberId");
      CREATE TABLE "rest_amendments" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "at" timestamptz NOT NULL,
        "date" date NOT NULL,
        "approvalId" uuid NOT NULL,
        "approved" json NOT NULL,
        "proposed" json NOT NULL,
        "editorId" uuid NOT NULL,
        CONSTRAINT "PK_6f0c70315950d4e8878502b57fb" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_e2ad81fd5bb990cee07ed33111" ON "rest_amendments" ("orgId", "seq");
      CREATE INDEX "IDX_49c55e695e407d672bd3efa136" ON "rest_amendments" ("orgId", "memberId");
      CREATE TABLE "rest_decisions" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "at" timestamptz NOT NULL,
        "amendmentId" uuid NOT NULL,
        "accepted" boolean NOT NULL,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_770b01b3a428ce00e435b67cb0c" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_852b7aa366fe82825c78dfb9c9" ON "rest_decisions" ("orgId", "seq");
      CREATE INDEX "IDX_3246c007895a2498d30c6789c5" ON "rest_decisions" ("orgId", "memberId");
      CREATE INDEX "IDX_aaabc559bf0f9fad9ab46f6a85" ON "rest_decisions" ("orgId", "amendmentId");
      CREATE TABLE "rest_patterns" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "name" text NOT NULL,
        "restCells" boolean array NOT NULL,
        CONSTRAINT "PK_f575159d58c0a28dafe4dba2bb7" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_eadbf915d80107c38690357173" ON "rest_patterns" ("orgId", "seq");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "rest_patterns";
      DROP TABLE "rest_decisions";
      DROP TABLE "rest_amendments";
      DROP TABLE "rest_unlocks";
      DROP TABLE "rest_signatures";
      DROP TABLE "rest_approvals";
      DROP TABLE "rest_days";
    `);
  }
}
