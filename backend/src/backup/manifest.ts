import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { flushFolder } from '../core/disk.ts';
import { OperatorError } from '../core/operator-error.ts';
import { checksumOf } from './checksums.ts';

const FORMAT = 'sternlight-backup';
const VERSION = 1;

/** What lies where in a backup's folder. */
export const partsOf = (backup: string) => ({
  manifest: join(backup, 'manifest.json'),
  database: join(backup, 'database.jsonl.gz'),
  files: join(backup, 'files'),
});

const hex256 = z.string().regex(/^[\da-f]{64}$/);
const heading = z.looseObject({ format: z.literal(FORMAT), version: z.int() });
const contents = z.object({
  madeAt: z.iso.datetime(),
  /** The SHA-256 of the dump, and of each file by its key. */
  database: hex256,
  files: z.record(hex256, hex256),
  /** Keys that the database knew, and whose files were not on the disk. */
  missingFiles: z.array(hex256),
});

export type Manifest = z.output<typeof contents>;

export const fromNewerVersion = () =>
  new OperatorError('This backup was made by a newer Sternlight. Upgrade, then restore it.');

const damaged = (path: string) =>
  new OperatorError(`The backup is damaged or unfinished: ${path} is missing or has changed.`);

/** It is written last and appears whole, so a folder that has one holds a finished backup. */
export async function writeManifest(backup: string, manifest: Manifest): Promise<void> {
  const path = partsOf(backup).manifest;
  const text = JSON.stringify({ format: FORMAT, version: VERSION, ...manifest }, null, 2);
  await writeFile(`${path}.new`, `${text}\n`, { flush: true, mode: 0o600 });
  await rename(`${path}.new`, path);
  await flushFolder(backup);
}

export async function readManifest(backup: string): Promise<Manifest> {
  const path = partsOf(backup).manifest;
  const found = await readFile(path, 'utf8')
    .then((text) => heading.parse(JSON.parse(text)))
    .catch((cause: unknown) => {
      const message = `${backup} is not a finished backup: its manifest.json cannot be read.`;
      throw new OperatorError(message, { cause });
    });
  if (found.version > VERSION) throw fromNewerVersion();
  const { data } = contents.safeParse(found);
  if (!data) throw damaged(path);
  return data;
}

/** Reads every byte of a backup, and refuses it unless all are as they were written. */
export async function verifyBackup(backup: string): Promise<Manifest> {
  const manifest = await readManifest(backup);
  const parts = partsOf(backup);
  if ((await checksumOf(parts.database)) !== manifest.database) throw damaged(parts.database);
  for (const [key, checksum] of Object.entries(manifest.files)) {
    const path = join(parts.files, key);
    if ((await checksumOf(path)) !== checksum) throw damaged(path);
  }
  return manifest;
}
