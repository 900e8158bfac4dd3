import { AREAS, byUrgency, findingsIn, type AreaFinding } from '@sternlight/domain';
import { useQueries } from '@tanstack/react-query';
import { useSyncStatus } from '../store/sync';
import { localQuery, useAsker } from './useRecords';
import { useToday } from './useToday';

const combine = (areas: { data?: AreaFinding[] }[]) =>
  areas.every(({ data }) => data)
    ? areas.flatMap(({ data = [] }) => data).sort(byUrgency)
    : undefined;

/**
 * All that needs attention on the member's vessels, most urgent first. It is undefined while being
 * read and while the device holds only part of the records, so that nothing passes for green.
 */
export function useFindings(): AreaFinding[] | undefined {
  const today = useToday();
  const complete = useSyncStatus((status) => status.complete);
  const meta = useAsker();
  const queries = AREAS.map((area) => ({
    ...localQuery(['findings', area, today], (source) => findingsIn(area, source, today)),
    meta,
    enabled: complete,
  }));
  const findings = useQueries({ queries, combine });
  return complete ? findings : undefined;
}
