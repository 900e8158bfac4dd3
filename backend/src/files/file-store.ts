import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { finished, pipeline } from 'node:stream/promises';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { hours } from '@nestjs/throttler';
import { placesIn } from '../core/data-dir.ts';
import { flushFolder } from '../core/disk.ts';
import { InjectSettings, type Settings } from '../core/settings.ts';

/** A file that has arrived whole, and is not yet accepted. */
export interface Arrival {
  path: string;
  size: number;
  sha256: string;
}

/** The files on disk. Each is written in `files/incoming`, and moved up once it is accepted. */
@Injectable()
export class FileStore implements OnModuleInit {
  readonly folder: string;
  private readonly incoming: string;

  constructor(@InjectSettings() { DATA_DIR }: Settings) {
    this.folder = placesIn(DATA_DIR).files;
    this.incoming = placesIn(DATA_DIR).incoming;
  }

  async onModuleInit(): Promise<void> {
    await mkdir(this.incoming, { recursive: true, mode: 0o700 });
    await this.clearAbandoned();
  }

  async receive(content: Readable): Promise<Arrival> {
    const path = join(this.incoming, randomUUID());
    const hash = createHash('sha256');
    const disk = createWriteStream(path, { flush: true, mode: 0o600 });
    try {
      await pipeline(
        content.on('data', (chunk: Buffer) => hash.update(chunk)),
        disk,
      );
      return { path, size: disk.bytesWritten, sha256: hash.digest('hex') };
    } catch (error) {
      // The file may still be being created.
      await finished(disk).catch(() => undefined);
      await this.discard({ path });
      throw error;
    }
  }

  /** Once this resolves, the file outlasts a power cut. */
  async accept({ path }: Arrival, fileKey: string): Promise<void> {
    await rename(path, join(this.folder, fileKey));
    await flushFolder(this.folder);
  }

  discard({ path }: Pick<Arrival, 'path'>): Promise<void> {
    return rm(path, { force: true });
  }

  /** Clears what a killed server left. Newer files may be another process's uploads under way. */
  @Cron(CronExpression.EVERY_HOUR)
  async clearAbandoned(): Promise<void> {
    for (const name of await readdir(this.incoming)) {
      const path = join(this.incoming, name);
      const found = await stat(path).catch(() => undefined);
      if (found && Date.now() - found.mtimeMs > hours(1)) await this.discard({ path });
    }
  }
}
