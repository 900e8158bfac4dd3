import { inspect, type Outlook } from '@sternlight/domain/inspection';
import { useDownloaded } from '../../hooks/useDownloaded';
import { askEarly, type LocalSource } from '../../hooks/useRecords';
import { useSyncStatus } from '../../store/sync';

const questionOf = (outlook: Outlook) =>
  [['inspection', outlook], (source: LocalSource) => inspect(source, outlook)] as const;

export const useInspection = (outlook: Outlook) => useDownloaded(...questionOf(outlook));

/** An inspection reads months of records, so it starts while the finger is still down. */
export function beginInspection(outlook: Outlook): void {
  if (useSyncStatus.getState().complete) void askEarly(...questionOf(outlook));
}
