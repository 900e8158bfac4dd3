import { millisecondsInHour } from 'date-fns/constants';
import type { FieldsOf } from '../../records/registry.ts';
import { amendedParts } from '../../rules/rest/actions.ts';
import type { StoredRestDay } from '../../rules/rest/days.ts';
import {
  packEntry,
  restChanges,
  restDayId,
  sameEntry,
  unpackEntry,
  type Berth,
  type RestEntry,
} from '../../rules/rest/entry.ts';
import { refuse, refuseFuture, type GuardContext, type Guards } from '../guard.ts';

/** No ship's clock runs further ahead of UTC. */
const EARLIEST_ZONE_MS = 14 * millisecondsInHour;

/** A Master's ruling is no edit: one made before it, and still on its way, must become an amendment. */
const NO_EDIT = { keepStamps: true };

const hasBegun = (date: string, at: string) =>
  Date.parse(date) <= Date.parse(at) + EARLIEST_ZONE_MS;

const hasServed = ({ memberId, vesselId }: Berth, { get, where }: GuardContext) =>
  get('members', memberId)?.vesselIds.includes(vesselId) ||
  where('restDays', 'memberId', memberId).some((day) => day.vesselId === vesselId);

/** Sets an edit beside the approval that it met, for the Master to accept or decline. */
function amend(
  edited: StoredRestDay,
  approvalId: string,
  approved: RestEntry,
  { put, idFor }: GuardContext,
) {
  put('restAmendments', idFor(edited.date), {
    approvalId,
    date: edited.date,
    approved: packEntry(approved),
    proposed: packEntry(edited),
    editorId: edited.updatedBy,
    at: edited.updatedAt,
  });
}

/** Pairs each day that a signer saw with the day as it is stored. */
function coveredDays(
  copy: Pick<FieldsOf<'restApprovals'>, keyof Berth | 'days' | 'at'>,
  context: GuardContext,
) {
  const found = copy.days.map((seen) => ({
    seen: unpackEntry(seen),
    day: context.get('restDays', restDayId(copy, seen.date)),
  }));
  refuseFuture(copy.at, 'at', context);
  return found.map(({ seen, day }) => {
    if (!day) refuse('missing', 'One of these days has not reached the server.', 'days');
    if (day.planned) refuse('invalid', 'A plan can be neither signed nor approved.', 'days');
    return { seen, day };
  });
}

export const restGuards: Guards = {
  restDays({ before, after }, context) {
    const { viewer, stamp, put } = context;
    const approvalId = before?.approvalId ?? null;
    if (before && approvalId && !sameEntry(before, after)) {
      amend({ ...after, updatedBy: viewer.me.id, updatedAt: stamp }, approvalId, before, context);
      return 'instead';
    }
    if (after.approvalId !== approvalId) {
      refuse('not_permitted', 'Only an approval or an unlock changes this.', 'approvalId');
    }
    if (approvalId) return 'instead';

    if (viewer.me.id !== after.memberId) {
      if (!before && !hasServed(after, context)) {
        refuse('not_permitted', 'This person has not served on the vessel.', 'memberId');
      }
      if (before?.planned && !after.planned && !('restCells' in restChanges(before, after))) {
        refuse('not_permitted', 'Only the seafarer can confirm their plan.', 'planned');
      }
    }
    if (after.restCells && !after.planned && !hasBegun(after.date, context.now)) {
      put('restDays', after.id, { planned: true });
    }
  },

  /** The first approval of a day to arrive stands, and what its Master saw is the record. */
  restApprovals({ after }, context) {
    for (const { seen, day } of coveredDays(after, context)) {
      if (day.approvalId) continue;
      if (!sameEntry(day, seen)) amend(day, after.id, seen, context);
      context.put('restDays', day.id, { ...restChanges(day, seen), approvalId: after.id }, NO_EDIT);
    }
  },

  restSignatures({ after }, context) {
    coveredDays(after, context);
  },

  restUnlocks({ after }, context) {
    const day = context.get('restDays', restDayId(after, after.date));
    const approval = context.get('restApprovals', after.approvalId);
    refuseFuture(after.at, 'at', context);
    if (!day || !approval?.days.some(({ date }) => date === after.date)) {
      refuse('invalid', 'That approval does not cover this day.', 'date');
    }
    if (day.approvalId === null) return;
    if (day.approvalId !== after.approvalId) {
      refuse('not_permitted', 'Another approval now covers this day. Check it, then unlock again.');
    }
    context.put('restDays', day.id, { approvalId: null });
  },

  restAmendments() {
    refuse('not_permitted', 'An amendment is made by editing the day.');
  },

  restDecisions({ after }, context) {
    const earlier = context.where('restDecisions', 'amendmentId', after.amendmentId);
    const amendment = context.get('restAmendments', after.amendmentId);
    refuseFuture(after.at, 'at', context);
    if (earlier.length > 0) refuse('not_permitted', 'This amendment has already been decided.');
    if (!amendment || !after.accepted) return;
    context.put(
      'restDays',
      restDayId(amendment, amendment.date),
      {
        ...amendedParts(amendment),
        approvalId: null,
      },
      NO_EDIT,
    );
  },
};
