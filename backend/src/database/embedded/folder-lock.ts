import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { StartupError } from '../../core/startup-error.ts';

/** A lock that has gone this long without renewal was left by a process that was killed. */
const STALE_MS = 10_000;
const RETRY_MS = 250;

/**
 * Keeps a second process out of the folder, since two would damage each other's commits.
 * Waits out a dead holder's lock. Resolves to the function that unlocks.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  try {
    return await lock(folder, {
      lockfilePath: join(folder, 'postgres.lock'),
      stale: STALE_MS,
      update: 1000,
      retries: { retries: (STALE_MS + 2000) / RETRY_MS, factor: 1, minTimeout: RETRY_MS },
    });
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'ELOCKED') throw cause;
    throw new StartupError(
      `Another Sternlight is using ${folder}. Stop it, or set another DATA_DIR.`,
      { cause },
    );
  }
}
