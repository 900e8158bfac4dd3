import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../backend/src/backup/back-up.ts';
import { restore } from '../../backend/src/backup/restore.ts';
import { STORED_SERVER } from '../../dev/stored.ts';
import { accountsOn } from '../support/accounts.ts';
import { expectBackupOfOneMoment } from '../support/busyBackup.ts';
import { rowsIn, scratchFolder } from '../support/folders.ts';
import { startTestServer } from '../support/server.ts';
import { freshStorage } from '../support/storage.ts';
import { CATAMARAN, put, seenBy } from '../support/sync.ts';

test('a fleet moves from the embedded database to PostgreSQL and back, row for row', async () => {
  const folder = await scratchFolder();
  const postgres = await freshStorage();
  onTestFinished(postgres.discard);
  async function passThrough(storage, backup, name) {
    await restore(storage, backup);
    await backUp(storage, join(folder, name));
    return join(folder, name);
  }

  const first = await passThrough({ DATA_DIR: join(folder, 'old') }, STORED_SERVER, 'first');
  const second = await passThrough(postgres.env, first, 'second');
  const third = await passThrough({ DATA_DIR: join(folder, 'new') }, second, 'third');

  expect(await rowsIn(second)).toEqual(await rowsIn(first));
  expect(await rowsIn(third)).toEqual(await rowsIn(first));
  expect(await readdir(join(third, 'files'))).toEqual(await readdir(join(STORED_SERVER, 'files')));
});

test('a backup of a busy PostgreSQL shows one moment', expectBackupOfOneMoment);

test('a restore waits for servers to stop and to be told to replace, and keeps the old tables', async () => {
  const [server, backup] = [await startTestServer(), await scratchFolder()];
  onTestFinished(server.close);
  const marta = await server.signUp();
  await put(marta, 'vessels', CATAMARAN);
  await backUp(server.env, backup);
  await put(marta, 'vessels', { ...CATAMARAN, name: 'Petrel' });
  let keptIn;

  await expect(restore(server.env, backup, { replace: true })).rejects.toThrow('Stop every server');
  await server.restart(async () => {
    await expect(restore(server.env, backup)).rejects.toThrow('add --replace');
    ({ keptIn } = await restore(server.env, backup, { replace: true }));
  });

  const again = await accountsOn(server).logIn(marta);
  await put(again, 'vessels', { ...CATAMARAN, name: 'Skua' });
  expect(await seenBy(again, 'vessels')).toMatchObject([{ name: 'Halcyon' }, { name: 'Skua' }]);
  const kept = `SELECT name FROM ${keptIn.split(' ').at(-1)}.vessels ORDER BY name`;
  expect(await server.database.query(kept)).toEqual([{ name: 'Halcyon' }, { name: 'Petrel' }]);
  const repeats = 'SELECT arrival FROM operations GROUP BY arrival HAVING count(*) > 1';
  expect(await server.database.query(repeats)).toEqual([]);
});
