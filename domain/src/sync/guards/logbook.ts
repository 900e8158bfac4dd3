import { changedParts, mayAmend, type LogEntry } from '../../rules/logbook/entries.ts';
import { readingsCorrectedBy } from '../../rules/logbook/entryHours.ts';
import { refuse, refuseFuture, type GuardContext, type Guards } from '../guard.ts';
import { feedMeters, standingReadings, withEngineNamed } from './logbookHours.ts';
import { movesMeters, receiveAfterClosing } from './logbookLate.ts';

export { checkLogReading } from './logbookHours.ts';

const TRIP_PARTICULARS = ['from', 'to', 'personsAboard', 'startedAt', 'utcOffset'] as const;

function voidReadings(entryId: string, { where, remove }: GuardContext): void {
  for (const { id } of where('engineHoursReadings', 'logEntryId', entryId)) {
    remove('engineHoursReadings', id);
  }
}

function checkAddendum({ amendsId, tripId, vesselId }: LogEntry, { viewer, get }: GuardContext) {
  const amended = amendsId
    ? (get('logEntries', amendsId) ??
      refuse('missing', 'The entry this amends has not reached the server.', 'amendsId'))
    : undefined;
  if (amended && amended.tripId !== tripId) {
    refuse('invalid', 'An addendum amends an entry of its own trip.', 'amendsId');
  }
  if (!mayAmend(viewer, vesselId, amended)) {
    refuse('not_permitted', 'You can add addenda to your own entries only.');
  }
}

export const logbookGuards: Guards = {
  trips({ before, after }, context) {
    if (before?.status === 'closed') {
      const differs = TRIP_PARTICULARS.some((name) => after[name] !== before[name]);
      if (differs || after.deleted || after.status === 'open' || after.closedAt === null) {
        refuse('not_permitted', 'This trip is closed. Add an addendum to correct it.');
      }
      // A second device has closed it too, and the first closing stands.
      return 'instead';
    }

    if (after.deleted) {
      for (const { id } of context.where('logEntries', 'tripId', after.id)) {
        if (after.seenEntryIds?.includes(id) === false) {
          refuse('invalid', 'The trip has entries that this device had not seen, so it was kept.');
        }
        context.remove('logEntries', id);
        voidReadings(id, context);
      }
      return;
    }

    refuseFuture(after.startedAt, 'startedAt', context);
    if (after.status === 'closed' || after.closedAt !== null) {
      const closedAt = after.closedAt ?? context.stamp;
      refuseFuture(closedAt, 'closedAt', context);
      context.put('trips', after.id, {
        status: 'closed',
        closedAt,
        closedBy: context.viewer.me.id,
      });
    }
  },

  logEntries(write, context) {
    const { before } = write;
    const trip = context.get('trips', write.after.tripId);
    const after = withEngineNamed(write, context);
    const isAddendum = after.phase === 'addendum';

    if (trip?.deleted) refuse('invalid', 'The trip has been deleted.', 'tripId');
    if (!before && after.afterClosing) {
      refuse('not_permitted', 'Only the server marks what came after closing.', 'afterClosing');
    }
    if (after.at !== before?.at) refuseFuture(after.at, 'at', context);
    if (isAddendum && before?.phase !== 'addendum') checkAddendum(after, context);

    if (trip?.status === 'closed' && (before || after.deleted || !isAddendum)) {
      receiveAfterClosing(before, after, context);
      return 'instead';
    }
    if (after.deleted) return voidReadings(after.id, context);

    if (after !== write.after) context.put('logEntries', after.id, { readings: after.readings });
    if (!before) {
      const amended = after.amendsId ? standingReadings(after.amendsId, context) : [];
      feedMeters(after, readingsCorrectedBy(after.readings, amended), context);
    } else if (movesMeters(changedParts(before, after))) {
      feedMeters(after, standingReadings(after.id, context), context);
    }
  },
};
