import {
  editing,
  foreseenVoids,
  nextPhase,
  removing,
  type LogEntry,
  type TripLog,
} from '@sternlight/domain';
import { confirm, notify } from '../../components';
import { save } from '../../hooks/useRecords';
import { currentSession } from '../../store/session';
import { t } from './words';

export async function closeTrip({ trip, entries }: TripLog, closedBy: string): Promise<void> {
  const caveat = nextPhase(entries) === 'post_trip' ? [] : [t('close.noArrival')];
  const message = [t('close.message'), ...caveat].join(' ');
  if (!(await confirm({ title: t('close.title'), message, confirmLabel: t('close.confirm') })))
    return;
  const closedAt = new Date().toISOString();
  await save(editing('trips', trip, { status: 'closed', closedAt, closedBy }));
  notify.success(t('close.done'));
}

const confirmDeleting = (what: 'deleteTrip' | 'deleteEntry') =>
  confirm({
    title: t(`${what}.title`),
    message: t(`${what}.message`),
    confirmLabel: t(`${what}.action`),
    danger: true,
  });

/** Asks first, and says whether the trip was deleted. */
export async function deleteTrip({ trip, entries }: TripLog): Promise<boolean> {
  if (!(await confirmDeleting('deleteTrip'))) return false;
  const seenEntryIds = entries.map(({ id }) => id);
  await save(
    { ...removing('trips', trip.id), fields: { seenEntryIds } },
    ...(await foreseenVoids(currentSession().replica, seenEntryIds)),
  );
  return true;
}

/** Asks first, and says whether the entry was deleted. */
export async function deleteEntry({ id }: LogEntry): Promise<boolean> {
  if (!(await confirmDeleting('deleteEntry'))) return false;
  await save(removing('logEntries', id), ...(await foreseenVoids(currentSession().replica, [id])));
  return true;
}
