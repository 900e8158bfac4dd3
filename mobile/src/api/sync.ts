import {
  unpackReply,
  unpackResults,
  type Change,
  type PackedReply,
  type PullReply,
  type PullRequest,
  type PushReply,
  type PushRequest,
} from '@sternlight/domain';
import type { AxiosInstance } from 'axios';
import { gzipBody } from './gzip';

export interface SyncTransport {
  /** About how much JSON one push should carry. */
  batchCharacters: number;
  /** Starts to encode the changes of a push whose turn has not yet come. */
  prepare?(changes: Change[]): void;
  push(request: PushRequest, signal?: AbortSignal): Promise<PushReply>;
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply>;
}

/** Long enough for a full page or batch over a 32 kbit/s satellite link. */
const TRANSFER_TIMEOUT_MS = 180_000;
const WAIT_GRACE_MS = 20_000;
/** Small enough to cross a poor link before it drops, and to pass a proxy's usual 1 MB limit. */
const BATCH_BYTES = 250_000;
/** Gzip shrinks everyday changes about ten times. This leaves room for less regular ones. */
const LEAST_COMPRESSION = 4;
/** Below this many characters, gzip saves too little to be worth it. */
const GZIP_FROM = 1024;
const PLAIN_JSON = { 'Content-Type': 'application/json' };
const GZIPPED_JSON = { ...PLAIN_JSON, 'Content-Encoding': 'gzip' };

export function syncTransport(api: AxiosInstance, gzip = gzipBody): SyncTransport {
  function begin(changes: Change[]) {
    const head = `{"changes":${JSON.stringify(changes)}`;
    return gzip && head.length > GZIP_FROM
      ? { end: gzip(head), headers: GZIPPED_JSON }
      : { end: (tail: string) => head + tail, headers: PLAIN_JSON };
  }
  const begun = new WeakMap<Change[], ReturnType<typeof begin>>();

  return {
    batchCharacters: BATCH_BYTES * (gzip ? LEAST_COMPRESSION : 1),
    prepare: (changes) => void begun.set(changes, begin(changes)),
    async push({ changes, ...envelope }, signal) {
      const { end, headers } = begun.get(changes) ?? begin(changes);
      begun.delete(changes);
      const tail = `,${JSON.stringify({ ...envelope, packed: true }).slice(1)}`;
      // Left to transform it, axios would parse the text to see whether it is JSON.
      const options = { headers, signal, timeout: TRANSFER_TIMEOUT_MS, transformRequest: [] };
      const { data } = await api.post<PushReply>('/sync/push', await end(tail), options);
      // A reply that is not the server's has no results, and is the caller's to refuse.
      return Array.isArray(data.results)
        ? { ...data, results: unpackResults(data.results, changes) }
        : data;
    },
    async pull(request, signal) {
      const timeout = request.wait ? request.wait * 1000 + WAIT_GRACE_MS : TRANSFER_TIMEOUT_MS;
      const params: PullRequest = { ...request, packed: '1' };
      const { data } = await api.get<PullReply & Partial<PackedReply>>('/sync/pull', {
        params,
        signal,
        timeout,
      });
      // A server is free to answer in plain records.
      return Array.isArray(data.rows) ? unpackReply(data as PackedReply) : data;
    },
  };
}
