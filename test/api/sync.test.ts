import { unpackReply } from '@sternlight/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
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

test('the push of an organisation that the statistics do not know reads only the rows it names', async () => {
  async function stocked(count) {
    const manager = await server.signUp();
    const vesselId = await put(manager, 'vessels', CATAMARAN);
    const stock = () => push(manager, ...stocking(vesselId, count));
    await stock();
    return stock;
  }
  await stocked(2000);
  await server.database.query('ANALYZE');
  const stockAgain = await stocked(200);
  const lookups = [];
  server.database.subscribers.push({
    beforeQuery: (sent) => void (/wanted.*"safety_items"/s.test(sent.query) && lookups.push(sent)),
  });

  await stockAgain();

  const [{ query, parameters }] = lookups;
  const plan = await server.database.query(`EXPLAIN ANALYZE ${query}`, parameters);
  expect(JSON.stringify(plan)).not.toContain('Rows Removed');
});
