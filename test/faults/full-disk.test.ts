import { spawnSync } from 'node:child_process';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { creating } from '@sternlight/domain';
import { expect, onTestFinished, test } from 'vitest';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { launchServer, runCommand } from '../../dev/server.ts';
import { accountsOn } from '../support/accounts.ts';
import { upload } from '../support/files.ts';
import { scratchFolder } from '../support/folders.ts';
import { idsOf, lifejacket, stocking } from '../support/stock.ts';
import { outcome } from '../support/scenes.ts';
import { CATAMARAN, deviceOf, put, seenBy } from '../support/sync.ts';

const MIB = 1024 * 1024;

test('a full disk refuses writes clearly, still serves reads, and needs no restart', async ({
  skip,
}) => {
  const disk = await scratchFolder();
  const mounted = spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=180m', 'tmpfs', disk]);
  skip(mounted.status !== 0, 'Mounting a small disk takes root, on Linux.');
  onTestFinished(() => void spawnSync('umount', [disk]));
  const [DATA_DIR, clutter] = [join(disk, 'data'), join(disk, 'clutter')];
  await writeFile(clutter, Buffer.alloc(50 * MIB));
  const server = await launchServer({ DATA_DIR });
  onTestFinished(() => server.stop());
  const marta = await accountsOn(server).signUp();
  const vesselId = await put(marta, 'vessels', CATAMARAN);
  const phone = await deviceOf(server, marta);
  const saved = [];

  const uploadManual = () =>
    outcome(upload(server, marta, samplePdf(crypto.randomUUID(), 1, 3 * MIB)));
  async function pushStock() {
    const changes = stocking(vesselId, 500);
    const answer = await outcome(marta.post('/sync/push', { changes }));
    if (answer === '200') saved.push(...changes);
    return answer;
  }
  async function untilRefused(write) {
    const answer = await write();
    return answer.startsWith('2') ? untilRefused(write) : answer;
  }

  // The server's own writes stop short of the end, so people can still sign in.
  expect(await uploadManual()).toBe('201');
  expect(await untilRefused(uploadManual)).toBe('507 storage_full');
  expect(await untilRefused(pushStock)).toBe('507 storage_full');
  await accountsOn(server).logIn(marta);
  expect(await runCommand({ DATA_DIR }, 'backup', join(disk, 'backup'))).toEqual({
    ok: false,
    output: expect.stringMatching(/^There is not enough free space/),
  });
  expect(await readdir(join(disk, 'backup'))).toEqual([]);

  // Another program takes the very last byte.
  await expect(writeFile(clutter, Buffer.alloc(180 * MIB))).rejects.toThrow('ENOSPC');
  const queued = creating('safetyItems', crypto.randomUUID(), lifejacket(vesselId));
  await phone.save([queued]);
  await expect(phone.sync()).rejects.toThrow('The server has run out of storage space.');
  expect(idsOf(await seenBy(marta, 'safetyItems'))).toEqual(idsOf(saved));
  expect(await runCommand({ DATA_DIR }, 'backup', await scratchFolder())).toMatchObject({
    ok: true,
  });

  await rm(clutter);
  await phone.sync();
  expect(await uploadManual()).toBe('201');
  await server.stop('SIGKILL').then(server.start);
  expect(idsOf(await seenBy(marta, 'safetyItems'))).toEqual(idsOf([...saved, queued]));
});
