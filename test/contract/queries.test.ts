import { afterAll, beforeAll, expect, test } from 'vitest';
import { LedgerService } from '../../backend/src/sync/ledger.service.ts';
import { sourceOver } from '../../dev/stand-in/query.ts';
import { startTestServer } from '../support/server.ts';
import { CATAMARAN, deviceOf, put, seenBy } from '../support/sync.ts';

let server;
let sources;

beforeAll(async () => {
  server = await startTestServer();
  const manager = await server.signUp();
  const vesselId = await put(manager, 'vessels', CATAMARAN);
  const add = (title, engine, lastDoneAt, intervalDays, more = {}) =>
    put(
      manager,
      'maintenanceTasks',
      { vesselId, title, engine, lastDoneAt, intervalDays, critical: title === 'A' },
      more,
    );
  await add('A', 'Port', '2026-01-01', 100);
  await add('B', 'Port', '2026-03-01', 9);
  await add('C', 'Port', '2026-03-01', 30);
  await add('D', null, '2026-02-01', 20);
  await add('E', 'Starboard', null, 1);
  await add('F', 'Port', '2026-04-01', 5, { deleted: true });

  const tasks = await seenBy(manager, 'maintenanceTasks');
  sources = {
    SQLite: (await deviceOf(server, manager)).replica,
    PostgreSQL: server.app.get(LedgerService).records(manager.member.orgId),
    memory: sourceOver(() => tasks),
  };
});
afterAll(() => server.close());

test.each([
  ['ABCDE', {}],
  ['ABCDEF', { withDeleted: true }],
  ['ABCE', { where: { engine: ['Port', 'Starboard'] } }],
  ['', { where: { engine: [] } }],
  ['D', { where: { engine: null } }],
  ['A', { where: { critical: true, engine: undefined } }],
  ['C', { where: { intervalDays: 30 } }],
  ['AD', { range: { field: 'lastDoneAt', to: '2026-02-01' } }],
  ['BCD', { range: { field: 'intervalDays', from: 9, to: 30 } }],
  ['BCD', { greatest: { of: 'lastDoneAt', per: 'engine' } }],
  ['EBDCA', { orderBy: 'intervalDays' }],
  ['ACD', { orderBy: 'intervalDays', descending: true, limit: 3 }],
])('every store finds "%s" for %j', async (expected, query) => {
  for (const [name, source] of Object.entries(sources)) {
    const titles = (await source.find('maintenanceTasks', query)).map(({ title }) => title);
    expect((query.orderBy ? titles : titles.sort()).join(''), name).toBe(expected);
  }
});
