import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../dev/server.ts';
import { accountsOn } from '../support/accounts.ts';
import { scratchFolder } from '../support/folders.ts';
import { outcome } from '../support/scenes.ts';
import { CATAMARAN, put, seenBy } from '../support/sync.ts';

const ROOT = join(import.meta.dirname, '../..');
const [PATH, HOME] = [process.env.PATH, process.env.HOME];

const npm = (cwd, ...words) => promisify(execFile)('npm', [...words, '--loglevel=error'], { cwd });
const filesIn = async (...path) => (await readdir(join(...path), { recursive: true })).sort();

/** Gives the function that stops it as Ctrl-C would, with a signal to npx and the server both. */
async function npxSternlight(cwd, PORT) {
  const child = spawn('npx', ['--no', 'sternlight'], {
    cwd,
    env: { PATH, HOME, PORT, npm_config_offline: 'true', npm_config_update_notifier: 'false' },
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let running = true;
  const closed = once(child, 'close').finally(() => (running = false));
  const stop = async () => {
    if (running) process.kill(-child.pid, 'SIGINT');
    await closed;
  };
  onTestFinished(stop);
  const said = await Promise.race([once(child.stdout, 'data'), closed]);
  expect(String(said)).toContain('Sternlight is running at');
  return stop;
}

test('the packed package, installed in an empty folder, runs server and web app', async () => {
  const [shelf, folder] = [await scratchFolder(), await scratchFolder()];
  await npm(ROOT, 'pack', '--pack-destination', shelf);
  await npm(
    folder,
    'install',
    '--prefix',
    folder,
    '--prefer-offline',
    join(shelf, ...(await readdir(shelf))),
  );

  const installed = join(folder, 'node_modules/sternlight');
  const ours = (await filesIn(installed)).filter(
    (path) => !/^node_modules\/(?!@sternlight)/.test(path),
  );
  expect(ours.filter((path) => /(^|\/)(dev|test|bench|src)\/|\.test\./.test(path))).toEqual([]);
  expect(
    (await readdir(join(folder, 'node_modules'))).filter((name) => /^@?(expo|react)\b/.test(name)),
  ).toEqual([]);
  expect(await filesIn(installed, 'mobile/dist')).toEqual(await filesIn(ROOT, 'mobile/dist'));

  const port = await freePort();
  const stop = await npxSternlight(folder, port);
  const marta = await accountsOn({ url: `http://127.0.0.1:${port}` }).signUp();
  await put(marta, 'vessels', CATAMARAN);
  await stop();
  await npxSternlight(folder, port);

  expect(await seenBy(marta, 'vessels')).toMatchObject([{ name: 'Halcyon' }]);
  const page = await marta.get('/fleet', { accept: 'text/html' });
  const scripts = [...page.body.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  expect(scripts.join()).toContain('/_expo/');
  for (const path of [...scripts, '/sw.js']) expect(await outcome(marta.get(path))).toBe('200');
});
