import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Fleet1799341000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "ledgers" (
        "orgId" uuid NOT NULL,
        "head" bigint NOT NULL,
        "clock" timestamptz NOT NULL,
        "mark" text NOT NULL,
        CONSTRAINT "PK_507f6a90c2b557f8f7afc7eb318" PRIMARY KEY ("orgId")
      );
      CREATE TABLE "marks" (
        "orgId" uuid NOT NULL,
        "mark" text NOT NULL,
        CONSTRAINT "PK_64d1f230f6e0d8adb51612504dd" PRIMARY KEY ("orgId", "mark")
      );
      CREATE TABLE "operations" (
        "memberId" uuid NOT NULL,
        "opId" text NOT NULL,
        "orgId" uuid NOT NULL,
        "arrival" BIGSERIAL NOT NULL,
        "stamp" timestamptz NOT NULL,
        "receivedAt" timestamptz NOT NULL,
        "outcome" text NOT NULL,
        "reason" text,
        "problems" text,
        "changes" text NOT NULL,
        "recordIds" uuid array NOT NULL,
        "vesselId" uuid,
        "handedIn" boolean NOT NULL,
        "decidedBy" uuid,
        CONSTRAINT "PK_e2954036eca02d006d80041fe5c" PRIMARY KEY ("memberId", "opId")
      );
      CREATE INDEX "IDX_e0b6746c77867e90bb6015a658" ON "operations" USING gin ("recordIds");
      CREATE INDEX "IDX_27e9826145c414c2582a8a081e" ON "operations" ("orgId", "vesselId", "stamp");
      CREATE INDEX "IDX_f0de42c1675c981c5ff3c51df7" ON "operations" ("orgId", "arrival") WHERE "handedIn";
      CREATE TABLE "contacts" (
        "memberId" uuid NOT NULL,
        "syncedAt" timestamptz NOT NULL,
        CONSTRAINT "PK_fc9a030525205593d551620df8a" PRIMARY KEY ("memberId")
      );
      CREATE TABLE "devices" (
        "memberId" uuid NOT NULL,
        "deviceId" text NOT NULL,
        "lastStamp" timestamptz NOT NULL,
        CONSTRAINT "PK_47f929ff74d0779885f94f7e7a5" PRIMARY KEY ("memberId", "deviceId")
      );
      CREATE TABLE "uploads" (
        "fileKey" text NOT NULL,
        "orgId" uuid NOT NULL,
        "memberId" uuid NOT NULL,
        "mime" text NOT NULL,
        "sizeBytes" integer NOT NULL,
        "uploadedAt" timestamptz NOT NULL,
        CONSTRAINT "PK_e031c500c992e187dce8c9cd914" PRIMARY KEY ("fileKey")
      );
      CREATE TABLE "organisations" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "name" text NOT NULL,
        "createdAt" timestamptz NOT NULL,
        CONSTRAINT "PK_fccf5dc1cb660ab0c02e3d57f6c" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_16dbed876c52b328a912e38b52" ON "organisations" ("orgId", "seq");
      CREATE TABLE "members" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "userId" uuid NOT NULL,
        "displayName" text NOT NULL,
        "role" text NOT NULL,
        "rank" text NOT NULL,
        "watchkeeper" boolean NOT NULL,
        "vesselIds" uuid array NOT NULL,
        "canLog" boolean NOT NULL,
        "active" boolean NOT NULL,
        CONSTRAINT "PK_ed49e2d868ce4a052f0c10da375" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_d41f004eaaa50856fe3e879b69" ON "members" ("orgId", "seq");
      CREATE UNIQUE INDEX "one_active_membership" ON "members" ("userId") WHERE active;
      CREATE INDEX "IDX_839756572a2c38eb5a3b563126" ON "members" ("userId");
      CREATE TABLE "vessels" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "name" text NOT NULL,
        "imo" text,
        "type" text NOT NULL,
        "flag" text NOT NULL,
        "engines" text array NOT NULL,
        "formerEngines" jsonb NOT NULL,
        "splitRule" text NOT NULL,
        "governingLaw" text NOT NULL,
        "archived" boolean NOT NULL,
        CONSTRAINT "PK_4525fe531390bfa0297a76d096b" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_5c4552d8b01386f2a5b6704bb4" ON "vessels" ("orgId", "seq");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "vessels";
      DROP TABLE "members";
      DROP TABLE "organisations";
      DROP TABLE "uploads";
      DROP TABLE "devices";
      DROP TABLE "contacts";
      DROP TABLE "operations";
      DROP TABLE "marks";
      DROP TABLE "ledgers";
    `);
  }
}
