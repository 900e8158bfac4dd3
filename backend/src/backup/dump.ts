// A dump is lines of JSON: a table's name as a string, then an object for each of its rows.
// The table of migrations comes first, since it says what shape the others have.
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { escapeIdentifier } from 'pg';
import splitLines from 'split2';
import type { DataSource, EntityManager } from 'typeorm';

export const MIGRATIONS_TABLE = 'migrations';
/** What lets people in, and what counts their tries. Some will since have been revoked or used. */
export const NOT_DUMPED = ['sessions', 'challenges', 'invites', 'rate_counters'];

const ROWS_PER_FETCH = 500;
const BATCH_CHARACTERS = 1_000_000;

export async function tablesIn(manager: EntityManager): Promise<string[]> {
  const tables = await manager.query<{ tablename: string }[]>(
    `SELECT tablename FROM pg_tables WHERE schemaname = current_schema()
     ORDER BY tablename <> $1, tablename`,
    [MIGRATIONS_TABLE],
  );
  return tables.map(({ tablename }) => tablename);
}

async function* dumpTable(manager: EntityManager, table: string) {
  yield `${JSON.stringify(table)}\n`;
  await manager.query(
    `DECLARE dump NO SCROLL CURSOR FOR
     SELECT row_to_json(t.*)::text AS line FROM ${escapeIdentifier(table)} t`,
  );
  for (;;) {
    const rows = await manager.query<{ line: string }[]>(`FETCH ${ROWS_PER_FETCH} FROM dump`);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await manager.query('CLOSE dump');
}

/** The database as of one moment, whatever is written meanwhile. */
export async function* dumpDatabase(database: DataSource): AsyncGenerator<string> {
  const runner = database.createQueryRunner();
  try {
    await runner.startTransaction('REPEATABLE READ');
    await runner.query(`SET LOCAL TIME ZONE 'UTC'`);
    for (const table of await tablesIn(runner.manager)) {
      if (!NOT_DUMPED.includes(table)) yield* dumpTable(runner.manager, table);
    }
  } finally {
    // If the link is lost, failing to end the transaction would hide that.
    await runner.rollbackTransaction().catch(() => undefined);
    await runner.release();
  }
}

/** Reads a gzipped dump back, some rows of one table at a time. Each row stays JSON text. */
export async function* readDump(path: string) {
  // A failure anywhere in the pipeline comes out of the loop.
  const lines = pipeline(createReadStream(path), createGunzip(), splitLines(), () => undefined);
  let batch = { table: '', rows: [] as string[] };
  let characters = 0;
  for await (const line of lines as AsyncIterable<string>) {
    const nextTable = line.startsWith('"') && (JSON.parse(line) as string);
    if (!nextTable) {
      batch.rows.push(line);
      characters += line.length;
    }
    if (nextTable || characters > BATCH_CHARACTERS) {
      if (batch.rows.length > 0) yield batch;
      [batch, characters] = [{ table: nextTable || batch.table, rows: [] }, 0];
    }
  }
  if (batch.rows.length > 0) yield batch;
}
