import { useSyncStatus } from '../store/sync';
import { useLocal } from './useRecords';

/**
 * `useLocal` for an answer that only part of the records would get wrong, such as "no open faults".
 * It stays undefined until the device's first download has ended.
 */
export const useDownloaded: typeof useLocal = (key, ask, { enabled = true, keepLast } = {}) => {
  const complete = useSyncStatus((status) => status.complete);
  const answer = useLocal(key, ask, { enabled: enabled && complete, keepLast });
  return complete ? answer : undefined;
};
