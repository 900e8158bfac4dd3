import { refuse, refuseFuture, type Guards } from '../guard.ts';

export const drillsGuards: Guards = {
  // An attendee may have left the vessel by the time the record arrives, so any member will do.
  drillRecords({ before, after }, context) {
    if (before) return;
    if (after.attendeeIds.map((id) => context.get('members', id)).includes(undefined)) {
      refuse('invalid', 'One of these attendees is not a member.', 'attendeeIds');
    }
    refuseFuture(after.at, 'at', context);
  },

  drillSignatures({ after }, context) {
    const record = context.get('drillRecords', after.drillRecordId);
    if (!record?.attendeeIds.includes(after.memberId)) {
      refuse('not_permitted', 'Only those who attended a drill can sign for it.');
    }
    if (record.deleted) refuse('invalid', 'This drill record has been voided.', 'drillRecordId');
    refuseFuture(after.at, 'at', context);
  },
};
