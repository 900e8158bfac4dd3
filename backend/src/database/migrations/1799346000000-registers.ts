import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Registers1799346000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "certificates" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid,
        "type" text NOT NULL,
        "title" text NOT NULL,
        "number" text NOT NULL,
        "issuer" text NOT NULL,
        "issuedAt" date NOT NULL,
        "expiresAt" date,
        "renewsId" uuid,
        CONSTRAINT "PK_274f55c1bd9f5be3b18139e44ca" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_f3969732609b3cee8d7ef60c78" ON "certificates" ("orgId", "seq");
      CREATE INDEX "IDX_e4a37260782bdd402f64a4a20a" ON "certificates" ("orgId", "memberId");
      CREATE TABLE "safety_items" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "name" text NOT NULL,
        "category" text NOT NULL,
        "location" text NOT NULL,
        "serial" text,
        "expiresAt" date,
        "serviceMonths" integer,
        "lastServicedAt" date,
        "notes" text NOT NULL,
        CONSTRAINT "PK_ceb3906f8ecd4448033a1a788d2" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_a6c1990f3ea6009b9b77d74124" ON "safety_items" ("orgId", "seq");
      CREATE TABLE "safety_services" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "itemId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "work" text NOT NULL,
        "doneAt" date NOT NULL,
        "provider" text NOT NULL,
        "notes" text NOT NULL,
        "expiresAt" date,
        "serial" text,
        "formerExpiresAt" date,
        "formerSerial" text,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_f031318d2132fd6bb2332ef3816" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_2b6b1a0e958b313fd4b2b14a8c" ON "safety_services" ("orgId", "seq");
      CREATE INDEX "IDX_c3be17a33a6bb19bb13e9efea9" ON "safety_services" ("orgId", "itemId", "doneAt");
      CREATE TABLE "fault_logs" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "itemId" uuid,
        "equipment" text NOT NULL,
        "description" text NOT NULL,
        "severity" text NOT NULL,
        "openedAt" timestamptz NOT NULL,
        "status" text NOT NULL,
        "resolution" text,
        "closedAt" timestamptz,
        "closedById" uuid,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_27483dd4ad9e0452d49be734f57" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_12f40f15e32e5689c3e4f17942" ON "fault_logs" ("orgId", "seq");
      CREATE INDEX "IDX_b8d20025547d50121b26934c89" ON "fault_logs" ("orgId", "vesselId", "status");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "fault_logs";
      DROP TABLE "safety_services";
      DROP TABLE "safety_items";
      DROP TABLE "certificates";
    `);
  }
}
