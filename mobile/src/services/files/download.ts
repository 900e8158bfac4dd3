import { ApiError, unreachable } from '../../api/errors';
import type { KeptFile } from '../../database/repositories/files';
import { i18n } from '../../i18n';
import type { MemberSession } from '../session/types';
import { filesOf } from './kept';
import { shelf } from './shelf';

/** The least crosses a 32 kbit/s link in about a minute. Pieces grow while they arrive quickly. */
const PIECE_BYTES = { least: 256 * 1024, most: 4 * 1024 * 1024 };
const QUICK_MS = 3000;
const PIECE_TIMEOUT_MS = 180_000;

type Wanted = KeptFile & { fileKey: string };

async function fetchRange({ api, ended }: MemberSession, file: Wanted, from: number, to: number) {
  const { status, data } = await api.get<ArrayBuffer>(`/files/${file.fileKey}`, {
    headers: { Range: `bytes=${from}-${to - 1}` },
    responseType: 'arraybuffer',
    timeout: PIECE_TIMEOUT_MS,
    signal: ended,
    validateStatus: (code) => code < 300 || code === 404,
  });
  if (status === 404) throw new ApiError('not_found', i18n.t('files:notOnServer'));
  // A proxy may pass over the range, and send the whole file.
  const isWhole = from === 0 && data.byteLength === file.sizeBytes;
  if (!isWhole && (status !== 206 || data.byteLength !== to - from)) throw unreachable();
  return data;
}

/** Gives the function that fetches a file's next piece. A dropped link costs one piece at most. */
export function downloader(session: MemberSession) {
  const files = filesOf(session);
  let pieceBytes = PIECE_BYTES.least;

  return async (file: Wanted): Promise<void> => {
    const from = await shelf.sizeOf(file);
    if (from >= file.sizeBytes) return files.downloaded(file.id);

    const [asked, startedAt] = [pieceBytes, Date.now()];
    pieceBytes = PIECE_BYTES.least;
    const piece = await fetchRange(session, file, from, Math.min(from + asked, file.sizeBytes));
    if (Date.now() - startedAt < QUICK_MS) {
      pieceBytes = Math.min(Math.max(asked, piece.byteLength * 2), PIECE_BYTES.most);
    }

    const stillWanted = (await files.get(file.id))?.state === 'wanted';
    if (!stillWanted || (await shelf.sizeOf(file)) !== from) return;
    await shelf.append(file, from, piece);
    await files.moved(file.id, from + piece.byteLength);
  };
}
