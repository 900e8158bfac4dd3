import type { MigrationInterface, QueryRunner } from 'typeorm';

export class LeanerIndexes1799360500000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX "IDX_3f7e8a4f9ed15c761d4ea05477", "IDX_2e4f17ce9df5566d1d77e9ba43", "IDX_3064806096c7cd7f0df7bed396", "IDX_428d3860deb1a2267000587cda";
      CREATE INDEX "IDX_ee48e7489c7bce59688e45cdb4" ON "log_entries" ("orgId", "amendsId") WHERE "amendsId" IS NOT NULL;
      CREATE INDEX "IDX_b0131fda49cf21e7b6eed695ea" ON "engine_hours_readings" ("orgId", "logEntryId") WHERE "logEntryId" IS NOT NULL;
    `);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query(`
      DROP INDEX "IDX_ee48e7489c7bce59688e45cdb4", "IDX_b0131fda49cf21e7b6eed695ea";
      CREATE INDEX "IDX_3f7e8a4f9ed15c761d4ea05477" ON "log_entries" ("orgId", "amendsId");
      CREATE INDEX "IDX_2e4f17ce9df5566d1d77e9ba43" ON "engine_hours_readings" ("orgId", "logEntryId");
      CREATE INDEX "IDX_3064806096c7cd7f0df7bed396" ON "rest_days" ("orgId", "date");
      CREATE INDEX "IDX_428d3860deb1a2267000587cda" ON "rest_days" ("orgId", "approvalId");
    `);
  }
}
