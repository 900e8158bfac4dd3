import type { FileTable } from '@sternlight/domain';
import type { Database, SqlValue } from '../database';
import { REPLAY_DAYS } from './inbox';

/**
 * A file from this device is `chosen` in a form, `pending` once its record is saved, and then
 * `uploaded` or `refused`. One from the server is `wanted` until it is `downloaded` whole.
 * A `dropped` one waits for its bytes to be deleted.
 */
export type FileState =
  'chosen' | 'pending' | 'uploaded' | 'refused' | 'wanted' | 'downloaded' | 'dropped';

/** A file as its record describes it. `id` is the record's. */
export interface FileFacts {
  id: string;
  fileName: string;
  fileKey: string | null;
  mime: string;
  sizeBytes: number;
}

export interface KeptFile extends FileFacts {
  memberId: string;
  kind: FileTable | null;
  state: FileState;
  /** How far its upload or download has come. */
  movedBytes: number;
  failures: number;
  problem: string | null;
}

/** Its record was refused, or deleted by someone else, or is out of the member's reach. */
export type UnsentFile = KeptFile & { stranded: number };

export interface FileTotals {
  count: number;
  sizeBytes: number;
  /** What of that is on the device. */
  keptBytes: number;
  wanted: number;
  problem: string | null;
}

/** No form stays open this long. */
const CHOSEN_DAYS = 30;

const VIEWER = 'viewer = (SELECT slot FROM viewers WHERE memberId = ?1)';
const itsRecord = (condition: string) => `EXISTS (SELECT 1 FROM records
  WHERE ${VIEWER} AND kind = files.kind AND id = files.id AND ${condition})`;
const HAS_RECORD = itsRecord(`shown ->> 'deleted' = 0`);
const LACKS_FILE = `${VIEWER} AND state = 'held' AND reason = 'missing'
  AND problems ->> '$[0].field' = 'fileKey'`;
const ON_SERVER = `state IN ('uploaded', 'wanted', 'downloaded')`;
const AMONG = '(?2 IS NULL OR id IN (SELECT value FROM json_each(?2)))';
const FRESH = 'failures = 0, problem = NULL';

const listed = (ids?: readonly string[]) => (ids ? JSON.stringify(ids) : null);

/** What one member's files on this device are, and where each stands with the server. */
export class FileIndex {
  constructor(
    private readonly database: Database,
    private readonly memberId: string,
    private readonly onChange: () => void,
  ) {}

  async get(id: string): Promise<KeptFile | null> {
    return (await this.select('id = ?2', id))[0] ?? null;
  }

  /** Small files go first, so that a photo does not wait for a manual. */
  async nextUpload() {
    const order = 'ORDER BY failures, sizeBytes LIMIT 1';
    return (
      await this.select<{ kind: FileTable }>(`state = 'pending' AND ${HAS_RECORD} ${order}`)
    )[0];
  }

  /** What was asked for last goes first, since someone is waiting to read it. */
  async nextDownload() {
    const order = 'ORDER BY failures, since DESC, sizeBytes LIMIT 1';
    return (await this.select<{ fileKey: string }>(`state = 'wanted' ${order}`))[0];
  }

  dropped(): Promise<KeptFile[]> {
    return this.select(`state = 'dropped'`);
  }

  unsent(): Promise<UnsentFile[]> {
    return this.database.read({
      sql: `SELECT *, NOT ${HAS_RECORD} AS stranded FROM files
            WHERE memberId = ?1 AND state IN ('pending', 'refused') ORDER BY since`,
      params: [this.memberId],
    });
  }

  /** Sums up the files that the server also has: all of them, or those among `ids`. */
  async totals(ids?: readonly string[]): Promise<FileTotals> {
    const rows = await this.database.read<FileTotals>({
      sql: `SELECT count(*) AS count, total(sizeBytes) AS sizeBytes, max(problem) AS problem,
              total(iif(state = 'wanted', movedBytes, sizeBytes)) AS keptBytes,
              total(state = 'wanted') AS wanted
            FROM files WHERE memberId = ?1 AND ${ON_SERVER} AND ${AMONG}`,
      params: [this.memberId, listed(ids)],
    });
    return rows[0] as FileTotals;
  }

