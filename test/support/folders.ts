import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { readDump } from '../../backend/src/backup/dump.ts';
import { partsOf } from '../../backend/src/backup/manifest.ts';

export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'sternlight-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** Every row in a backup, by table, in an order that does not depend on the database. */
export async function rowsIn(backup) {
  const tables = {};
  for await (const { table, rows } of readDump(partsOf(backup).database)) {
    tables[table] = [...(tables[table] ?? []), ...rows].sort();
  }
  return tables;
}
