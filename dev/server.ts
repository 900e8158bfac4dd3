import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const MAIN = join(import.meta.dirname, '../backend/dist/main.js');

/** Those that the command's first line gives. */
const nodeOptions = async () =>
  /^#!.* node (.*)/.exec(await readFile(MAIN, 'utf8'))?.[1]?.split(' ') ?? [];

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs the built `sternlight` command to its end, with these settings and no others. */
export const runCommand = (env: Record<string, string | undefined>, ...words: string[]) =>
  new Promise<{ ok: boolean; output: string }>((done) => {
    execFile(process.execPath, [MAIN, ...words], { env }, (failure, stdout, stderr) =>
      done({ ok: !failure, output: stdout + stderr }),
    );
  });

/**
 * The built server, in a process of its own, on a temporary data folder unless `settings` names
 * one. It keeps its address and its data over a restart.
 */
export async function launchServer(settings: Record<string, string | undefined> = {}) {
  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const dataDir = settings.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'sternlight-')));
  // Nothing is inherited, so that a DATABASE_URL in the shell never receives made-up records.
  const env = {
    HOST: '127.0.0.1',
    PORT,
    PUBLIC_URL: url,
    DATA_DIR: dataDir,
    BACKUP_KEEP: '0',
    ...settings,
  };
  let child: ChildProcess;

  const running = () => child.exitCode === null && child.signalCode === null;
  const healthy = async () => (await fetch(`${url}/health`).catch(() => undefined))?.ok;

  async function start() {
    child = spawn(process.execPath, [...(await nodeOptions()), MAIN], {
      env,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    while (!(await healthy())) {
      if (!running()) throw new Error('The server stopped while it was starting.');
      await sleep(100);
    }
  }

  async function stop(signal?: NodeJS.Signals) {
    if (!running()) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  await start();
  return {
    url,
    dataDir,
    get pid() {
      return child.pid;
    },
    start,
    stop,
    restart: () => stop().then(start),
    discard: () => stop().then(() => rm(dataDir, { recursive: true })),
  };
}
