import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Logbook1799345000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "drill_types" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "name" text NOT NULL,
        "intervalDays" integer NOT NULL,
        "nextDueAt" date NOT NULL,
        "muster" text,
        "source" text NOT NULL,
        CONSTRAINT "PK_e69fe4f2b83a6b30ab6d8959d56" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_4033fa512b1702c7f8121fddf1" ON "drill_types" ("orgId", "seq");
      CREATE TABLE "drill_records" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "drillTypeId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "at" timestamptz NOT NULL,
        "utcOffset" integer,
        "durationMin" integer NOT NULL,
        "attendeeIds" json NOT NULL,
        "scenario" text NOT NULL,
        "notes" text NOT NULL,
        "authorId" uuid NOT NULL,
        CONSTRAINT "PK_ac47cbda74062e323cdb1d6e31c" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_c155d71f9d592e01d60be224b4" ON "drill_records" ("orgId", "seq");
      CREATE INDEX "IDX_3a3d090a98b78e649c4bb19167" ON "drill_records" ("orgId", "drillTypeId", "at");
      CREATE TABLE "drill_signatures" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "drillRecordId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "memberId" uuid NOT NULL,
        "name" text NOT NULL,
        "image" text NOT NULL,
        "at" timestamptz NOT NULL,
        CONSTRAINT "PK_e17620a517d626b43ddafa7d616" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_d1d351f3892a16570a66e2c463" ON "drill_signatures" ("orgId", "seq");
      CREATE INDEX "IDX_ced07387c05f062579125db22d" ON "drill_signatures" ("orgId", "drillRecordId");
      CREATE TABLE "trips" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "vesselId" uuid NOT NULL,
        "from" text NOT NULL,
        "to" text NOT NULL,
        "personsAboard" integer,
        "startedAt" timestamptz NOT NULL,
        "utcOffset" integer,
        "status" text NOT NULL,
        "closedAt" timestamptz,
        "closedBy" uuid,
        CONSTRAINT "PK_ec059f7f96bbd018cbec61c6613" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_4c11aebde81c3e69f4a3a59e4f" ON "trips" ("orgId", "seq");
      CREATE TABLE "log_entries" (
        "orgId" uuid NOT NULL,
        "id" uuid NOT NULL,
        "seq" bigint NOT NULL,
        "stamps" json NOT NULL,
        "updatedAt" timestamptz NOT NULL,
        "updatedBy" uuid NOT NULL,
        "deleted" boolean NOT NULL,
        "tripId" uuid NOT NULL,
        "vesselId" uuid NOT NULL,
        "phase" text NOT NULL,
        "at" timestamptz NOT NULL,
        "utcOffset" integer,
        "lat" double precision,
        "lon" double precision,
        "course" double precision,
        "speedKnots" double precision,
        "weather" text NOT NULL,
        "seaState" integer,
        "engineHours" double precision,
        "readings" json NOT NULL,
        "notes" text NOT NULL,
        "authorId" uuid NOT NULL,
        "amendsId" uuid,
        "afterClosing" json,
        CONSTRAINT "PK_9b18479d7714975ff42412db45a" PRIMARY KEY ("orgId", "id")
      );
      CREATE INDEX "IDX_a57bdb070139981b27d2b87dc1" ON "log_entries" ("orgId", "seq");
      CREATE INDEX "IDX_3f7e8a4f9ed15c761d4ea05477" ON "log_entries" ("orgId", "amendsId");
      CREATE INDEX "IDX_6f95b53581a13ecfe135f27d1d" ON "log_entries" ("orgId", "tripId");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP TABLE "log_entries";
      DROP TABLE "trips";
      DROP TABLE "drill_signatures";
      DROP TABLE "drill_records";
      DROP TABLE "drill_types";
    `);
  }
}
