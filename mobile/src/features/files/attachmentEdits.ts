import { creating, removing, type DraftOf, type Edit } from '@sternlight/domain';
import type { FieldValues } from 'react-hook-form';
import type { FileFacts } from '../../database/repositories/files';
import { i18n } from '../../i18n';

/** Where a form holds its `AttachmentField`'s value, beside the record's own fields. */
export const ATTACHMENTS = 'attachmentChanges';

export interface AttachmentChanges {
  added: FileFacts[];
  removedIds: string[];
  /** A file is still being resized or copied, and saving now would leave it behind. */
  adding?: boolean;
}

export const changesIn = (value: unknown) =>
  (value ?? { added: [], removedIds: [] }) as AttachmentChanges;

/** What a form's `AttachmentField` added and removed. Save these after the parent's own edit. */
export function attachmentEdits(
  form: { getValues: () => FieldValues },
  parentTable: DraftOf<'attachments'>['parentTable'],
  parentId: string,
): Edit[] {
  const { added, removedIds, adding } = changesIn(form.getValues()[ATTACHMENTS]);
  if (adding) throw new Error(i18n.t('files:source.stillAdding'));
  return [
    ...added.map((file) => creating('attachments', file.id, { ...file, parentTable, parentId })),
    ...removedIds.map((id) => removing('attachments', id)),
  ];
}
