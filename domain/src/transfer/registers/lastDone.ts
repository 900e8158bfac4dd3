import { formatDate, type CalendarDate } from '../../rules/calendar.ts';
import {
  scheduleOf,
  type MaintenanceTask,
  type TaskFacts,
} from '../../rules/maintenance/schedule.ts';
import type { Revision } from '../register.ts';

/**
 * A file's "last done" becomes the task's starting point. The preview says so where a recorded
 * completion outranks it, and where the row would end the task's being overdue.
 */
export function reviseTask(
  facts: TaskFacts,
  { lastDoneAt, lastDoneHours, ...others }: Partial<MaintenanceTask>,
  today: CalendarDate,
): Revision {
  const { task } = facts;
  const judge = (changes: Partial<MaintenanceTask>) =>
    scheduleOf({ ...facts, task: { ...task, ...changes } }, today);
  const before = judge({});
  const start = {
    lastDoneAt: lastDoneAt ?? before.lastDoneAt,
    lastDoneHours: lastDoneHours ?? before.lastDoneHours,
    lastDoneEngine: task.engine,
  };
  const tried = judge(start);
  const counts =
    tried.lastDoneAt === start.lastDoneAt && tried.lastDoneHours === start.lastDoneHours;
  const isGiven = lastDoneAt !== undefined || lastDoneHours !== undefined;

  const values = isGiven && counts ? { ...others, ...start } : others;
  const clears = before.status === 'overdue' && judge(values).status !== 'overdue';
  const notes = clears ? ['This task is overdue now, and will no longer be.'] : [];
  if (isGiven && !counts && before.lastDoneAt) {
    const date = formatDate(before.lastDoneAt);
    notes.push(`The file’s “last done” is not used: the completion of ${date} comes after it.`);
  }
  return { values, notes, clears };
}
