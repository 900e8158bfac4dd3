import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { kindOf } from '@sternlight/domain';
import initSqlJs from 'sql.js';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { restore } from '../../backend/src/backup/restore.ts';
import { openDeviceDatabase } from '../../dev/device.ts';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../../dev/fleet/cast.ts';
import { STORED_DEVICE, STORED_SERVER } from '../../dev/stored.ts';
import { accountsOn } from '../support/accounts.ts';
import { rowsIn } from '../support/folders.ts';
import { idsOf } from '../support/stock.ts';
import { outcome } from '../support/scenes.ts';
import { startTestServer } from '../support/server.ts';
import { change, deviceOf, pull, push, seenBy } from '../support/sync.ts';

let server;
const logIn = (role) =>
  accountsOn(server).logIn({ email: SAMPLE_LOGINS[role], password: SAMPLE_PASSWORD });
const deviceFile = async () => gunzipSync(await readFile(STORED_DEVICE));

beforeAll(async () => {
  server = await startTestServer({ SMTP_URL: '' });
  await server.restart(() => restore(server.env, STORED_SERVER));
}, 240_000);
afterAll(() => server.close());

/** The tables that a migration has split, put together again. */
const REJOINED = {
  operations: `(
    SELECT o."memberId", "opId", o."orgId", arrival, o.stamp, o."receivedAt", outcome, reason,
      problems, "handedIn", "decidedBy", "vesselId", coalesce("recordIds", '{}') AS "recordIds",
      coalesce(changes, entries::json -> 0 ->> 'effects') AS changes
    FROM operations o LEFT JOIN history USING (arrival, "orgId", "memberId", stamp, "receivedAt")
    WHERE outcome = 'held' OR (entries::json -> 0 ->> 'at')::timestamptz = o.stamp)`,
};

test('the stored server keeps every value of every row through the migrations', async () => {
  await server.database.query(`SET TIME ZONE 'UTC'`);
  for (const [table, rows] of Object.entries(await rowsIn(STORED_SERVER))) {
    const lost = await server.database.query(
      `WITH present AS MATERIALIZED (SELECT to_jsonb(t.*) AS kept FROM ${REJOINED[table] ?? `"${table}"`} t)
       SELECT stored FROM jsonb_array_elements($1) stored
       WHERE NOT EXISTS (SELECT FROM present WHERE kept @> stored)`,
      [`[${rows.join()}]`],
    );
    expect(lost, table).toEqual([]);
  }
});

test('its people sign in, its records are valid today, and its files download', async () => {
  const manager = await logIn('fleet_manager');
  const { records } = await pull(manager);

  expect(records.length).toBeGreaterThan(300);
  for (const { table, fields } of records) {
    expect(kindOf(table).schema.safeParse(fields).error, table).toBeUndefined();
    if (fields.fileKey) expect(await outcome(manager.get(`/files/${fields.fileKey}`))).toBe('200');
  }
});

test('its history reads as it was made, and a stored operation gets its first answer again', async () => {
  const master = await logIn('master');
  const { opId, stamp, changes, recordIds } = (await rowsIn(STORED_SERVER)).operations
    .map((row) => JSON.parse(row))
    .find(({ memberId, changes }) => memberId === master.member.id && changes.includes('"trips"'));

  expect((await master.get(`/history?ids=${recordIds}`)).body).toContainEqual(
    expect.objectContaining({ at: new Date(stamp).toISOString(), effects: JSON.parse(changes) }),
  );
  expect(await push(master, change('trips', {}, { opId }))).toEqual([
    { opId, outcome: 'applied', stamp: new Date(stamp).toISOString() },
  ]);
});

test('the stored device keeps every value of every row through the migrations', async () => {
  const untouched = new (await initSqlJs()).Database(await deviceFile());
  const migrated = await openDeviceDatabase(await deviceFile());

  for (const table of ['viewers', 'records', 'operations', 'layers']) {
    const sql = `SELECT * FROM ${table} ORDER BY rowid`;
    const [{ columns, values }] = untouched.exec(sql);
    const rows = await migrated.read({ sql });
    expect(rows.map((row) => columns.map((column) => row[column]))).toEqual(values);
  }
});

test('its queued work reaches the server, and then the two agree', async () => {
  const [master, database] = [await logIn('master'), await openDeviceDatabase(await deviceFile())];

  const { replica } = await deviceOf(server, master, { database });

  expect(await replica.outbox.counts()).toEqual({ waiting: 0, held: 0 });
  expect((await seenBy(master, 'safetyItems')).slice(-2)).toMatchObject([
    { name: 'Spare lifebuoy' },
    { name: 'Spare throw line' },
  ]);
  expect(idsOf(await database.read({ sql: 'SELECT id FROM records' }))).toEqual(
    idsOf((await pull(master)).records),
  );
});
