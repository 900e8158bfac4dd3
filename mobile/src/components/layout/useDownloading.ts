import { useSyncStatus } from '../../store/sync';

/** Whether a whole download is under way, so that what is missing may be about to arrive. */
export const useDownloading = (): boolean =>
  useSyncStatus(({ complete, outcome }) => !complete && (outcome?.state ?? 'synced') === 'synced');
