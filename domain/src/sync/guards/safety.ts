import { OPEN_FAULT } from '../../rules/safety/faults.ts';
import { lacksNewExpiry, relabelling, restoringLabel } from '../../rules/safety/services.ts';
import { refuse, refuseFuture, type Guards } from '../guard.ts';

export const safetyGuards: Guards = {
  safetyItems({ after }, context) {
    if (after.lastServicedAt) refuseFuture(after.lastServicedAt, 'lastServicedAt', context);
  },

  safetyServices({ before, after }, context) {
    const history = context.where('safetyServices', 'itemId', after.itemId);
    const item = context.get('safetyItems', after.itemId);
    const [added, voided] = [!before && !after.deleted, before && after.deleted];
    if (!item || !(added || voided)) return;

    refuseFuture(after.doneAt, 'doneAt', context);
    const problem = added && lacksNewExpiry(item, after);
    if (problem) refuse('invalid', problem.message, problem.field);
    for (const edit of (added ? relabelling : restoringLabel)(item, after, history)) {
      context.put(edit.table, edit.id, edit.fields);
    }
  },

  // Its times are not checked against the server's: a device's wrong clock must not hold back a fault.
  faultLogs({ before, after }, { viewer, stamp, put }) {
    if (after.status === 'open') {
      if (after.resolution ?? after.closedAt ?? after.closedById) {
        put('faultLogs', after.id, OPEN_FAULT);
      }
      return;
    }
    const stands = before?.resolution === after.resolution && before.closedAt === after.closedAt;
    const closedById = stands ? before.closedById : viewer.me.id;
    if (!after.closedAt || after.closedById !== closedById) {
      put('faultLogs', after.id, { closedAt: after.closedAt ?? stamp, closedById });
    }
  },
};
