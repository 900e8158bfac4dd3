import { isAshore } from '@sternlight/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';
import { useLocal } from '../../hooks/useRecords';
import { useMinute } from '../../hooks/useToday';
import { useViewer } from '../../hooks/useViewer';
import { i18n } from '../../i18n';
import { keptVesselSyncs, VESSEL_SYNCS } from '../../services/sync/vesselSyncs';
import { currentSession } from '../../store/session';
import { formatAgo, formatDateTime } from '../../utils/format';

const SILENT_AFTER_DAYS = 2;

/** How lately the shore has heard from a vessel. */
export interface Contact {
  label: string;
  /** Set when it has been silent for so long that its status cannot be trusted. */
  warning?: string;
}

function contactAt(syncedAt: string | null, now: number): Contact {
  const t = i18n.getFixedT(null, 'fleet', 'contact');
  if (!syncedAt) return { label: t('never'), warning: t('neverExplanation') };
  const days = (now - Date.parse(syncedAt)) / millisecondsInDay;
  if (days <= SILENT_AFTER_DAYS) return { label: t('heard', { when: formatAgo(syncedAt, now) }) };
  return {
    label: t('silent', { count: Math.floor(days) }),
    warning: t('explanation', { when: formatDateTime(syncedAt) }),
  };
}

/**
 * By vessel, for shore staff; a vessel with nobody aboard has none.
 * Undefined while it is read, and null until the server has first said.
 */
export function useContacts(): Map<string, Contact> | null | undefined {
  const ashore = isAshore(useViewer().me.role);
  const now = useMinute();
  const syncs = useLocal([VESSEL_SYNCS, ashore], async (source) => {
    source.dependOn(VESSEL_SYNCS);
    return ashore ? keptVesselSyncs(currentSession()) : [];
  });
  return useMemo(
    () => syncs && new Map(syncs.map((each) => [each.vesselId, contactAt(each.syncedAt, now)])),
    [syncs, now],
  );
}
