import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../../dev/server.ts';

/** Debian keeps PostgreSQL's programs off the PATH. */
const DEBIAN = '/usr/lib/postgresql';
const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
const PATH = [...versions.map((version) => join(DEBIAN, version, 'bin')), process.env.PATH].join(
  delimiter,
);

/** PostgreSQL will not run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

/** A PostgreSQL server of one's own, in a temporary folder and on a free loopback port. */
export async function startCluster() {
  const [folder, port, user] = [
    await mkdtemp(join(tmpdir(), 'sternlight-')),
    await freePort(),
    owner(),
  ];
  if (user) await chown(folder, user.uid, user.gid);
  const run = (program, ...words) =>
    promisify(execFile)(program, words, {
      ...user,
      cwd: folder,
      env: { PATH, PGDATA: folder, LC_ALL: 'C' },
    });
  const start = () => run('pg_ctl', 'start', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);
  const stop = (mode = 'fast') => run('pg_ctl', 'stop', `--mode=${mode}`);

  await run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync').catch(
    (cause) => {
      throw new Error('These tests need PostgreSQL 15 or later installed.', { cause });
    },
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    discard: () => stop().finally(() => rm(folder, { recursive: true })),
  };
}
