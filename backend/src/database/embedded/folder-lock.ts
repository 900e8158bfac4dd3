import { open } from 'node:fs/promises';
import { tryLock } from 'fs-native-extensions';
import { placesIn } from '../../core/data-dir.ts';
import { FolderInUse } from '../../core/operator-error.ts';

/**
 * Keeps a second process out of the folder, since two would damage each other's commits.
 * The operating system holds the lock, so it lasts while this process is busy or suspended and goes
 * the moment it dies. Resolves to the function that unlocks.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const file = await open(placesIn(folder).lock, 'a+');
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new FolderInUse(folder);
}
