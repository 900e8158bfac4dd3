import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readdir, readFile, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '@sternlight/backend';
import { Client } from 'pg';

const ROOT = join(import.meta.dirname, '../..');
const CACHE = join(ROOT, 'node_modules/.cache/sternlight');
const MIGRATIONS = join(ROOT, 'backend/src/database/migrations');

const remove = (folder: string) => rm(folder, { recursive: true, force: true });

/** A migrated, empty data folder. It is built once for each set of migrations and packages. */
async function template(): Promise<string> {
  const hash = createHash('sha256').update(await readFile(join(ROOT, 'backend/package.json')));
  for (const name of await readdir(MIGRATIONS)) hash.update(await readFile(join(MIGRATIONS, name)));
  const folder = join(CACHE, hash.digest('hex').slice(0, 16));
  if (existsSync(folder)) return folder;

  await mkdir(CACHE, { recursive: true });
  const draft = await mkdtemp(`${folder}-`);
  await (await startServer({ DATA_DIR: draft, PORT: '0', LOG_LEVEL: 'error' })).close();
  // The move fails when another test file got there first.
  await rename(draft, folder).catch(() => remove(draft));
  return folder;
}

async function administer(serverUrl: string, statement: string) {
  const client = new Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings for an empty database of one's own: on `serverUrl` if there is one, else embedded. */
export async function freshStorage(serverUrl = process.env.TEST_DATABASE_URL) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'sternlight-'));
  if (!serverUrl) {
    await cp(await template(), DATA_DIR, { recursive: true });
    return { env: { DATA_DIR }, discard: () => remove(DATA_DIR) };
  }
  const name = `sternlight_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `CREATE DATABASE ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(serverUrl), { pathname: name }).href },
    async discard() {
      await administer(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      await remove(DATA_DIR);
    },
  };
}
