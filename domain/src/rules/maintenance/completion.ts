import { NIL, v5 as uuidFrom } from 'uuid';
import type { DraftOf, FieldsOf, RecordOf } from '../../records/registry.ts';
import { creating, foreseeing, removing, type Edit } from '../../sync/edits.ts';
import type { EngineHoursReading } from './readings.ts';

export type MaintenanceCompletion = RecordOf<'maintenanceCompletions'>;

type CompletionDraft = Omit<FieldsOf<'maintenanceCompletions'>, 'authorId'>;

export const readingIdOf = (completionId: string): string =>
  uuidFrom(`${completionId}/reading`, NIL);

/** The reading that a completion's hours make. The server writes it, and a device foresees it. */
export function readingOf(
  completionId: string,
  { vesselId, engine, hours, readAt, meterReplaced }: CompletionDraft,
): DraftOf<'engineHoursReadings'> | undefined {
  if (engine === null || hours === null || readAt === null) return undefined;
  return { vesselId, engine, hours, at: readAt, meterReplaced, completionId };
}

export function completing(id: string, draft: CompletionDraft): Edit[] {
  const completion = creating('maintenanceCompletions', id, draft);
  const reading = readingOf(id, draft);
  if (!reading) return [completion];
  return [completion, foreseeing(creating('engineHoursReadings', readingIdOf(id), reading))];
}

/** A completion and its reading are voided together. */
export const voidingCompletion = (id: string): Edit[] => [
  removing('maintenanceCompletions', id),
  foreseeing(removing('engineHoursReadings', readingIdOf(id))),
];

export const voidingReading = ({ id, completionId }: EngineHoursReading): Edit[] =>
  completionId ? voidingCompletion(completionId) : [removing('engineHoursReadings', id)];
