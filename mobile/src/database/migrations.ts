import { kindOf, TABLES } from '@sternlight/domain';
import { queued, transaction, type Connection, type Database } from './database';
import { fieldSql } from './select';

/** Each entry takes the database one version up. Released entries never change: add a new one. */
const MIGRATIONS = [
  `
  -- Everyone who has signed in on this device. All else is keyed by their slot.
  CREATE TABLE viewers (
    slot INTEGER PRIMARY KEY,
    memberId TEXT NOT NULL UNIQUE,
    deviceId TEXT NOT NULL,
    cursor TEXT NOT NULL DEFAULT '',
    mark TEXT NOT NULL DEFAULT '',
    seenAt TEXT,
    syncedAt TEXT,
    epoch INTEGER NOT NULL DEFAULT 0,
    needsSweep INTEGER NOT NULL DEFAULT 0,
    needsPrune INTEGER NOT NULL DEFAULT 0
  );

  -- confirmed is the server's version; local is that with the queue laid on top.
  CREATE TABLE records (
    viewer INTEGER NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    epoch INTEGER NOT NULL DEFAULT 0,
    stale INTEGER NOT NULL DEFAULT 0,
    confirmed TEXT,
    local TEXT,
    shown TEXT GENERATED ALWAYS AS (coalesce(local, confirmed)),
    UNIQUE (viewer, kind, id)
  );
  CREATE INDEX records_stale ON records (stale) WHERE stale = 1;

  CREATE TABLE operations (
    seq INTEGER PRIMARY KEY,
    viewer INTEGER NOT NULL,
    opId TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL DEFAULT 'queued',
    retry INTEGER NOT NULL DEFAULT 0,
    size INTEGER NOT NULL,
    madeAt TEXT NOT NULL,
    seenAt TEXT,
    stamp TEXT,
    reason TEXT,
    problems TEXT,
    edits TEXT NOT NULL
  );
  CREATE INDEX operations_state ON operations (viewer, state, stamp);
  CREATE INDEX operations_to_send ON operations (viewer, seq) WHERE state = 'queued' OR retry = 1;

  -- What each operation that is not yet confirmed lays on a record.
  CREATE TABLE layers (
    seq INTEGER PRIMARY KEY,
    opId TEXT NOT NULL,
    viewer INTEGER NOT NULL,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    creates INTEGER NOT NULL,
    patch TEXT NOT NULL
  );
  CREATE INDEX layers_record ON layers (viewer, kind, id);
  CREATE INDEX layers_operation ON layers (opId);

  -- The latest writes that came from other browser tabs, so that one sent twice applies once.
  CREATE TABLE batches (seq INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE);

  -- The files in the app's own storage, each under the id of the record that owns it.
  CREATE TABLE files (
    id TEXT NOT NULL,
    memberId TEXT NOT NULL,
    kind TEXT,
    state TEXT NOT NULL,
    since TEXT NOT NULL DEFAULT (strftime('%Y-%m-%d %H:%M:%f')),
    fileName TEXT NOT NULL,
    fileKey TEXT,
    mime TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    movedBytes INTEGER NOT NULL DEFAULT 0,
    failures INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    PRIMARY KEY (id, memberId)
  );
  CREATE INDEX files_state ON files (memberId, state, failures, since DESC, sizeBytes);

  -- A chosen file joins the upload queue in the transaction that saves its record.
  CREATE TRIGGER files_saved AFTER INSERT ON layers WHEN new.creates BEGIN
    UPDATE files SET state = 'pending', kind = new.kind WHERE id = new.id AND state = 'chosen';
  END;
  `,
];

/** Indexes follow the record kinds, so a new kind needs no migration, even for rows already here. */
const lookupIndexes = () =>
  TABLES.flatMap((table) =>
    (kindOf(table).lookups ?? []).map(
      (fields) => `CREATE INDEX IF NOT EXISTS ${[table, ...fields].join('_')}
        ON records (viewer, kind, ${fields.map(fieldSql).join()}) WHERE kind = '${table}';`,
    ),
  );

/** Larger pages take a sixth off a first pull. A database keeps the size that it was made with. */
const SETTINGS = 'PRAGMA page_size = 16384; PRAGMA cache_size = -65536; PRAGMA secure_delete = ON;';

/** Brings a newly opened connection up to date, and makes it ready for use. */
export async function prepare(connection: Connection): Promise<Database> {
  await connection.execAsync(SETTINGS);
  const [found] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const steps = MIGRATIONS.map((sql, index) => `${sql} PRAGMA user_version = ${index + 1};`);
  await transaction(connection, () =>
    connection.execAsync([...steps.slice(found?.user_version), ...lookupIndexes()].join('\n')),
  );
  return queued(connection);
}