  /** Lists files that are not yet listed. One that is wanted already goes to the front again. */
  add(state: 'chosen' | 'wanted', files: readonly FileFacts[], kind: FileTable | null = null) {
    return this.change(
      `INSERT INTO files (memberId, state, kind, id, fileName, fileKey, mime, sizeBytes)
       SELECT ?1, ?2, ?3, value ->> 'id', value ->> 'fileName', value ->> 'fileKey',
         value ->> 'mime', value ->> 'sizeBytes' FROM json_each(?4) WHERE true
       ON CONFLICT DO UPDATE SET since = excluded.since, ${FRESH} WHERE state = 'wanted'`,
      [state, kind, JSON.stringify(files)],
    );
  }

  moved(id: string, bytes: number) {
    return this.update('movedBytes = ?3, problem = NULL', 'id = ?2', id, bytes);
  }

  downloaded(id: string) {
    return this.update(`state = 'downloaded', ${FRESH}`, `id = ?2 AND state = 'wanted'`, id);
  }

  /** Also lets an operation that was held for lack of this file be sent again. */
  async uploaded(id: string, fileKey: string) {
    const retry = `UPDATE operations SET retry = 1 WHERE ${LACKS_FILE} AND instr(edits, ?2)`;
    await this.change(retry, [fileKey]);
    const now = `state = 'uploaded', fileKey = ?3, since = datetime(), movedBytes = 0, ${FRESH}`;
    await this.update(now, 'id = ?2', id, fileKey);
  }

  refused(id: string, problem: string) {
    return this.update(`state = 'refused', movedBytes = 0, problem = ?3`, 'id = ?2', id, problem);
  }

  /** Notes a failed try on these files, or on all in that state. */
  failed(state: FileState, problem: string, ids?: readonly string[]) {
    const now = `failures = failures + 1, problem = ?4, movedBytes = iif(?3 = 'wanted', movedBytes, 0)`;
    return this.update(now, `state = ?3 AND ${AMONG}`, listed(ids), state, problem);
  }

  retryUpload(id: string) {
    const unsent = `id = ?2 AND state IN ('pending', 'refused')`;
    return this.update(`state = 'pending', ${FRESH}`, unsent, id);
  }

  /** Drops copies of what the server has: all of them, or those among `ids`. */
  dropCopies(ids?: readonly string[]) {
    return this.drop(`${ON_SERVER} AND ${AMONG}`, listed(ids));
  }

  dropIn(state: FileState, ids?: readonly string[]) {
    return this.drop(`state = ?3 AND ${AMONG}`, listed(ids), state);
  }

  /** Forgets a dropped file, once its bytes are gone. */
  erased(id: string) {
    const sql = `DELETE FROM files WHERE memberId = ? AND id = ? AND state = 'dropped'`;
    return this.database.write([{ sql, params: [this.memberId, id] }]);
  }

  /**
   * Brings the files in line with the records. An upload is kept for as long as operations are,
   * and is queued again if a restored server lacks it. A download goes when its record does.
   * A file that was never uploaded goes only when this member has deleted its record.
   */
  async reconcile() {
    await this.update(
      `state = 'pending'`,
      `state = 'uploaded' AND fileKey IN
        (SELECT edits ->> '$[0].fields.fileKey' FROM operations WHERE ${LACKS_FILE} AND NOT retry)`,
    );
    await this.update(
      `state = 'downloaded'`,
      `state = 'uploaded' AND since < datetime('now', '-${REPLAY_DAYS} days')
        AND NOT EXISTS (SELECT 1 FROM operations WHERE ${VIEWER} AND instr(edits, files.fileKey))`,
    );
    await this.drop(`CASE
      WHEN state = 'chosen' THEN since < datetime('now', '-${CHOSEN_DAYS} days')
      WHEN state IN ('wanted', 'downloaded') THEN NOT ${HAS_RECORD}
      WHEN state IN ('pending', 'refused')
        THEN ${itsRecord(`confirmed ->> 'deleted' AND confirmed ->> 'updatedBy' = ?1`)} END`);
  }

  private select<Known = object>(condition: string, ...params: SqlValue[]) {
    const sql = `SELECT * FROM files WHERE memberId = ?1 AND ${condition}`;
    return this.database.read<KeptFile & Known>({ sql, params: [this.memberId, ...params] });
  }

  private drop(condition: string, ...params: SqlValue[]) {
    return this.update(`state = 'dropped'`, condition, ...params);
  }

  private update(values: string, condition: string, ...params: SqlValue[]) {
    return this.change(`UPDATE files SET ${values} WHERE memberId = ?1 AND ${condition}`, params);
  }

  private async change(sql: string, params: SqlValue[]): Promise<void> {
    await this.database.write([{ sql, params: [this.memberId, ...params] }]);
    this.onChange();
  }
}
