import { formatDate, voidingCompletion, type MaintenanceCompletion } from '@sternlight/domain';
import { memo } from 'react';
import { Button, confirm, notify, Row, Stack, Text, TrailRow } from '../../components';
import { save } from '../../hooks/useRecords';
import { useViewer } from '../../hooks/useViewer';
import { useTranslation } from '../../i18n';
import { formatDateTime } from '../../utils/format';
import { AttachmentStrip } from '../files';
import { describeDone } from './words';

interface Props {
  completion: MaintenanceCompletion;
  last: boolean;
}

/** One time that a job was done, on a task's timeline. */
export const CompletionRow = memo(function CompletionRow({ completion, last }: Props) {
  const { id, doneAt, hours, notes, authorId, deleted, updatedBy, updatedAt } = completion;
  const { t } = useTranslation('maintenance');
  const { can, nameOf } = useViewer();

  async function voidIt() {
    const question = { title: t('history.voidTitle'), message: t('history.voidMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('history.voidConfirm'), danger: true })))
      return;
    await save(...voidingCompletion(id));
    notify.success(t('history.voided'));
  }

  const body = (
    <Stack gap="sm">
      {!!notes && (
        <Text selectable tone={deleted ? 'muted' : 'default'}>
          {notes}
        </Text>
      )}
      <AttachmentStrip parentId={id} />
      {deleted && (
        <Text variant="caption" tone="red">
          {t('voidedBy', { name: nameOf(updatedBy), when: formatDateTime(updatedAt) })}
        </Text>
      )}
    </Stack>
  );
  return (
    <Row gap="xs" style={{ alignItems: 'flex-start' }}>
      <Stack grow>
        <TrailRow
          title={describeDone(doneAt, hours)}
          caption={nameOf(authorId)}
          icon={deleted ? 'close' : 'checkmark'}
          tone={deleted ? 'neutral' : 'green'}
          body={body}
          last={last}
        />
      </Stack>
      {!deleted && can('remove', 'maintenanceCompletions', completion) && (
        <Button
          variant="quiet"
          label={t('void')}
          accessibleName={t('history.voidOne', { date: formatDate(doneAt) })}
          onPress={voidIt}
        />
      )}
    </Row>
  );
});
