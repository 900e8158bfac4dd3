import type { Vessel } from '@sternlight/domain';
import { useRecord, useRecords } from './useRecords';

/**
 * `useRecord` for a vessel. The fleet has nearly always been read already, so a screen has its vessel
 * for its first frame. One that is not among them is looked up, since it may just have been added.
 */
export function useVessel(id: string | null | undefined): Vessel | null | undefined {
  const listed = useRecords('vessels')?.find((vessel) => vessel.id === id);
  const lookedUp = useRecord('vessels', listed ? undefined : id);
  return listed ?? lookedUp;
}
