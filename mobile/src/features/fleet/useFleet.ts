import {
  alphabetically,
  tally,
  type Area,
  type AreaFinding,
  type Vessel,
} from '@sternlight/domain';
import { useMemo } from 'react';
import { useFindings } from '../../hooks/useFindings';
import { useRecords } from '../../hooks/useRecords';
import { useSyncStatus } from '../../store/sync';
import { useContacts, type Contact } from './useContacts';

/** A vessel, and how things stand aboard. */
export interface Standing {
  vessel: Vessel;
  /** Most urgent first. Undefined while unknown, and for an archived vessel. */
  findings?: AreaFinding[];
  contact?: Contact;
  /** It has an open trip. */
  underWay?: boolean;
}

/** The member's vessels by name, the archived among them. Undefined until there is an answer. */
export function useFleet(): Standing[] | undefined {
  const vessels = useRecords('vessels');
  const openTrips = useRecords('trips', { where: { status: 'open' } });
  const findings = useFindings();
  const contacts = useContacts();
  const complete = useSyncStatus((status) => status.complete);

  return useMemo(() => {
    if (!vessels || contacts === undefined || (vessels.length === 0 && !complete)) return undefined;
    return [...vessels]
      .sort((a, b) => alphabetically(a.name, b.name))
      .map((vessel): Standing => {
        const underWay = openTrips?.some(({ vesselId }) => vesselId === vessel.id);
        if (vessel.archived) return { vessel, underWay };
        const aboard = findings?.filter(({ vesselIds }) => vesselIds.includes(vessel.id));
        const mayBeSilent = !contacts && tally(aboard ?? []).level === 'green';
        return mayBeSilent
          ? { vessel, underWay }
          : { vessel, underWay, findings: aboard, contact: contacts?.get(vessel.id) };
      });
  }, [vessels, openTrips, findings, contacts, complete]);
}

/** The counts of a vessel or one of its areas. Nothing is green on a vessel that has gone silent. */
export function tallyOf({ findings, contact }: Standing, area?: Area) {
  const counts = findings && tally(findings.filter((finding) => !area || finding.area === area));
  return counts?.level === 'green' && contact?.warning ? undefined : counts;
}
