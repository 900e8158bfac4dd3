import type { MigrationInterface, QueryRunner } from 'typeorm';

export class Accounts1799340000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "accounts" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "email" text NOT NULL,
        "passwordHash" text,
        "confirmedAt" timestamptz,
        "createdAt" timestamptz NOT NULL,
        CONSTRAINT "UQ_ee66de6cdc53993296d1ceb8aa0" UNIQUE ("email"),
        CONSTRAINT "PK_5a7a02c20412299d198e097a8fe" PRIMARY KEY ("id")
      );
      CREATE TABLE "sessions" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "accountId" uuid NOT NULL,
        "orgId" uuid NOT NULL,
        "memberId" uuid NOT NULL,
        "generation" integer NOT NULL,
        "deviceName" text,
        "createdAt" timestamptz NOT NULL,
        "lastUsedAt" timestamptz NOT NULL,
        CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_6fee377066ebeed22567e4390e" ON "sessions" ("accountId");
      CREATE TABLE "challenges" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "email" text NOT NULL,
        "purpose" text NOT NULL,
        "tokenHash" text NOT NULL,
        "codeHash" text NOT NULL,
        "attempts" integer NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        CONSTRAINT "UQ_0ea1917a337b4fcd11f53cf540e" UNIQUE ("tokenHash"),
        CONSTRAINT "PK_1e664e93171e20fe4d6125466af" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_b4194bd77a1f8230b6e7e5648f" ON "challenges" ("email", "purpose");
      CREATE TABLE "invites" (
        "id" uuid NOT NULL DEFAULT gen_random_uuid(),
        "orgId" uuid NOT NULL,
        "email" text NOT NULL,
        "role" text NOT NULL,
        "rank" text NOT NULL,
        "vesselIds" uuid array NOT NULL,
        "canLog" boolean NOT NULL,
        "codeHash" text NOT NULL,
        "mailed" boolean NOT NULL,
        "sentBy" uuid NOT NULL,
        "sentAt" timestamptz NOT NULL,
        "expiresAt" timestamptz NOT NULL,
        CONSTRAINT "UQ_8bc7984d948b6a3c2f0d3dcd3c3" UNIQUE ("codeHash"),
        CONSTRAINT "UQ_b405bc22a67f3b82205d01e2011" UNIQUE ("orgId", "email"),
        CONSTRAINT "PK_aa52e96b44a714372f4dd31a0af" PRIMARY KEY ("id")
      );
      CREATE TABLE "server_secrets" (
        "name" text NOT NULL,
        "value" text NOT NULL,
        CONSTRAINT "PK_776280895f188bb4dd7028779cd" PRIMARY KEY ("name")
      );
      CREATE TABLE "rate_counters" (
        "key" text NOT NULL,
        "hits" integer NOT NULL,
        "resetsAt" timestamptz NOT NULL,
        CONSTRAINT "PK_6f8539ade989c1313ddf0ebf597" PRIMARY KEY ("key")
      );
      ALTER TABLE "sessions" ADD CONSTRAINT "FK_6fee377066ebeed22567e4390ee"
        FOREIGN KEY ("accountId") REFERENCES "accounts"("id");
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(
      'DROP TABLE "invites", "challenges", "sessions", "accounts", "rate_counters", "server_secrets"',
    );
  }
}
