import { crewOf } from '@sternlight/domain';
import { useRecord } from '../../hooks/useRecords';
import { useVessel } from '../../hooks/useVessel';
import { useViewer } from '../../hooks/useViewer';
import type { TransferScope } from '../../types/routes/transfer';

/** A vessel with its crew, or else one person: the one named, or the member themselves. */
export function useScope({ vesselId, memberId }: TransferScope) {
  const { me, members } = useViewer();
  const vessel = useVessel(vesselId);
  const person = useRecord('members', memberId ?? me.id);
  return vesselId
    ? {
        record: vessel,
        vessel: vessel ?? null,
        owner: vessel?.name ?? '',
        people: crewOf(vesselId, members),
      }
    : {
        record: person,
        vessel: null,
        owner: person?.displayName ?? '',
        people: person ? [person] : [],
      };
}
