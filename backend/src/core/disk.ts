import { open, statfs } from 'node:fs/promises';

const MIB = 1024 * 1024;

/**
 * Space that is left alone. The embedded database cannot carry on once it fails to extend its log,
 * which grows 16 MiB at a time.
 */
export const RESERVE = { largeWrites: 64 * MIB, smallWrites: 20 * MIB };

export async function freeBytes(folder: string): Promise<number> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** Makes the names in a folder outlast a power cut. */
export async function flushFolder(folder: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
