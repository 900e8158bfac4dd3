import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { placesIn } from '../core/data-dir.ts';
import { OperatorError } from '../core/operator-error.ts';
import { InjectSettings, type Settings } from '../core/settings.ts';
import { dumpDatabase } from './dump.ts';

/** A dump holds the one connection, so a reader that has stalled is cut off. */
const STALLED_MS = 20_000;

/**
 * Only one process can open an embedded database, so a running server dumps it for `sternlight
 * backup`. It does so on a loopback port of its own, at a secret address that it keeps in the data
 * folder: whoever can read that can read the database anyway.
 */
@Injectable()
export class DumpOutlet implements OnModuleInit, OnModuleDestroy {
  private readonly log = new Logger(DumpOutlet.name);
  private readonly secretPath = `/${randomBytes(32).toString('hex')}`;
  private readonly addressFile: string;

  private readonly listener = createServer(({ url = '' }, response) => {
    const [given, secret] = [Buffer.from(url), Buffer.from(this.secretPath)];
    if (given.length !== secret.length || !timingSafeEqual(given, secret)) {
      response.writeHead(404).end();
      return;
    }
    response.setTimeout(STALLED_MS);
    pipeline(dumpDatabase(this.database), response).catch((error: unknown) =>
      this.log.warn(`A backup was cut short. ${String(error)}`),
    );
  });

  constructor(
    private readonly database: DataSource,
    @InjectSettings() { DATA_DIR }: Settings,
  ) {
    this.addressFile = placesIn(DATA_DIR).dumpAddress;
  }

  async onModuleInit(): Promise<void> {
    await once(this.listener.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.listener.address() as AddressInfo;
    await writeFile(this.addressFile, `http://127.0.0.1:${port}${this.secretPath}`, {
      mode: 0o600,
    });
  }

  async onModuleDestroy(): Promise<void> {
    this.listener.close().closeAllConnections();
    await rm(this.addressFile, { force: true });
  }
}

/** The dump of the embedded database that a running server has open. */
export async function* dumpFromServer(dataDir: string): AsyncGenerator<Uint8Array> {
  try {
    const { ok, status, body } = await fetch(await readFile(placesIn(dataDir).dumpAddress, 'utf8'));
    if (!ok || !body) throw new Error(`The server answered ${status}.`);
    yield* body;
  } catch (cause) {
    throw new OperatorError(
      `The Sternlight that is using ${dataDir} did not hand over its database. It may be starting or stopping: try again in a minute, or stop it first.`,
      { cause },
    );
  }
}
