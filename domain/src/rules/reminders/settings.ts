import type { RecordSource } from '../../records/query.ts';
import { kinds, type FieldsOf, type RecordOf } from '../../records/registry.ts';
import { reminderSettingsId } from '../../records/reminders.ts';
import { creating, editing, type Edit } from '../../sync/edits.ts';

type Choices = FieldsOf<'reminderSettings'>;

/** A member's record, or the defaults until they first change one. */
export type ReminderSettings = Choices | RecordOf<'reminderSettings'>;

export async function readReminderSettings(
  source: RecordSource,
  memberId: string,
): Promise<ReminderSettings> {
  const where = { id: reminderSettingsId(memberId) };
  const [stored] = await source.find('reminderSettings', { where });
  return stored ?? kinds.reminderSettings.schema.parse({ memberId });
}

export const changingReminders = (seen: ReminderSettings, change: Partial<Choices>): Edit =>
  'id' in seen
    ? editing('reminderSettings', seen, change)
    : creating('reminderSettings', reminderSettingsId(seen.memberId), { ...seen, ...change });
