import { access, constants, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { OperatorError } from './operator-error.ts';

/** What lies where in `DATA_DIR`. */
export const placesIn = (dataDir: string) => ({
  cluster: join(dataDir, 'postgres'),
  files: join(dataDir, 'files'),
  incoming: join(dataDir, 'files', 'incoming'),
  backups: join(dataDir, 'backups'),
  restoring: join(dataDir, 'restoring'),
  lock: join(dataDir, 'server.lock'),
  dumpAddress: join(dataDir, 'dump-address'),
});

export async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    await access(dataDir, constants.W_OK);
  } catch (cause) {
    throw new OperatorError(`DATA_DIR must be a writable folder; ${dataDir} is not.`, { cause });
  }
}
