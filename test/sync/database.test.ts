import { expect, test } from 'vitest';
import { openDeviceDatabase } from '../../dev/device.ts';

const adding = (id) => ({ sql: 'INSERT INTO batches (id) VALUES (?)', params: [id] });

test('reads asked for amid writes see each earlier write whole, and nothing of a failed one', async () => {
  const database = await openDeviceDatabase();
  const count = async () => (await database.read({ sql: 'SELECT id FROM batches' })).length;
  const write = (...ids) =>
    database.write(ids.map(adding)).then(
      () => 'saved',
      () => 'failed',
    );

  const outcomes = [
    count(),
    write('a', 'b'),
    count(),
    count(),
    write('c', 'a'),
    count(),
    write('d'),
    count(),
  ];

  expect(await Promise.all(outcomes)).toEqual([0, 'saved', 2, 2, 'failed', 2, 'saved', 3]);
});
