import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { FieldFrame, notify, Row } from '../../components';
import { discard } from '../../services/files/kept';
import { currentSession } from '../../store/session';
import { ATTACHMENTS, changesIn, type AttachmentChanges } from './attachmentEdits';
import { FileSources } from './FileSources';
import { Thumbnail } from './Thumbnail';
import { useAttachments } from './useAttachments';

interface Props<Values extends FieldValues, Output> {
  /** It needs no field for this in its schema or its default values. */
  form: UseFormReturn<Values, unknown, Output>;
  /** The record that the form adds or edits. */
  parentId: string;
  label: string;
  hint?: string;
  /** The most files that the record may have. */
  max?: number;
}

/** Adds photos and files to a form's record. `attachmentEdits` gives what to save with it. */
export function AttachmentField<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { parentId, label, hint, max = 12 } = props;
  const { control, getValues, setValue } = props.form as unknown as UseFormReturn;
  const { added, removedIds } = changesIn(useWatch({ control, name: ATTACHMENTS }));
  const isAdded = (id: string) => added.some((file) => file.id === id);
  const saved = useAttachments(parentId) ?? [];
  const shown = [...saved.filter(({ id }) => !removedIds.includes(id) && !isAdded(id)), ...added];

  const change = (to: (now: AttachmentChanges) => Partial<AttachmentChanges>) => {
    const now = changesIn(getValues(ATTACHMENTS));
    setValue(ATTACHMENTS, { ...now, ...to(now) }, { shouldDirty: true });
  };
  const remove = (id: string) => {
    if (!isAdded(id)) return change((now) => ({ removedIds: [...now.removedIds, id] }));
    change((now) => ({ added: now.added.filter((file) => file.id !== id) }));
    discard(currentSession(), 'chosen', [id]).catch(notify.error);
  };

  return (
    <FieldFrame label={label} hint={hint} optional>
      {shown.length > 0 && (
        <Row gap="sm" wrap>
          {shown.map((file) => (
            <Thumbnail key={file.id} file={file} onRemove={() => remove(file.id)} />
          ))}
        </Row>
      )}
      <FileSources
        room={max - shown.length}
        onAdd={(file) => change((now) => ({ added: [...now.added, file] }))}
        onAdding={(adding) => change(() => ({ adding }))}
      />
    </FieldFrame>
  );
}
