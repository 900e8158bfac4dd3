import { randomUUID } from 'node:crypto';
import { unpackReply, unpackResults } from '@sternlight/domain';
import { Client } from 'pg';
import { v7 as timeOrdered } from 'uuid';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { outcome } from '../support/scenes.ts';
import { startTestServer } from '../support/server.ts';
import { idsOf, stocking } from '../support/stock.ts';
import { CATAMARAN, change, push, put, seenBy } from '../support/sync.ts';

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

test('packed results keep only the stamps of what was applied, and say all that plain ones do', async () => {
  const marta = await server.signUp();
  const vessel = (opId, more = {}) => change('vessels', { ...CATAMARAN, ...more }, { opId });
  const changes = [vessel('a'), vessel('b', { name: '' }), vessel('a'), vessel('c'), vessel('d')];

  const { results } = (await marta.post('/sync/push', { changes, packed: true })).body;
  const [a, b, c, d] = await push(marta, ...changes);

  expect(results).toEqual([a.stamp, b, c.stamp, d]);
  expect(unpackResults(results, changes)).toEqual([a, b, c, d]);
});

test('an alias cannot pass for one of the server’s own marks, and so hide a restore', async () => {
  const marta = await server.signUp();
  const { mark: alias } = (await marta.get('/sync/pull')).body;

  expect(await outcome(marta.post('/sync/push', { changes: [], alias }))).toBe('400 invalid');
});

test('the answers to a long queue take a few rows', async () => {
  const marta = await server.signUp();
  const vesselId = await put(marta, 'vessels', CATAMARAN);
  const changes = stocking(vesselId, 1000).map((each) => ({ ...each, opId: timeOrdered() }));

  await push(marta, ...changes);

  const rows = await server.database.query(
    'SELECT FROM operations WHERE "memberId" = $1 UNION ALL SELECT FROM receipts WHERE "memberId" = $1',
    [marta.member.id],
  );
  expect(rows.length).toBeLessThan(50);
});

test('keys that could reach a prototype are taken out of a request, at any depth', async () => {
  const marta = await server.signUp();
  const heldWith = async (key) => {
    const sent = change('vessels', { name: [{ kept: 1, [key]: {} }] }, { opId: key });
    await push(marta, sent);
    const held = 'SELECT changes FROM operations WHERE "opId" = $1';
    return JSON.parse((await server.database.query(held, [key]))[0].changes)[0].fields.name[0];
  };

  for (const key of ['__proto__', 'prototype', 'constructor'])
    expect(Object.keys(await heldWith(key))).toEqual(['kept']);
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

/** A new organisation, and the way to push so many more safety items to it, each with a service. */
async function newStock() {
  const manager = await server.signUp();
  const vesselId = await put(manager, 'vessels', CATAMARAN);
  const serviceOf = ({ id }) => change('safetyServices', { itemId: id, doneAt: '2026-03-01' });
  return async (count) => {
    const items = stocking(vesselId, count);
    await push(manager, ...items);
    await push(manager, ...items.map(serviceOf));
  };
}

/** How the connections that serve one more item look it up by its id, and its services by a field. */
async function lookupPlan(stock) {
  const spy = vi.spyOn(Client.prototype, 'query');
  await stock(1);
  const [calls, connections] = [[...spy.mock.calls], [...spy.mock.contexts]];
  spy.mockRestore();
  const plans = [/"safety_items" WHERE id/, /wanted.*"safety_services"/s].map(async (lookup) => {
    const turn = calls.findIndex(([{ text }]) => lookup.test(text));
    const [{ name, values }] = calls[turn];
    const plan = await connections[turn].query(
      `EXPLAIN ANALYZE EXECUTE ${name}('${values[0]}', '{${randomUUID()}}')`,
    );
    return plan.rows;
  });
  return JSON.stringify(await Promise.all(plans));
}

test('a lookup that was planned for a tiny table reads only the rows it names once that has grown', async () => {
  const stock = await newStock();
  await server.database.query('TRUNCATE safety_items, safety_services');
  await stock(1);
  await server.database.query('VACUUM ANALYZE safety_items, safety_services');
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
