import axios from 'axios';
import { createStore, promisifyRequest } from 'idb-keyval';
import { i18n } from '../../i18n';
import type { Shelf, Shelved } from './types';

/** Long enough for a browser to have begun saving. */
const DOWNLOAD_START_MS = 60_000;

/** A file is stored as the pieces it arrived in, so that adding one never rewrites the others. */
const pieces = createStore('sternlight-files', 'pieces');
const piecesOf = ({ memberId, id }: Shelved) =>
  IDBKeyRange.bound([memberId, id, 0], [memberId, id, Infinity]);

const blobOf = (file: Shelved) =>
  pieces('readonly', async (store) => {
    const found = await promisifyRequest(store.getAll(piecesOf(file)) as IDBRequest<Blob[]>);
    return new Blob(found, { type: file.mime });
  });

const write = (change: (store: IDBObjectStore) => unknown) =>
  pieces('readwrite', (store) => {
    change(store);
    return promisifyRequest(store.transaction);
  }).catch((cause: unknown) => {
    const full = cause instanceof DOMException && cause.name === 'QuotaExceededError';
    throw full ? new Error(i18n.t('files:deviceFull'), { cause }) : cause;
  });

function download(blob: Blob, fileName: string): Promise<void> {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return Promise.resolve();
}

export const shelf: Shelf = {
  measure: async (uri) => (await (await fetch(uri)).blob()).size,
  bytesAt: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  // A picked Blob only points at the person's own file, which they may move or change.
  keep: async (file, uri) => shelf.append(file, 0, await (await fetch(uri)).arrayBuffer()),
  release: (uri) => URL.revokeObjectURL(uri),
  sizeOf: async (file) => (await blobOf(file)).size,
  append: ({ memberId, id }, offset, bytes) =>
    write((store) => store.put(new Blob([bytes]), [memberId, id, offset])),
  remove: (file) => write((store) => store.delete(piecesOf(file))),
  uriOf: async (file) => URL.createObjectURL(await blobOf(file)),
  read: async (file, begin, end) => (await blobOf(file)).slice(begin, end).arrayBuffer(),

  async post(file, { url, onProgress, ...request }) {
    const form = new FormData();
    form.append('file', await blobOf(file), file.fileName);
    const { status, data } = await axios.post<string>(url, form, {
      ...request,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, body: data };
  },

  share: async (file) => download(await blobOf(file), file.fileName),
  handOut: ({ fileName, mime }, bytes) =>
    download(new Blob([bytes.slice()], { type: mime }), fileName),
};
