import type { PullReply, PullRequest, PushReply, PushRequest } from '@sternlight/domain';
import type { AxiosInstance } from 'axios';
import { gzipBody } from './gzip';

export interface SyncTransport {
  compressesPushes?: boolean;
  push(request: PushRequest, signal?: AbortSignal): Promise<PushReply>;
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply>;
}

/** Long enough for a full page or batch over a 32 kbit/s satellite link. */
const TRANSFER_TIMEOUT_MS = 180_000;
const WAIT_GRACE_MS = 20_000;
/** Below this many characters, gzip saves too little to be worth it. */
const GZIP_FROM = 1024;
const GZIPPED_JSON = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };

export const syncTransport = (api: AxiosInstance, gzip = gzipBody): SyncTransport => ({
  compressesPushes: !!gzip,
  async push(request, signal) {
    const text = JSON.stringify(request);
    const [body, headers] =
      gzip && text.length > GZIP_FROM ? [await gzip(text), GZIPPED_JSON] : [request];
    const timeout = TRANSFER_TIMEOUT_MS;
    return (await api.post<PushReply>('/sync/push', body, { headers, signal, timeout })).data;
  },
  async pull(params, signal) {
    const timeout = params.wait ? params.wait * 1000 + WAIT_GRACE_MS : TRANSFER_TIMEOUT_MS;
    return (await api.get<PullReply>('/sync/pull', { params, signal, timeout })).data;
  },
});
