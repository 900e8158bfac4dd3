import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../../core/operator-error.ts';

/**
 * Keeps a second process out of the folder, since two would damage each other's commits.
 * The operating system holds the lock, so it lasts while this process is busy or suspended and goes
 * the moment it dies. Resolves to the function that unlocks.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const file = await open(join(folder, 'server.lock'), 'a+');
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new OperatorError(
    `Another Sternlight is using ${folder}. Stop it, or set another DATA_DIR.`,
  );
}
