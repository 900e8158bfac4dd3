import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import { i18n } from '../../i18n';
import { outgoingFile } from './outgoing';
import type { Shelf, Shelved } from './types';

/** Left free for records, which matter more than any file. */
const RESERVE_BYTES = 20 * 1024 * 1024;

const folderOf = ({ memberId, id }: Shelved) =>
  new Directory(Paths.document, 'files', memberId, id);
const fileOf = (file: Shelved) => new File(folderOf(file), file.fileName);

function makeRoom(file: Shelved, bytes: number): File {
  if (Paths.availableDiskSpace < bytes + RESERVE_BYTES) throw new Error(i18n.t('files:deviceFull'));
  folderOf(file).create({ intermediates: true, idempotent: true });
  return fileOf(file);
}

export const shelf: Shelf = {
  measure: (uri) => Promise.resolve(new File(uri).size),

  bytesAt: (uri) => new File(uri).bytes(),

  async keep(file, uri) {
    const source = new File(uri);
    await source.copy(makeRoom(file, source.size));
  },

  release(uri) {
    const passing = uri.startsWith(Paths.cache.uri) && new File(uri);
    if (passing && passing.exists) passing.delete();
  },

  sizeOf(file) {
    const kept = fileOf(file);
    return Promise.resolve(kept.exists ? kept.size : 0);
  },

  append(file, offset, bytes) {
    const kept = makeRoom(file, bytes.byteLength);
    if (offset === 0) kept.create({ overwrite: true });
    kept.write(new Uint8Array(bytes), { append: true });
    return Promise.resolve();
  },

  remove(file) {
    const folder = folderOf(file);
    if (folder.exists) folder.delete();
    return Promise.resolve();
  },

  uriOf: (file) => Promise.resolve(fileOf(file).uri),

  read: (file, position, end) =>
    readAsStringAsync(fileOf(file).uri, { encoding: 'base64', position, length: end - position }),

  post: (file, { url, onProgress, ...request }) =>
    fileOf(file).upload(url, {
      ...request,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mime,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),

  share: (file) =>
    shareAsync(fileOf(file).uri, { mimeType: file.mime, dialogTitle: file.fileName }),

  handOut({ fileName, mime }, bytes) {
    const file = outgoingFile(fileName);
    file.create();
    file.write(bytes);
    return shareAsync(file.uri, { mimeType: mime, dialogTitle: fileName });
  },
};
