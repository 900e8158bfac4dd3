import { existsSync } from 'node:fs';
import { placesIn } from '../core/data-dir.ts';
import { FolderInUse, OperatorError } from '../core/operator-error.ts';
import { withDatabase, type Storage } from '../database/database.ts';
import { dumpFromServer } from './dump-outlet.ts';
import { dumpDatabase, MIGRATIONS_TABLE, tablesIn } from './dump.ts';
import type { Manifest } from './manifest.ts';
import { writeBackup } from './write.ts';

const nothingIn = (place: string) =>
  new OperatorError(
    `There is no Sternlight database in ${place}. Give this command the server's DATA_DIR and DATABASE_URL.`,
  );

/** Backs up an install, whether or not its server is running. It changes nothing there. */
export async function backUp(storage: Storage, folder: string): Promise<Manifest> {
  const dataDir = storage.DATA_DIR;
  if (!storage.DATABASE_URL && !existsSync(placesIn(dataDir).cluster)) throw nothingIn(dataDir);
  try {
    return await withDatabase(storage, async (database) => {
      if (!(await tablesIn(database.manager)).includes(MIGRATIONS_TABLE))
        throw nothingIn(storage.DATABASE_URL ? 'DATABASE_URL' : dataDir);
      return writeBackup(folder, { dump: dumpDatabase(database), dataDir });
    });
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return writeBackup(folder, { dump: dumpFromServer(dataDir), dataDir });
  }
}
