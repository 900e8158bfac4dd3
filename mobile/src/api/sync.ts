import type { PullReply, PullRequest, PushReply, PushRequest } from '@sternlight/domain';
import type { AxiosInstance } from 'axios';

export interface SyncTransport {
  push(request: PushRequest, signal?: AbortSignal): Promise<PushReply>;
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply>;
}

/** Long enough for a full page or batch over a 32 kbit/s satellite link. */
const TRANSFER_TIMEOUT_MS = 180_000;
const WAIT_GRACE_MS = 20_000;

export const syncTransport = (api: AxiosInstance): SyncTransport => ({
  async push(request, signal) {
    const timeout = TRANSFER_TIMEOUT_MS;
    return (await api.post<PushReply>('/sync/push', request, { signal, timeout })).data;
  },
  async pull(params, signal) {
    const timeout = params.wait ? params.wait * 1000 + WAIT_GRACE_MS : TRANSFER_TIMEOUT_MS;
    return (await api.get<PullReply>('/sync/pull', { params, signal, timeout })).data;
  },
});
