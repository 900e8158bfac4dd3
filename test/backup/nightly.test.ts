import { mkdir, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SchedulerRegistry } from '@nestjs/schedule';
import { expect, onTestFinished, test, vi } from 'vitest';
import { backUp } from '../../backend/src/backup/back-up.ts';
import { verifyBackup } from '../../backend/src/backup/manifest.ts';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { upload } from '../support/files.ts';
import { scratchFolder } from '../support/folders.ts';
import { startTestServer } from '../support/server.ts';

vi.setConfig({ testTimeout: 240_000 });

async function serverWithFile(settings = {}) {
  const server = await startTestServer({ DATABASE_URL: '', SMTP_URL: '', ...settings });
  onTestFinished(server.close);
  const { body } = await upload(server, await server.signUp(), samplePdf('Radar'));
  return { server, fileKey: body.fileKey };
}

test('each night adds one backup, which shares sound files with the last and pushes out the oldest', async () => {
  const BACKUP_DIR = await scratchFolder();
  const { server, fileKey } = await serverWithFile({ BACKUP_DIR, BACKUP_KEEP: '2' });
  const job = server.app.get(SchedulerRegistry).getCronJob('backup');
  await job.stop();
  onTestFinished(() => void vi.useRealTimers());
  const night = (day) => join(BACKUP_DIR, `nightly-2090-03-0${day}`);
  const copyOf = (day) => join(night(day), 'files', fileKey);
  async function strike(day, hour) {
    vi.setSystemTime(new Date(2090, 2, day, hour));
    await job.fireOnTick();
    return (await readdir(BACKUP_DIR)).map((name) => join(BACKUP_DIR, name));
  }
  const ownFolder = join(BACKUP_DIR, 'before-refit');
  await mkdir(ownFolder);

  expect(await strike(1, 3)).toContain(night(1));
  expect(await strike(2, 2)).not.toContain(night(2));
  // A kill left this half-made, and the machine was off until the afternoon.
  await mkdir(join(night(2), 'files'), { recursive: true });
  expect(await strike(2, 15)).toEqual([ownFolder, night(1), night(2)]);
  expect((await stat(copyOf(2))).ino).toBe((await stat(copyOf(1))).ino);

  await writeFile(copyOf(2), 'decayed');
  expect(await strike(3, 3)).toEqual([ownFolder, night(2), night(3)]);
  expect(Object.keys((await verifyBackup(night(3))).files)).toEqual([fileKey]);
});

test('a file that has gone from the disk is named, and the rest is still backed up', async () => {
  const [{ server, fileKey }, backup] = [await serverWithFile(), await scratchFolder()];
  await rm(join(server.env.DATA_DIR, 'files', fileKey));

  await backUp(server.env, backup);

  expect(await verifyBackup(backup)).toMatchObject({ missingFiles: [fileKey] });
});

test('a running server hands its database only to those who can read its folder', async () => {
  const { server } = await serverWithFile();
  const path = join(server.env.DATA_DIR, 'dump-address');
  const { origin, hostname, pathname } = new URL(await readFile(path, 'utf8'));

  expect(hostname).toBe('127.0.0.1');
  expect((await stat(path)).mode & 0o077).toBe(0);
  for (const url of [origin, `${origin}/${'0'.repeat(64)}`, server.url + pathname]) {
    expect((await fetch(url)).status).toBe(404);
  }
});
