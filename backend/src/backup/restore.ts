import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { escapeIdentifier } from 'pg';
import type { EntityManager } from 'typeorm';
import { placesIn, prepareDataDir } from '../core/data-dir.ts';
import { flushFolder } from '../core/disk.ts';
import { FolderInUse, OperatorError } from '../core/operator-error.ts';
import { migratorIn, RUNNING_SERVER, withDatabase, type Storage } from '../database/database.ts';
import { checksumOf, writeWithChecksum } from './checksums.ts';
import { MIGRATIONS_TABLE, NOT_DUMPED, tablesIn } from './dump.ts';
import { loadDump } from './load.ts';
import { partsOf, verifyBackup, type Manifest } from './manifest.ts';

/** Tables that have rows before anyone has signed up. */
const BOOKKEEPING = [MIGRATIONS_TABLE, 'server_secrets', ...NOT_DUMPED];

interface Plan {
  replace: boolean;
  /** The name under which the database that is there now is kept. */
  aside: string;
  fill: (transaction: EntityManager) => Promise<void>;
}

const occupied = () =>
  new OperatorError(
    'There is already data here. To set it aside and put the backup in its place, add --replace.',
  );

async function holdsData(manager: EntityManager): Promise<boolean> {
  for (const table of await tablesIn(manager)) {
    if (BOOKKEEPING.includes(table)) continue;
    const rows = await manager.query<unknown[]>(`SELECT 1 FROM ${escapeIdentifier(table)} LIMIT 1`);
    if (rows.length > 0) return true;
  }
  return false;
}

/** A key stands for its content, so this only ever adds a file or mends one. */
async function restoreFiles(backup: string, { files }: Manifest, dataDir: string): Promise<void> {
  const places = placesIn(dataDir);
  await mkdir(places.incoming, { recursive: true, mode: 0o700 });
  for (const [key, checksum] of Object.entries(files)) {
    const [draft, path] = [join(places.incoming, key), join(places.files, key)];
    if ((await checksumOf(path)) === checksum) continue;
    await writeWithChecksum(draft, createReadStream(join(partsOf(backup).files, key)));
    await rename(draft, path);
  }
  await flushFolder(places.files);
}

/** One transaction. The tables that are there move to a schema of their own. */
const ontoPostgres = (storage: Storage, { replace, aside, fill }: Plan) =>
  withDatabase(storage, (database) =>
    database.transaction(async (transaction) => {
      await migratorIn(transaction);
      const servers = await transaction.query<unknown[]>(
        'SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
        [RUNNING_SERVER],
      );
      if (servers.length > 0)
        throw new OperatorError('Sternlight is using this database. Stop every server first.');
      if (!replace && (await holdsData(transaction))) throw occupied();

      const tables = await tablesIn(transaction);
      if (tables.length > 0) await transaction.query(`CREATE SCHEMA ${aside}`);
      for (const table of tables) {
        await transaction.query(`ALTER TABLE ${escapeIdentifier(table)} SET SCHEMA ${aside}`);
      }
      await fill(transaction);
      return tables.length > 0 ? `the schema ${aside}` : undefined;
    }),
  );

/** Builds a new cluster and swaps it in, so it also works when the old one no longer opens. */
async function ontoEmbedded(storage: Storage, { replace, aside, fill }: Plan) {
  const { cluster, restoring } = placesIn(storage.DATA_DIR);
  if (!replace && existsSync(cluster)) {
    const taken = await withDatabase(storage, ({ manager }) => holdsData(manager)).catch(
      (error: unknown) => Promise.reject(error instanceof FolderInUse ? error : occupied()),
    );
    if (taken) throw occupied();
  }

  const { lockFolder } = await import('../database/embedded/folder-lock.ts');
  const unlock = await lockFolder(storage.DATA_DIR);
  const clearDraft = () => rm(restoring, { recursive: true, force: true });
  try {
    await clearDraft();
    await mkdir(restoring);
    await withDatabase({ DATA_DIR: restoring }, (database) => database.transaction(fill));
    const keptIn = existsSync(cluster) ? join(storage.DATA_DIR, aside) : undefined;
    if (keptIn) await rename(cluster, keptIn);
    await rename(placesIn(restoring).cluster, cluster);
    await flushFolder(storage.DATA_DIR);
    return keptIn;
  } finally {
    await clearDraft().finally(unlock);
  }
}

/** Puts a backup in place of a stopped install. `keptIn` says where the database before it went. */
export async function restore(storage: Storage, backup: string, { replace = false } = {}) {
  const manifest = await verifyBackup(backup);
  await prepareDataDir(storage.DATA_DIR);
  const keptIn = await (storage.DATABASE_URL ? ontoPostgres : ontoEmbedded)(storage, {
    replace,
    aside: `replaced_${new Date().toISOString().replace(/\D/g, '')}`,
    async fill(transaction) {
      await loadDump(transaction, partsOf(backup).database);
      await restoreFiles(backup, manifest, storage.DATA_DIR);
    },
  });
  return { ...manifest, keptIn };
}
