import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const AS_SAVED = 'test/transfer/files/maintenance-as-saved.csv';

const checkImport = (...words) =>
  spawnSync(process.execPath, ['backend/dist/main.js', 'check-import', ...words], {
    encoding: 'utf8',
  });

test('check-import prints the preview as JSON', () => {
  const { status, stdout } = checkImport('maintenance', AS_SAVED, '--engines', 'Port,Starboard');
  const { counts, rows } = JSON.parse(stdout);
  expect(status).toBe(0);
  expect(counts).toMatchObject({ add: 4, problem: 2 });
  expect(rows[1]).toMatchObject({ row: 6, record: { engine: 'Starboard', intervalHours: 500 } });
  expect(rows[4]).toMatchObject({ row: 10, problems: [{ cell: 'D10', value: 'At haul-out' }] });
});

test.each([
  ['readings', AS_SAVED, /^No column is headed “Date” or “Hours”/],
  ['maintenance', 'no-such-file.csv', /^Cannot read no-such-file.csv/],
  ['drills', AS_SAVED, /maintenance, safety, certificates, readings/],
])('check-import %s %s fails, and names the cause', (kind, file, cause) => {
  expect(checkImport(kind, file)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(cause),
  });
});
