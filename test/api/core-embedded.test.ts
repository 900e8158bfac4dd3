import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SchedulerRegistry } from '@nestjs/schedule';
import { startServer } from '@sternlight/backend';
import { DataSource } from 'typeorm';
import { expect, test, vi, type TestContext } from 'vitest';
import { freshStorage } from '../support/storage.ts';

vi.mock('node:worker_threads', async (original) => {
  const threads = await original<typeof import('node:worker_threads')>();
  const execArgv = ['--require', join(import.meta.dirname, '../support/fsync-tally.cjs')];
  class Worker extends threads.Worker {
    constructor(script, options) {
      super(script, { ...options, execArgv });
    }
  }
  return { ...threads, Worker };
});

async function embeddedFolder({ onTestFinished }: TestContext) {
  const { env, discard } = await freshStorage('');
  onTestFinished(discard);
  async function start() {
    const { app, close } = await startServer({ ...env, PORT: '0', LOG_LEVEL: 'error' });
    onTestFinished(close);
    return { app, database: app.get(DataSource) };
  }
  return { folder: env.DATA_DIR, start };
}

test('a commit reaches the disk before it is acknowledged', async (context) => {
  const { folder, start } = await embeddedFolder(context);
  const tally = join(folder, 'fsyncs');
  vi.stubEnv('FSYNC_TALLY', tally);
  const { database } = await start().finally(vi.unstubAllEnvs);
  await database.query('CREATE TABLE notes (line text)');
  await writeFile(tally, '');

  await database.query(`INSERT INTO notes VALUES ('oil changed')`);

  expect(await readFile(tally, 'utf8')).toContain('fsync');
});

test('of overlapping transactions, exactly those that commit leave rows', async (context) => {
  const { database } = await (await embeddedFolder(context)).start();
  await database.query('CREATE TABLE numbers (n integer)');

  await Promise.allSettled(
    [1, 2, 3, 4].map((n) =>
      database.transaction(async (manager) => {
        await manager.query('INSERT INTO numbers VALUES ($1)', [n]);
        await manager.query('SELECT 1 / ($1::integer % 2)', [n]);
      }),
    ),
  );

  expect(await database.query('SELECT n FROM numbers ORDER BY n')).toEqual([{ n: 1 }, { n: 3 }]);
});

test('the scheduled jobs run, and give back the space of dead rows', async (context) => {
  const { app, database } = await (await embeddedFolder(context)).start();
  await database.query(
    `INSERT INTO rate_counters SELECT n, 1, 'yesterday' FROM generate_series(1, 5000) n`,
  );
  const jobs = app.get(SchedulerRegistry);

  for (const job of jobs.getCronJobs().values()) await job.fireOnTick();
  await expect.poll(() => database.query('SELECT * FROM rate_counters LIMIT 1')).toEqual([]);
  await jobs.getCronJob('vacuum').fireOnTick();

  const [{ bytes }] = await database.query(`SELECT pg_relation_size('rate_counters') AS bytes`);
  expect(Number(bytes)).toBe(0);
});

test('replies that have been sent are not kept in memory', async (context) => {
  const { database } = await (await embeddedFolder(context)).start();
  const readMegabytes = async (count) => {
    while (count--) await database.query(`SELECT repeat('x', 1000000)`);
    return process.memoryUsage.rss() / 1e6;
  };

  const before = await readMegabytes(100);

  expect((await readMegabytes(600)) - before).toBeLessThan(300);
});

test('a second server is kept out of a folder in use', async (context) => {
  const { start } = await embeddedFolder(context);
  await start();

  await expect(start()).rejects.toThrow('Another Sternlight is using');
});

test('after a kill the server starts by itself, with the last commit', async (context) => {
  const { folder, start } = await embeddedFolder(context);
  const script = join(import.meta.dirname, '../support/embedded-writer.ts');
  const writer = fork(script, [folder], { execArgv: ['--import', 'tsx'] });
  await once(writer, 'message');
  writer.kill('SIGKILL');
  await once(writer, 'exit');

  const { database } = await start();

  expect(await database.query('SELECT * FROM last_words')).toEqual([{ said: 'committed' }]);
});
