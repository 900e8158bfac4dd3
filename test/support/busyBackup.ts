import { expect, onTestFinished } from 'vitest';
import { backUp } from '../../backend/src/backup/back-up.ts';
import { rowsIn, scratchFolder } from './folders.ts';
import { idsOf, stocking } from './stock.ts';
import { startTestServer } from './server.ts';
import { CATAMARAN, push, put } from './sync.ts';

/** Backs up a server that is taking writes. Its counter, its log and its records must agree. */
export async function expectBackupOfOneMoment() {
  const [server, backup] = [await startTestServer(), await scratchFolder()];
  onTestFinished(server.close);
  const marta = await server.signUp();
  const vesselId = await put(marta, 'vessels', CATAMARAN);
  await push(marta, ...stocking(vesselId, 1200));
  let busy = true;
  async function write() {
    while (busy) await push(marta, ...stocking(vesselId, 2));
  }

  await Promise.all([write(), write(), backUp(server.env, backup).finally(() => (busy = false))]);

  const tables = await rowsIn(backup);
  const [[ledger], history, items] = ['ledgers', 'history', 'safety_items'].map((name) =>
    tables[name].map((row) => JSON.parse(row)),
  );
  const logged = history
    .flatMap(({ entries }) => JSON.parse(entries))
    .flatMap(({ effects }) => effects);
  expect(idsOf(items)).toEqual(idsOf(logged.filter(({ table }) => table === 'safetyItems')));
  expect(Math.max(...items.map(({ seq }) => seq))).toBe(ledger.head);
}
