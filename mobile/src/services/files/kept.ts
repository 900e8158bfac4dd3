import {
  claimedType,
  FILE_REFUSALS,
  MAX_FILE_BYTES,
  safeFileName,
  type FileTable,
} from '@sternlight/domain';
import { FileIndex, type FileFacts, type FileState } from '../../database/repositories/files';
import { newId } from '../../utils/ids';
import type { MemberSession } from '../session/types';
import { shelf } from './shelf';

/** The name under which changes to the device's files are announced. */
export const KEPT_FILES = 'files';

export const filesOf = ({ database, member, announce }: MemberSession) =>
  new FileIndex(database, member.id, () => announce([KEPT_FILES]));

/** What a picker or the camera hands over. */
export interface Picked {
  uri: string;
  name: string;
  mimeType?: string;
}

/** Deletes the bytes of whatever has been dropped. */
export async function eraseDropped(session: MemberSession): Promise<void> {
  const files = filesOf(session);
  const dropped = await files.dropped();
  for (const file of dropped) {
    await shelf.remove(file);
    await files.erased(file.id);
  }
  if (dropped.length > 0) session.announce([KEPT_FILES]);
}

/** Copies a file into the app's storage, or refuses it. Saving a record with its id uploads it. */
export async function keepPicked(session: MemberSession, picked: Picked): Promise<FileFacts> {
  const [files, id] = [filesOf(session), newId()];
  try {
    const mime = claimedType(picked.name, picked.mimeType)?.mime;
    if (!mime) throw new Error(FILE_REFUSALS.unsupported_type);
    const sizeBytes = await shelf.measure(picked.uri);
    if (sizeBytes > MAX_FILE_BYTES) throw new Error(FILE_REFUSALS.too_large);
    if (sizeBytes === 0) throw new Error(FILE_REFUSALS.empty);

    const file = { id, fileName: safeFileName(picked.name, mime), fileKey: null, mime, sizeBytes };
    await files.add('chosen', [file]);
    await shelf.keep({ ...file, memberId: session.member.id }, picked.uri);
    return file;
  } catch (error) {
    await discard(session, 'chosen', [id]);
    throw error;
  } finally {
    shelf.release(picked.uri);
  }
}

/** Deletes these files from the device, unless they have since left that state. */
export async function discard(
  session: MemberSession,
  state: FileState,
  ids: readonly string[],
): Promise<void> {
  await filesOf(session).dropIn(state, ids);
  await eraseDropped(session);
}

/** Asks for the files of these records. They arrive when the link allows, across restarts. */
export function wantFiles(
  session: MemberSession,
  table: FileTable,
  records: readonly (FileFacts & { title?: string })[],
): Promise<void> {
  const files = records
    .filter(({ fileKey }) => fileKey)
    .map(({ id, fileName, title = '', fileKey, mime, sizeBytes }) => ({
      id,
      fileName: safeFileName(fileName || title, mime),
      fileKey,
      mime,
      sizeBytes,
    }));
  return filesOf(session).add('wanted', files, table);
}
