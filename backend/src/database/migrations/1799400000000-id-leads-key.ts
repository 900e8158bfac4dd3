import type { MigrationInterface, QueryRunner } from 'typeorm';

async function rekey(runner: QueryRunner, from: string, to: string): Promise<void> {
  const keys = await runner.manager.query<{ table: string; name: string }[]>(
    `SELECT conrelid::regclass::text AS "table", quote_ident(conname) AS name FROM pg_constraint
     WHERE connamespace = quote_ident(current_schema())::regnamespace AND pg_get_constraintdef(oid) = $1`,
    [`PRIMARY KEY (${from})`],
  );
  for (const { table, name } of keys) {
    await runner.query(
      `ALTER TABLE ${table} DROP CONSTRAINT ${name}, ADD CONSTRAINT ${name} PRIMARY KEY (${to})`,
    );
  }
}

export class IdLeadsKey1799400000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await rekey(runner, '"orgId", id', 'id, "orgId"');
  }

  async down(runner: QueryRunner): Promise<void> {
    await rekey(runner, 'id, "orgId"', '"orgId", id');
  }
}
