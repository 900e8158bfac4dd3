import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Moves what applied operations did into a table of its own, each as a run of one. */
export class History1799360000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE "history" (
        "arrival" BIGSERIAL NOT NULL,
        "orgId" uuid NOT NULL,
        "memberId" uuid NOT NULL,
        "vesselId" uuid,
        "stamp" timestamptz NOT NULL,
        "receivedAt" timestamptz NOT NULL,
        "recordIds" uuid array NOT NULL,
        "entries" text NOT NULL,
        CONSTRAINT "PK_3bfba3fabef09a869de3fcbefca" PRIMARY KEY ("arrival")
      );
      INSERT INTO "history"
      SELECT "arrival", "orgId", "memberId", "vesselId", "stamp", "receivedAt", "recordIds",
        format('[{"at":"%s","effects":%s}]',
          to_char("stamp" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), "changes")
      FROM "operations" WHERE "outcome" = 'applied';
      SELECT setval('history_arrival_seq', max("arrival")) FROM "history";
      CREATE INDEX "IDX_3859a07d67d48e536a57ec42a6" ON "history" USING gin ("recordIds");
      CREATE INDEX "IDX_9c2a99d752b72bc35a49d79c28" ON "history" ("orgId", "vesselId", "stamp");
      ALTER TABLE "operations"
        DROP COLUMN "recordIds",
        DROP COLUMN "vesselId",
        ALTER COLUMN "changes" DROP NOT NULL,
        ALTER COLUMN "changes" TYPE text USING CASE WHEN "outcome" = 'held' THEN "changes" END;
    `);
  }

  down(): Promise<void> {
    return Promise.reject(new Error('A run of history cannot be split again. Restore a backup.'));
  }
}
