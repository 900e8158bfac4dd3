import { escapeIdentifier } from 'pg';
import type { EntityManager, MigrationExecutor } from 'typeorm';
import { migratorIn } from '../database/database.ts';
import { MIGRATIONS_TABLE, readDump } from './dump.ts';
import { fromNewerVersion } from './manifest.ts';

async function runOnly(migrator: MigrationExecutor, rows: string[]): Promise<void> {
  const known = await migrator.getPendingMigrations();
  const ran = rows.map((row) => JSON.parse(row) as { id: number; name: string });
  for (const { name } of ran.sort((a, b) => a.id - b.id)) {
    const migration = known.find((each) => each.name === name);
    if (!migration) throw fromNewerVersion();
    await migrator.executeMigration(migration);
  }
}

/** Lets tables fill in any order. Putting the keys back checks every row. */
async function withoutForeignKeys(transaction: EntityManager) {
  const keys = await transaction.query<{ lift: string; putBack: string }[]>(
    `SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS lift,
            format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname,
                   pg_get_constraintdef(oid)) AS "putBack"
     FROM pg_constraint
     WHERE contype = 'f' AND connamespace = quote_ident(current_schema())::regnamespace`,
  );
  for (const { lift } of keys) await transaction.query(lift);
  return keys.map(({ putBack }) => putBack);
}

async function advanceSequences(transaction: EntityManager): Promise<void> {
  const sequences = await transaction.query<{ advance: string }[]>(
    `SELECT format('SELECT setval(%L, max(%I)) FROM %I', name, column_name, table_name) AS advance
     FROM information_schema.columns,
          pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) name
     WHERE table_schema = current_schema() AND name IS NOT NULL`,
  );
  for (const { advance } of sequences) await transaction.query(advance);
}

/** Gives an empty database the shape that the dump had, fills it, and then brings it up to date. */
export async function loadDump(transaction: EntityManager, path: string): Promise<void> {
  const migrator = await migratorIn(transaction);
  let foreignKeys: string[] = [];
  for await (const { table, rows } of readDump(path)) {
    if (table === MIGRATIONS_TABLE) {
      await runOnly(migrator, rows);
      foreignKeys = await withoutForeignKeys(transaction);
    } else {
      const name = escapeIdentifier(table);
      await transaction.query(
        `INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $1)`,
        [`[${rows.join()}]`],
      );
    }
  }
  for (const putBack of foreignKeys) await transaction.query(putBack);
  await advanceSequences(transaction);
  await migrator.executePendingMigrations();
  await transaction.query('ANALYZE');
}
