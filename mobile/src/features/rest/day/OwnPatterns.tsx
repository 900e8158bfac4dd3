import { removing, type RecordOf } from '@sternlight/domain';
import { confirm, Form, IconButton, Row, Stack, Text, TextField } from '../../../components';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { save, useRecords } from '../../../hooks/useRecords';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { DayBar } from '../DayBar';

function PatternForm({ restCells, onDone }: { restCells: boolean[]; onDone: () => void }) {
  const { t } = useTranslation('rest');
  const { me } = useViewer();
  const { form, editOf } = useRecordForm('restPatterns', null, { memberId: me.id, restCells });
  return (
    <Form
      form={form}
      submitLabel={t('pattern.keep')}
      onSubmit={(values) => save(editOf(values)).then(onDone)}
    >
      <TextField control={form.control} name="name" label={t('pattern.name')} />
      <DayBar cells={restCells} />
    </Form>
  );
}

/** The member's own patterns, and a form that keeps the day on the grid as one more. */
export function OwnPatterns({ cells, onDone }: { cells: boolean[] | null; onDone: () => void }) {
  const { t } = useTranslation(['rest', 'common']);
  const own = useRecords('restPatterns') ?? [];

  async function remove({ id, name }: RecordOf<'restPatterns'>) {
    const sure = await confirm({
      title: t('pattern.deleteTitle', { name }),
      message: t('pattern.deleteMessage'),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (sure) await save(removing('restPatterns', id));
  }
  return (
    <>
      {own.map((pattern) => (
        <Row key={pattern.id}>
          <Stack grow gap="xs">
            <Text variant="label">{pattern.name}</Text>
            <DayBar cells={pattern.restCells} />
          </Stack>
          <IconButton
            icon="trash-outline"
            tone="red"
            label={t('common:remove', { name: pattern.name })}
            onPress={() => remove(pattern)}
          />
        </Row>
      ))}
      {cells ? (
        <PatternForm restCells={cells} onDone={onDone} />
      ) : (
        <Text tone="muted">{t('pattern.ownHint')}</Text>
      )}
    </>
  );
}
