import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { credentialsOf, memberApi, publicApi, type Tokens } from '../mobile/src/api/client.ts';
import { gzipBody } from '../mobile/src/api/gzip.web.ts';
import { syncTransport, type SyncTransport } from '../mobile/src/api/sync.ts';
import type { Database, SqlValue } from '../mobile/src/database/database.ts';
import { prepare } from '../mobile/src/database/migrations.ts';
import { openReplica } from '../mobile/src/database/replica.ts';
import { SyncClient, type Device } from '../mobile/src/services/sync/client.ts';

/** The app's own database, on SQLite in memory. It starts empty, or from a stored `file`. */
export async function openDeviceDatabase(file?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(file);
  sqlite.exec(
    'PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE; PRAGMA temp_store = MEMORY',
  );
  const later = <Result>(work: () => Result) => Promise.resolve().then(work);
  const statements = new Map<string, initSqlJs.Statement>();
  const run = <Row>(sql: string, params: SqlValue[]) =>
    later(() => {
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      statements.set(sql, statement);
      statement.bind(params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    });
  const database = await prepare({
    execAsync: (sql) => later(() => void sqlite.exec(sql)),
    runAsync: run,
    getAllAsync: run,
  });
  function toFile() {
    // Exporting frees every prepared statement.
    statements.clear();
    return sqlite.export();
  }
  return { ...database, toFile };
}

/** The app's own HTTP client for one member, with its tokens in memory. */
export function connectAs(baseURL: string, memberId: string, tokens: Tokens, onEnded = () => {}) {
  let kept: Tokens | null = tokens;
  const open = publicApi({ baseURL, proxy: false });
  const vault = {
    load: () => Promise.resolve(kept),
    save: (fresh: Tokens) => Promise.resolve(void (kept = fresh)),
    clear: () => Promise.resolve(void (kept = null)),
  };
  const credentials = credentialsOf(memberId, open, vault, onEnded);
  const api = memberApi(open, credentials);
  return { api, credentials, transport: syncTransport(api, gzipBody) };
}

/** The app's own sync client, in Node. Give two members one `database` for a shared tablet. */
export async function startClient(
  memberId: string,
  transport: SyncTransport,
  {
    database,
    now = () => new Date(),
    newId = randomUUID,
  }: Partial<Device> & { database?: Database } = {},
): Promise<SyncClient> {
  const replica = await openReplica(database ?? (await openDeviceDatabase()), memberId, newId);
  return new SyncClient(replica, transport, { now, newId });
}
