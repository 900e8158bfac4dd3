import type { HistoryEntry, HistoryRequest } from '@sternlight/domain';
import type { AxiosInstance } from 'axios';

export async function fetchHistory(api: AxiosInstance, request: HistoryRequest) {
  const params = { ...request, ids: request.ids?.join() };
  return (await api.get<HistoryEntry[]>('/history', { params })).data;
}
