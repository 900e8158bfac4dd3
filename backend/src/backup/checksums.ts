import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { freeBytes, RESERVE } from '../core/disk.ts';
import { OperatorError } from '../core/operator-error.ts';

/** A file's SHA-256, or nothing if it cannot be read. */
export function checksumOf(path: string): Promise<string | undefined> {
  const hash = createHash('sha256');
  return pipeline(createReadStream(path), hash).then(
    () => hash.digest('hex'),
    () => undefined,
  );
}

/** Writes a file durably and gives its SHA-256. It stops short of the space that a server needs. */
export async function writeWithChecksum(path: string, content: Readable): Promise<string> {
  const [folder, hash] = [dirname(path), createHash('sha256')];
  await pipeline(
    content,
    async function* (chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        if ((await freeBytes(folder)) < RESERVE.largeWrites)
          throw new OperatorError(`There is not enough free space in ${folder}.`);
        hash.update(chunk);
        yield chunk;
      }
    },
    createWriteStream(path, { flush: true, mode: 0o600 }),
  );
  return hash.digest('hex');
}
