import { randomUUID } from 'node:crypto';
import { unpackReply } from '@sternlight/domain';
import { Client } from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { outcome } from '../support/scenes.ts';
import { startTestServer } from '../support/server.ts';
import { idsOf, stocking } from '../support/stock.ts';
import { CATAMARAN, push, put, seenBy } from '../support/sync.ts';

let server;
beforeAll(async () => {
  server = await startTestServer({ LOG_LEVEL: 'silent' });
});
afterAll(() => server.close());

test('a packed page names each table’s fields once, and says all that a plain one does', async () => {
  const marta = await server.signUp();
  const vesselId = await put(marta, 'vessels', CATAMARAN);
  await marta.post('/sync/push', { changes: stocking(vesselId, 3) });

  const plain = (await marta.get('/sync/pull')).body;
  const packed = (await marta.get('/sync/pull?packed=1')).body;

  expect(Object.keys(packed.names)).toEqual(['organisations', 'members', 'vessels', 'safetyItems']);
  expect(packed.names.vessels.slice(0, 2)).toEqual(['name', 'imo']);
  expect(packed.rows.find(([, id]) => id === vesselId).slice(0, 7)).toEqual([
    'vessels',
    vesselId,
    expect.any(String),
    marta.member.id,
    false,
    'Halcyon',
    null,
  ]);
  expect(unpackReply(packed)).toEqual({ ...plain, serverTime: packed.serverTime });
});

test('a statement that fails amid a long push undoes all of it, and its cause is the answer', async () => {
  const marta = await server.signUp();
  const vesselId = await put(marta, 'vessels', CATAMARAN);
  const changes = Array.from({ length: 900 }, () => stocking(vesselId, 1)).flat();
  await server.database.query(`
    CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER no_room BEFORE INSERT ON safety_items FOR EACH ROW
    WHEN (new.id = '${changes[200].id}') EXECUTE FUNCTION no_room()`);

  expect(await outcome(marta.post('/sync/push', { changes }))).toBe('507 storage_full');
  expect(await seenBy(marta, 'safetyItems')).toEqual([]);

  await server.database.query('DROP FUNCTION no_room CASCADE');
  expect(await outcome(marta.post('/sync/push', { changes }))).toBe('200');
  expect(idsOf(await seenBy(marta, 'safetyItems'))).toEqual(idsOf(changes));
});

/** A new organisation, and the way to push so many more safety items to it. */
async function newStock() {
  const manager = await server.signUp();
  const vesselId = await put(manager, 'vessels', CATAMARAN);
  return (count) => push(manager, ...stocking(vesselId, count));
}

/** How the connection that serves one more push looks a safety item up. */
async function lookupPlan(stock) {
  const spy = vi.spyOn(Client.prototype, 'query');
  await stock(1);
  const turn = spy.mock.calls.findIndex(([{ text }]) => /wanted.*"safety_items"/s.test(text));
  const [[{ name, values }], connection] = [spy.mock.calls[turn], spy.mock.contexts[turn]];
  spy.mockRestore();
  const plan = await connection.query(
    `EXPLAIN ANALYZE EXECUTE ${name}('${values[0]}', '{${randomUUID()}}')`,
  );
  return JSON.stringify(plan.rows);
}

test('a lookup that was planned for a tiny table reads only the rows it names once that has grown', async () => {
  const stock = await newStock();
  await server.database.query('TRUNCATE safety_items');
  await stock(1);
  await server.database.query('VACUUM ANALYZE safety_items');
  for (let turn = 0; turn < 8; turn++) await stock(1);

  await stock(2000);

  expect(await lookupPlan(stock)).not.toContain('Rows Removed');
});

test('the push of an organisation that the statistics do not know reads only the rows it names', async () => {
  const known = await newStock();
  await known(2000);
  await server.database.query('ANALYZE');
  const stock = await newStock();

  for (let turn = 0; turn < 8; turn++) {
    await stock(200);
    expect(await lookupPlan(stock)).not.toContain('Rows Removed');
  }
});
