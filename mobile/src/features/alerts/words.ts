import { byId, type Finding } from '@sternlight/domain';
import { useMemo } from 'react';
import { useRecords } from '../../hooks/useRecords';
import { i18n } from '../../i18n';

export const describeLead = (count: number): string =>
  count === 0 ? i18n.t('alerts:reminders.onTheDay') : i18n.t('alerts:reminders.before', { count });

type Placed = Pick<Finding, 'vesselIds'>;

/** The vessels that a finding counts on: by name, and in a few words. */
export function useWhereabouts() {
  const records = useRecords('vessels');
  return useMemo(() => {
    const vessels = byId(records ?? []);
    const namesOf = ({ vesselIds }: Placed) =>
      vesselIds.flatMap((id) => vessels.get(id)?.name ?? []);
    const placeOf = (finding: Placed): string => {
      const names = namesOf(finding);
      return names.length > 2
        ? i18n.t('alerts:vessels', { count: names.length })
        : names.join(', ');
    };
    return { namesOf, placeOf };
  }, [records]);
}
