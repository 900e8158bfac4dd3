import type { FileTable } from '../../records/files.ts';
import { refuse, type GuardContext, type Guards, type Write } from '../guard.ts';

function ownUpload(fileKey: string, uploadedBy: string, { upload, viewer }: GuardContext) {
  const found =
    upload(fileKey) ?? refuse('missing', 'The file has not reached the server.', 'fileKey');
  if (found.memberId !== viewer.me.id || uploadedBy !== viewer.me.id) {
    refuse('not_permitted', 'Only the person who added a file can supply it.', 'fileKey');
  }
  return found;
}

/**
 * A record cites only its own author's upload, and for good. Citing a file shows it to the record's
 * readers, so nobody may do that with a key they have merely seen.
 */
export function guardFile(
  table: FileTable,
  { before, after }: Write<FileTable>,
  context: GuardContext,
): void {
  if (before?.fileKey && after.fileKey !== before.fileKey) {
    refuse('not_permitted', 'A file cannot be changed once it is uploaded.', 'fileKey');
  }
  if (!after.fileKey) return;
  const { mime, sizeBytes } = before?.fileKey
    ? before
    : ownUpload(after.fileKey, after.uploadedBy, context);
  if (after.mime !== mime || after.sizeBytes !== sizeBytes) {
    context.put(table, after.id, { mime, sizeBytes });
  }
}

export const filesGuards: Guards = {
  attachments: (write, context) => guardFile('attachments', write, context),
};
