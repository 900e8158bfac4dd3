import { useMinute } from '../../hooks/useToday';
import { useTranslation } from '../../i18n';
import { useSyncStatus } from '../../store/sync';
import { formatAgo } from '../../utils/format';
import { useContacts } from '../fleet/useContacts';

/** A connected device finishes a round of sync every minute. */
const BEHIND_AFTER_MS = 5 * 60_000;

/** Each reason why this device may not hold all of a vessel's records, as a sentence. */
export function useDoubts(vesselId: string): string[] {
  const { t } = useTranslation('inspection');
  const { complete, outcome, syncedAt, held } = useSyncStatus();
  const silence = useContacts()?.get(vesselId)?.warning;
  const now = useMinute();
  if (!complete || !syncedAt) return [t('doubt.incomplete')];

  const failing = !!outcome && outcome.state !== 'synced';
  const behind = failing || now - Date.parse(syncedAt) > BEHIND_AFTER_MS;
  return [
    behind && t('doubt.behind', { when: formatAgo(syncedAt, now) }),
    silence,
    held > 0 && t('doubt.held', { count: held }),
  ].filter((doubt) => typeof doubt === 'string');
}
