import { createReadStream, existsSync } from 'node:fs';
import { link, mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';
import type { Upload } from '@sternlight/domain';
import { placesIn } from '../core/data-dir.ts';
import { flushFolder } from '../core/disk.ts';
import { OperatorError } from '../core/operator-error.ts';
import { checksumOf, writeWithChecksum } from './checksums.ts';
import { readDump } from './dump.ts';
import { partsOf, readManifest, writeManifest, type Manifest } from './manifest.ts';

export interface BackupSource {
  dump: AsyncIterable<string | Uint8Array>;
  dataDir: string;
  /** A backup whose copies of files this one may share, by hard links. */
  earlier?: string;
}

async function claimEmptyFolder(folder: string): Promise<void> {
  const names = await mkdir(folder, { recursive: true, mode: 0o700 })
    .then(() => readdir(folder))
    .catch((cause: Error) => {
      throw new OperatorError(`A backup cannot be written there: ${cause.message}`, { cause });
    });
  if (names.length > 0) throw new OperatorError(`${folder} is not empty. Name a new folder.`);
  await mkdir(partsOf(folder).files, { mode: 0o700 });
}

async function* fileKeysIn(dump: string) {
  for await (const { table, rows } of readDump(dump)) {
    if (table === 'uploads') yield* rows.map((row) => (JSON.parse(row) as Upload).fileKey);
  }
}

/** Gives a function that links a file's earlier copy, if that is still sound, and gives its SHA-256. */
async function sharerOf(earlier: string) {
  const manifest = await readManifest(earlier).catch(() => undefined);
  return async (key: string, copy: string) => {
    const [path, checksum] = [join(partsOf(earlier).files, key), manifest?.files[key]];
    if (!checksum || (await checksumOf(path)) !== checksum) return undefined;
    // Some disks, such as those formatted as exFAT, have no links.
    return link(path, copy).then(
      () => checksum,
      () => undefined,
    );
  };
}

/** A stored file never changes and is on the disk before its row, so files may be copied later. */
async function fill(folder: string, { dump, dataDir, earlier }: BackupSource): Promise<Manifest> {
  const parts = partsOf(folder);
  // A failure of the dump comes out where this is read.
  const gzipped = pipeline(dump, createGzip(), () => undefined);
  const manifest: Manifest = {
    madeAt: new Date().toISOString(),
    database: await writeWithChecksum(parts.database, gzipped),
    files: {},
    missingFiles: [],
  };

  const share = earlier === undefined ? undefined : await sharerOf(earlier);
  for await (const key of fileKeysIn(parts.database)) {
    const [original, copy] = [join(placesIn(dataDir).files, key), join(parts.files, key)];
    const checksum =
      (await share?.(key, copy)) ??
      (existsSync(original) && (await writeWithChecksum(copy, createReadStream(original))));
    if (checksum) manifest.files[key] = checksum;
    else manifest.missingFiles.push(key);
  }

  await flushFolder(parts.files);
  await writeManifest(folder, manifest);
  return manifest;
}

/** Writes a backup into a new or empty folder. If that fails, the folder is left empty. */
export async function writeBackup(folder: string, source: BackupSource): Promise<Manifest> {
  await claimEmptyFolder(folder);
  try {
    return await fill(folder, source);
  } catch (error) {
    for (const part of Object.values(partsOf(folder))) {
      await rm(part, { recursive: true, force: true });
    }
    throw error;
  }
}
