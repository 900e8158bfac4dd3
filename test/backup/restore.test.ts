import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { creating } from '@sternlight/domain';
import { expect, onTestFinished, test } from 'vitest';
import { backUp } from '../../backend/src/backup/back-up.ts';
import { restore } from '../../backend/src/backup/restore.ts';
import { writeBackup } from '../../backend/src/backup/write.ts';
import { openDeviceDatabase } from '../../dev/device.ts';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { runCommand } from '../../dev/server.ts';
import { STORED_SERVER } from '../../dev/stored.ts';
import { accountsOn } from '../support/accounts.ts';
import { expectBackupOfOneMoment } from '../support/busyBackup.ts';
import { upload } from '../support/files.ts';
import { scratchFolder } from '../support/folders.ts';
import { lifejacket } from '../support/stock.ts';
import { outcome } from '../support/scenes.ts';
import { startTestServer } from '../support/server.ts';
import { freshStorage } from '../support/storage.ts';
import { CATAMARAN, deviceOf, put, seenBy } from '../support/sync.ts';

const SLOW = { timeout: 240_000 };

test(
  'work done after a backup comes back from the device once the server is restored',
  SLOW,
  async () => {
    const [server, backup] = [await startTestServer(), await scratchFolder()];
    onTestFinished(server.close);
    const marta = await server.signUp();
    const vesselId = await put(marta, 'vessels', CATAMARAN);
    const { fileKey } = (await upload(server, marta, samplePdf('Radar'))).body;
    const database = await openDeviceDatabase();
    const phone = await deviceOf(server, marta, { database });
    const names = ['Before\u2028"Тест"\\', 'Lost by the server', 'Never sent'];
    const add = (name) =>
      phone.save([creating('safetyItems', crypto.randomUUID(), { ...lifejacket(vesselId), name })]);

    await add(names[0]).then(() => phone.sync());
    expect(await runCommand(server.env, 'backup', backup)).toMatchObject({ ok: true });
    await add(names[1]).then(() => phone.sync());
    await add(names[2]);
    await server.restart(async () => {
      await rm(join(server.env.DATA_DIR, 'postgres/global'), { recursive: true, force: true });
      await rm(join(server.env.DATA_DIR, 'files'), { recursive: true });
      expect(await runCommand(server.env, 'restore', backup, '--replace')).toEqual({
        ok: true,
        output: expect.stringContaining('Recheck Members'),
      });
    });

    expect(await outcome(marta.get('/sessions'))).toBe('401 unauthenticated');
    expect(await outcome(server.post('/auth/refresh', { refreshToken: marta.refreshToken }))).toBe(
      '401 session_ended',
    );
    const again = await accountsOn(server).logIn(marta);
    const onServer = async () => (await seenBy(again, 'safetyItems')).map(({ name }) => name);
    expect(await onServer()).toEqual([names[0]]);
    expect((await again.get(`/files/${fileKey}`)).body).toBe(String(samplePdf('Radar')));

    const { replica } = await deviceOf(server, again, { database });
    expect(await onServer()).toEqual(names);
    expect(await replica.outbox.counts()).toEqual({ waiting: 0, held: 0 });
  },
);

test('a backup of a running, busy server shows one moment', SLOW, expectBackupOfOneMoment);

test('a backup is refused where there is no database, or its folder is in use', async () => {
  const [folder, { env, discard }] = [await scratchFolder(), await freshStorage('')];
  onTestFinished(discard);
  await writeFile(join(folder, 'manifest.json'), 'mine');

  await expect(backUp({ DATA_DIR: join(folder, 'typo') }, folder)).rejects.toThrow(
    'no Sternlight database',
  );
  await expect(backUp(env, folder)).rejects.toThrow('is not empty');
  expect(await readdir(folder)).toEqual(['manifest.json']);
});

test('data is left as it is by a restore that is unasked, too early or too new', SLOW, async () => {
  const [server, newer] = [await startTestServer(), await scratchFolder()];
  onTestFinished(server.close);
  const marta = await server.signUp();
  await writeBackup(newer, {
    dump: ['"migrations"\n{"id":1,"name":"Unknown9999999999999"}\n'],
    dataDir: newer,
  });

  await expect(restore(server.env, STORED_SERVER, { replace: true })).rejects.toThrow(
    /is using.*Stop/,
  );
  await server.restart(async () => {
    await expect(restore(server.env, STORED_SERVER)).rejects.toThrow('add --replace');
    await expect(restore(server.env, newer, { replace: true })).rejects.toThrow('newer Sternlight');
  });

  expect(await outcome(marta.get('/sessions'))).toBe('200');
});

const aFileIn = async (backup) => join(backup, 'files', (await readdir(join(backup, 'files')))[0]);
const rewrite = async (path, from, to) =>
  writeFile(path, (await readFile(path, 'utf8')).replace(from, to));

test.each([
  ['a cut database', 'damaged', (backup) => truncate(join(backup, 'database.jsonl.gz'), 900)],
  ['a changed file', 'damaged', async (backup) => rewrite(await aFileIn(backup), 'PDF', 'PDG')],
  ['a lost file', 'damaged', async (backup) => rm(await aFileIn(backup))],
  ['no manifest', 'not a finished backup', (backup) => rm(join(backup, 'manifest.json'))],
  [
    'a path for a key',
    'damaged',
    (backup) => rewrite(join(backup, 'manifest.json'), /"(\w{64})":/, '"../files/$1":'),
  ],
  [
    'a later format',
    'newer',
    (backup) => rewrite(join(backup, 'manifest.json'), '"version": 1', '"version": 2'),
  ],
])('a backup with %s is refused before anything is written', async (_, refusal, damage) => {
  const folder = await scratchFolder();
  const [backup, DATA_DIR] = [join(folder, 'backup'), join(folder, 'data')];
  await cp(STORED_SERVER, backup, { recursive: true });
  await damage(backup);

  await expect(restore({ DATA_DIR }, backup, { replace: true })).rejects.toThrow(refusal);
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('a backup whose dump breaks off leaves nothing that could pass for one', async () => {
  const folder = await scratchFolder();
  async function* dump() {
    yield '"migrations"\n';
    throw new Error('Connection terminated');
  }

  await expect(writeBackup(folder, { dump: dump(), dataDir: folder })).rejects.toThrow(
    'Connection terminated',
  );
  expect(await readdir(folder)).toEqual([]);
});
