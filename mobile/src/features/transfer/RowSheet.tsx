import type { Corrections, Line, Register } from '@sternlight/domain/transfer';
import { useState } from 'react';
import { Button, FieldFrame, FieldRow, Input, Row, Sheet, Stack } from '../../components';
import { translateSentence, useTranslation } from '../../i18n';
import { placeOf } from './LineCard';

interface Props {
  line: Line;
  columns: Register['columns'];
  /** Null leaves the row out. */
  onCorrect: (typed: Corrections | null) => void;
  onClose: () => void;
}

/** Corrects a row's cells in place, those at fault first. The file itself is not changed. */
export function RowSheet({ line: { row, problems }, columns, onCorrect, onClose }: Props) {
  const { t } = useTranslation('transfer');
  const [typed, setTyped] = useState<Corrections>({});
  const cells = columns
    .map((column) => ({ ...column, problem: problems.find((one) => one.column === column.key) }))
    .filter(({ key, foreign, problem }) => problem ?? (!foreign || key in row.page.places))
    .sort((a, b) => Number(!a.problem) - Number(!b.problem));
  const apply = () => onCorrect(typed);

  return (
    <Sheet
      open
      broad
      unsaved={Object.keys(typed).length > 0}
      title={placeOf(row)}
      onClose={onClose}
      footer={
        <Row>
          <Button variant="secondary" label={t('row.leaveOut')} onPress={() => onCorrect(null)} />
          <Stack grow>
            <Button label={t('row.apply')} onPress={apply} />
          </Stack>
        </Row>
      }
    >
      <FieldRow least={240}>
        {cells.map(({ key, title, problem }) => {
          const [label, written] = [translateSentence(title), String(row.raw(key))];
          const error = key in typed ? undefined : problem?.message;
          return (
            <FieldFrame key={key} label={label} error={error}>
              <Input
                label={label}
                invalid={!!error}
                autoCorrect={false}
                multiline={written.includes('\n')}
                value={typed[key] ?? written}
                onChangeText={(text) => setTyped({ ...typed, [key]: text })}
                onSubmitEditing={apply}
              />
            </FieldFrame>
          );
        })}
      </FieldRow>
    </Sheet>
  );
}
