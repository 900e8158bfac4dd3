import { expect, onTestFinished, test } from 'vitest';
import { outcome } from '../support/scenes.ts';
import { startTestServer } from '../support/server.ts';
import { idsOf, stocking } from '../support/stock.ts';
import { CATAMARAN, put, seenBy } from '../support/sync.ts';

test('a statement that fails amid a long push undoes all of it, and its cause is the answer', async () => {
  const server = await startTestServer({ LOG_LEVEL: 'silent' });
  onTestFinished(server.close);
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
