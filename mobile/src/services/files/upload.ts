import { FILE_REFUSALS, type FileTable } from '@sternlight/domain';
import { refusalIn } from '../../api/client';
import { unreachable } from '../../api/errors';
import type { KeptFile } from '../../database/repositories/files';
import type { MemberSession } from '../session/types';
import { filesOf } from './kept';
import { shelf } from './shelf';

const TICK_MS = 500;
/** Two minutes. Counting ticks leaves out the time for which a phone had the app suspended. */
const STALLED_TICKS = 240;

/** These go by status alone, since a proxy in front of the server may be the one that refuses. */
const REFUSALS: Partial<Record<number, string>> = {
  413: FILE_REFUSALS.too_large,
  415: FILE_REFUSALS.unsupported_type,
};

/** An upload may take hours, so it is given up only when it has stopped moving. */
async function post(session: MemberSession, file: KeptFile, accessToken: string) {
  const cut = new AbortController();
  const stop = () => cut.abort();
  let [sent, shown, quietTicks] = [0, 0, 0];
  const watch = setInterval(() => {
    quietTicks = sent > shown ? 0 : quietTicks + 1;
    if (quietTicks > STALLED_TICKS || session.ended.aborted) stop();
    if (sent > shown) filesOf(session).moved(file.id, sent).catch(stop);
    shown = sent;
  }, TICK_MS);
  try {
    return await shelf.post(file, {
      url: `${session.serverUrl}/files`,
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: cut.signal,
      onProgress: (bytes) => (sent = bytes),
    });
  } catch {
    throw unreachable();
  } finally {
    clearInterval(watch);
  }
}

function keyIn(body: string): string {
  let reply: { fileKey?: unknown } | null;
  try {
    reply = JSON.parse(body) as typeof reply;
  } catch {
    throw unreachable();
  }
  if (typeof reply?.fileKey !== 'string') throw refusalIn(reply);
  return reply.fileKey;
}

/** Sends a file, and then gives its record the key. Doing it twice comes to the same. */
export async function upload(session: MemberSession, file: KeptFile & { kind: FileTable }) {
  const { credentials } = session;
  const { id, kind: table } = file;
  const token = await credentials.accessToken();
  let reply = await post(session, file, token);
  if (reply.status === 401) reply = await post(session, file, await credentials.renewed(token));

  const refusal = REFUSALS[reply.status];
  if (refusal) return filesOf(session).refused(id, refusal);
  const fileKey = keyIn(reply.body);
  if (fileKey !== file.fileKey) {
    await session.save([{ table, id, fields: { fileKey }, create: false, deleted: false }]);
  }
  await filesOf(session).uploaded(id, fileKey);
  session.syncNow();
}
