import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Maintenance1799342000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "maintenance_tasks" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "title" text NOT NULL,
        "equipment" text NOT NULL,
        "instructions" text NOT NULL,
        "critical" boolean NOT NULL,
        "engine" text,
        "intervalDays" integer,
        "intervalMonths" integer,
        "intervalHours" double precision,
        "warnDays" integer,
        "warnHours" double precision,
        "lastDoneAt" date,
        "lastDoneHours" double precision,
        "lastDoneEngine" text,
        CONSTRAINT "PK_b7037ee8bee9abc65bf6709159c" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_2ffb873f95e9e2abe360a7cf15" ON "maintenance_tasks" ("orgId", "seq");
      CREATE TABLE "maintenance_completions" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "taskId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "doneAt" date NOT NULL,
        "hours" double precision,
        "engine" text,
        "readAt" timestamptz,
        "meterReplaced" boolean NOT NULL,
        "notes" text NOT NULL,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_267be2262e51a5b0b25b48f491a" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_d1cb781f3d28a7273dcb1a09b9" ON "maintenance_completions" ("orgId", "seq");
      CREATE INDEX "IDX_4685c037647f5438a517dd1f67" ON "maintenance_completions" ("orgId", "taskId", "doneAt");
      CREATE TABLE "engine_hours_readings" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "engine" text NOT NULL,
        "hours" double precision NOT NULL,
        "at" timestamptz NOT NULL,
        "meterReplaced" boolean NOT NULL,
        "completionId" uuid,
        "logEntryId" uuid,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_2c4a5f8c88da76133f374bf6f03" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_103c0ce6291b63b4f4220e47aa" ON "engine_hours_readings" ("orgId", "seq");
      CREATE INDEX "IDX_bdfa4d361f2bdb1854432965f1" ON "engine_hours_readings" ("orgId", "vesselId", "engine", "hours");
      CREATE INDEX "IDX_2e4f17ce9df5566d1d77e9ba43" ON "engine_hours_readings" ("orgId", "logEntryId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "engine_hours_readings";
      DROP TABLE "maintenance_completions";
      DROP TABLE "maintenance_tasks";
    `);
  }
}
