import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { launchServer } from '../../dev/server.ts';
import { accountsOn } from '../support/accounts.ts';
import { succeeded } from '../support/client.ts';
import { upload } from '../support/files.ts';
import { idsOf, lifejacket, stocking } from '../support/stock.ts';
import { outcome } from '../support/scenes.ts';
import { freshStorage } from '../support/storage.ts';
import { CATAMARAN, pull, push, put, seenBy } from '../support/sync.ts';
import { startCluster } from './cluster.ts';

let cluster, storage, servers;

beforeAll(async () => {
  cluster = await startCluster();
  storage = await freshStorage(cluster.url);
  const settings = { ...storage.env, TRUST_PROXY: '1' };
  servers = await Promise.all([launchServer(settings), launchServer(settings)]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await storage.discard().finally(cluster.discard);
});

/** A fleet manager with a vessel. `at(n)` is that one session, at each process in turn. */
async function newFleet() {
  const manager = await accountsOn(servers[0]).signUp();
  const at = (index) => accountsOn(servers[index % 2]).as(manager.accessToken);
  return { manager, at, vesselId: await put(at(0), 'vessels', CATAMARAN) };
}

async function expectPushToWakePull({ at, vesselId }) {
  const { cursor } = await pull(at(1));
  let page;
  void at(1)
    .get(`/sync/pull?since=${cursor}&wait=120`)
    .then(({ body }) => (page = body));
  await sleep(1000);
  expect(page).toBeUndefined();

  const id = await put(at(0), 'safetyItems', lifejacket(vesselId));

  await expect.poll(() => page?.records, { timeout: 30_000 }).toMatchObject([{ id }]);
}

test('a reader misses no row while 20 writers push to two processes', async () => {
  const { manager, at, vesselId } = await newFleet();
  const writers = await Promise.all(
    Array.from({ length: 20 }, (_, index) =>
      accountsOn(servers[index % 2]).join(manager, { role: 'engineer', vesselIds: [vesselId] }),
    ),
  );
  let { cursor } = await pull(manager);
  const [written, read] = [[], []];
  let [busy, pulls] = [true, 0];

  async function write(writer) {
    for (let round = 0; round < 15; round++) {
      const changes = stocking(vesselId, 1 + (round % 4));
      expect(await push(writer, ...changes)).toMatchObject([{ outcome: 'applied' }]);
      written.push(...changes);
    }
  }
  async function readOn() {
    const page = await pull(at(pulls++), cursor);
    read.push(...page.records);
    cursor = page.cursor;
  }
  const writing = Promise.all(writers.map(write)).finally(() => (busy = false));
  while (busy) await readOn();
  await writing;
  await readOn();

  expect(pulls).toBeGreaterThan(5);
  expect(idsOf(read)).toEqual(idsOf(written));
});

test('an operation sent to both processes at once is applied once', async () => {
  const { at, vesselId } = await newFleet();
  const changes = stocking(vesselId, 3);

  const [first, second] = await Promise.all([push(at(0), ...changes), push(at(1), ...changes)]);

  expect(second).toEqual(first);
  expect(idsOf(await seenBy(at(0), 'safetyItems'))).toEqual(idsOf(changes));
});

test('a push to one process wakes a pull that waits on the other', async () => {
  await expectPushToWakePull(await newFleet());
});

test('a file uploaded to one process downloads from the other', async () => {
  const { manager, at } = await newFleet();
  const { body } = await upload(servers[0], manager, samplePdf('Radar'));

  expect(await succeeded(at(1).get(`/files/${body.fileKey}`))).toBe(String(samplePdf('Radar')));
});

test('wrong passwords count across processes, by the address that the proxy saw', async () => {
  const { manager, at } = await newFleet();
  const logIn = (index, password, forwarded) =>
    outcome(
      at(index).post(
        '/auth/login',
        { email: manager.email, password },
        { 'x-forwarded-for': forwarded },
      ),
    );

  // The caller writes the first address, and the proxy adds the last.
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, index) =>
      logIn(index, 'guess', `192.0.2.${index}, 203.0.113.7`),
    ),
  );

  expect(guesses.filter((each) => each === '401 wrong_credentials')).toHaveLength(10);
  expect(guesses.filter((each) => each === '429 rate_limited')).toHaveLength(4);
  expect(await logIn(0, manager.password, '203.0.113.8')).toBe('200');
});

test.each([
  ['is shut down', 'fast'],
  ['crashes', 'immediate'],
])('when the database %s mid-push, both say so and then recover unaided', async (_, mode) => {
  const fleet = await newFleet();
  const { at, vesselId } = fleet;
  const sent = [];
  async function pushUntilRefused(index) {
    for (;;) {
      const changes = stocking(vesselId, 20);
      sent.push(...changes);
      const answer = await outcome(at(index).post('/sync/push', { changes }));
      if (answer !== '200') return { answer, changes };
    }
  }
  const pushing = Promise.all([0, 1, 2, 3, 4, 5].map(pushUntilRefused));
  const health = () => Promise.all([0, 1].map((index) => outcome(at(index).get('/health'))));
  await expect.poll(() => sent.length, { timeout: 30_000 }).toBeGreaterThan(200);

  await cluster.stop(mode);
  const [refused, meanwhile] = [await pushing, await health()];
  await cluster.start();

  expect(new Set([...refused.map(({ answer }) => answer), ...meanwhile])).toEqual(
    new Set(['503 unavailable']),
  );
  expect(await health()).toEqual(['200', '200']);
  for (const { changes } of refused) await push(at(0), ...changes);
  expect(idsOf(await seenBy(at(1), 'safetyItems'))).toEqual(idsOf(sent));
  await expectPushToWakePull(fleet);
});
