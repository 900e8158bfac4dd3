import * as field from './fields.ts';
import { defineKind } from './kind.ts';

export const meterHours = field.number(0, 1_000_000);

const maintenanceTasks = defineKind({
  access: 'upkeep',
  fields: {
    vesselId: field.id,
    title: field.label,
    equipment: field.line,
    instructions: field.paragraph,
    /** Equipment whose sudden failure may be dangerous (ISM 10.3). */
    critical: field.flag(),
    engine: field.optional(field.label),
    intervalDays: field.optional(field.whole(1, 36_500)),
    intervalMonths: field.optional(field.whole(1, 1200)),
    intervalHours: field.optional(field.number(0.1, 1_000_000)),
    /** The task's own warning window, where the default does not suit it. */
    warnDays: field.optional(field.whole(0, 3650)),
    warnHours: field.optional(meterHours),
    /** Starting values: later completions take their place without changing them. */
    lastDoneAt: field.optional(field.date),
    lastDoneHours: field.optional(meterHours),
    /** The engine that `lastDoneHours` was read on, which matters once the task moves to another. */
    lastDoneEngine: field.optional(field.label),
  },
  groups: [
    ['intervalDays', 'intervalMonths', 'intervalHours', 'engine'],
    ['lastDoneAt', 'lastDoneHours', 'lastDoneEngine'],
  ],
  computed: ['status', 'nextDueAt', 'nextDueHours'],
  lookups: [['vesselId']],
  check: ({ intervalDays, intervalMonths, intervalHours, engine }) => [
    (intervalDays ?? intervalMonths ?? intervalHours) === null && {
      field: 'intervalDays',
      message: 'Give at least one interval.',
    },
    intervalHours !== null &&
      engine === null && { field: 'engine', message: 'An hours interval needs an engine.' },
  ],
});

const maintenanceCompletions = defineKind({
  access: 'upkeep',
  fields: {
    taskId: field.id,
    vesselId: field.id,
    doneAt: field.date,
    hours: field.optional(meterHours),
    /** The reading that `hours` makes: on which engine, when, and whether on a new meter. */
    engine: field.optional(field.label),
    readAt: field.optional(field.instant),
    meterReplaced: field.flag(),
    notes: field.paragraph,
    authorId: field.author,
  },
  parent: { field: 'taskId', table: 'maintenanceTasks' },
  author: 'authorId',
  editable: [],
  computed: ['attachmentIds'],
  lookups: [
    ['taskId', 'doneAt'],
    ['vesselId', 'doneAt'],
  ],
});

const engineHoursReadings = defineKind({
  access: 'meterReading',
  fields: {
    vesselId: field.id,
    engine: field.label,
    hours: meterHours,
    at: field.instant,
    /** The first reading of a new meter, which may be lower than the one before it. */
    meterReplaced: field.flag(),
    /** The completion or log entry that it was typed on. */
    completionId: field.optional(field.id),
    logEntryId: field.optional(field.id),
    authorId: field.author,
  },
  author: 'authorId',
  editable: [],
  lookups: [
    ['vesselId', 'engine', 'at'],
    ['vesselId', 'engine', 'hours'],
    ['meterReplaced', 'vesselId'],
    ['logEntryId'],
  ],
});

export const maintenanceKinds = { maintenanceTasks, maintenanceCompletions, engineHoursReadings };
