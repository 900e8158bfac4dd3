import { useDeactivated, useSyncStatus } from '../store/sync';
import { Stack } from './layout/Stack';
import { Skeleton } from './Skeleton';
import { SyncBanner } from './SyncBanner';

/** A `Skeleton` for records. If they wait for the device's download, it says how that stands. */
export function RecordsSkeleton({ rows }: { rows?: number }) {
  const complete = useSyncStatus((status) => status.complete);
  const deactivated = useDeactivated();
  return (
    <Stack gap="lg">
      {!complete && !deactivated && <SyncBanner />}
      <Skeleton rows={rows} />
    </Stack>
  );
}
