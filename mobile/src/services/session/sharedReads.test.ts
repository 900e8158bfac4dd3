import { expect, jest, test } from '@jest/globals';
import { SharedReads } from './sharedReads';

/** Each read gives the table as it was when the read began. */
function over(tables, mostRecords = undefined) {
  const find = jest.fn(async (table) => [...tables[table]]);
  return { find, reads: new SharedReads({ find }, mostRecords) };
}

test('a question is read once, and each caller gets a list of its own', async () => {
  const { find, reads } = over({ vessels: ['Halcyon', 'Aurora'] });
  const [first] = await Promise.all([reads.find('vessels'), reads.find('vessels')]);
  first.sort();

  expect(await reads.find('vessels')).toEqual(['Halcyon', 'Aurora']);
  expect(find).toHaveBeenCalledTimes(1);
  await reads.find('vessels', { limit: 1 });
  expect(find).toHaveBeenCalledTimes(2);
});

test('a change has its own table read again, and no other', async () => {
  const tables = { vessels: ['Halcyon'], faultLogs: [] };
  const { find, reads } = over(tables);
  await Promise.all([reads.find('vessels'), reads.find('faultLogs')]);

  tables.faultLogs.push('Windlass');
  reads.forget(['faultLogs']);

  expect(await reads.find('faultLogs')).toEqual(['Windlass']);
  await reads.find('vessels');
  expect(find).toHaveBeenCalledTimes(3);
});

test('a read that a change overtook is not kept', async () => {
  const tables = { faultLogs: [] };
  const { reads } = over(tables);
  const overtaken = reads.find('faultLogs');
  tables.faultLogs.push('Windlass');
  reads.forget(['faultLogs']);
  await overtaken;

  expect(await reads.find('faultLogs')).toEqual(['Windlass']);
});

test('a read that failed is tried again', async () => {
  const { find, reads } = over({ vessels: ['Halcyon'] });
  find.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(reads.find('vessels')).rejects.toThrow('disk I/O error');
  expect(await reads.find('vessels')).toEqual(['Halcyon']);
});

test('a question about an empty list of ids needs no read', async () => {
  const { find, reads } = over({ vessels: ['Halcyon'] });
  expect(await reads.find('vessels', { where: { id: [] } })).toEqual([]);
  expect(find).not.toHaveBeenCalled();
});

test('beyond its limit, what was wanted longest ago is forgotten', async () => {
  const four = [1, 2, 3, 4];
  const { find, reads } = over({ vessels: four, trips: four, members: four }, 10);
  for (const table of ['vessels', 'trips', 'vessels', 'members', 'vessels', 'trips']) {
    await reads.find(table);
  }
  expect(find.mock.calls.map(([table]) => table)).toEqual(['vessels', 'trips', 'members', 'trips']);
});
