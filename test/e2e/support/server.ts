import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const main = join(import.meta.dirname, '../../../backend/dist/main.js');

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The built server, in a process and a data folder of its own. It keeps both over a restart. */
export async function launchServer(settings) {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const dataDir = await mkdtemp(join(tmpdir(), 'sternlight-e2e-'));
  // Nothing is inherited, so that a DATABASE_URL in the shell never receives test records.
  const env = { HOST: '127.0.0.1', PORT: port, PUBLIC_URL: url, DATA_DIR: dataDir, ...settings };
  let child;

  const running = () => child.exitCode === null && child.signalCode === null;
  const healthy = async () => (await fetch(`${url}/health`).catch(() => undefined))?.ok;

  async function start() {
    child = spawn(process.execPath, [main], { env, stdio: ['ignore', 'ignore', 'inherit'] });
    while (!(await healthy())) {
      if (!running()) throw new Error('The server stopped while it was starting.');
      await sleep(100);
    }
  }

  async function stop() {
    if (!running()) return;
    child.kill();
    await once(child, 'exit');
  }

  await start();
  return {
    url,
    dataDir,
    start,
    stop,
    restart: () => stop().then(start),
    discard: () => stop().then(() => rm(dataDir, { recursive: true })),
  };
}
