import { readingIdOf, readingOf } from '../../rules/maintenance/completion.ts';
import { knowsEngine } from '../../rules/maintenance/engines.ts';
import { anywhereOn, plusHours } from '../../rules/maintenance/readings.ts';
import { refuse, refuseFuture, type GuardContext, type Guards } from '../guard.ts';
import { checkLogReading } from './logbook.ts';

function requireEngine(vesselId: string, engine: string, { get }: GuardContext): void {
  const vessel = get('vessels', vesselId);
  if (vessel && !knowsEngine(vessel, engine)) {
    refuse('missing', 'The vessel has no engine of this name.', 'engine');
  }
}

/** Hours that come with only a date were read on entry if that was the same day, else at noon. */
function presumedTime(doneAt: string, { stamp }: GuardContext): string {
  return stamp < plusHours(doneAt, 24) ? stamp : plusHours(doneAt, 12);
}

export const maintenanceGuards: Guards = {
  maintenanceTasks({ before, after }, context) {
    if (after.lastDoneAt) refuseFuture(after.lastDoneAt, 'lastDoneAt', context);

    // For a client that does not say so itself, note which engine the starting hours were read on.
    if (!before || after.lastDoneHours === null) return;
    if (after.lastDoneEngine !== before.lastDoneEngine) return;
    if (after.lastDoneHours !== before.lastDoneHours) {
      context.put('maintenanceTasks', after.id, { lastDoneEngine: after.engine });
    } else if (after.engine !== before.engine && !after.lastDoneEngine) {
      context.put('maintenanceTasks', after.id, { lastDoneEngine: before.engine });
    }
  },

  maintenanceCompletions({ after }, context) {
    const readingId = readingIdOf(after.id);
    const existing = context.get('engineHoursReadings', readingId);
    if (after.deleted) {
      if (existing?.completionId === after.id) context.remove('engineHoursReadings', readingId);
      return;
    }

    const taskEngine = context.get('maintenanceTasks', after.taskId)?.engine ?? null;
    const engine = after.engine ?? taskEngine;
    const { from, to } = anywhereOn(after.doneAt);
    refuseFuture(after.doneAt, 'doneAt', context);
    if (existing) refuse('invalid', 'This id is already in use.', 'id');
    if (engine && engine !== taskEngine) requireEngine(after.vesselId, engine, context);
    if (after.readAt && (after.readAt < from || after.readAt > to)) {
      refuse('invalid', 'The hours must be those of the day the job was done.', 'readAt');
    }

    const readAt = after.readAt ?? presumedTime(after.doneAt, context);
    const reading = readingOf(after.id, { ...after, engine, readAt });
    if (!reading) return;
    refuseFuture(readAt, 'readAt', context);
    context.put('maintenanceCompletions', after.id, { engine, readAt });
    context.put('engineHoursReadings', readingId, reading);
  },

  // A lower reading is let in: its device may not have seen the others, and the highest counts.
  engineHoursReadings(write, context) {
    const { before, after } = write;
    checkLogReading(write, context);
    if (before) {
      if (after.completionId) context.remove('maintenanceCompletions', after.completionId);
      return;
    }
    if (after.completionId) {
      refuse('invalid', 'Give these hours on the completion itself.', 'completionId');
    }
    refuseFuture(after.at, 'at', context);
    requireEngine(after.vesselId, after.engine, context);
  },
};
