import { REST_COMMENT_LIMIT, type RestBook, type RestDay } from '@sternlight/domain';
import { useState } from 'react';
import { Card, Facts, FieldFrame, Input, MenuGroup, MenuRow, Sheet } from '../../../components';
import { useViewer } from '../../../hooks/useViewer';
import { useTranslation } from '../../../i18n';
import { describeHours } from '../words';
import { OwnPatterns } from './OwnPatterns';
import { Periods } from './Periods';
import { RangeForm } from './RangeForm';
import type { Drafts } from './useDrafts';

interface Props {
  day: RestDay;
  editable: boolean;
  onChange: Drafts['change'];
}

/** A day's periods and comment in words, to edit or only to read. */
export function DayDetails({ day, editable, onChange }: Props) {
  const { t } = useTranslation('rest');
  if (editable) {
    return (
      <>
        <Periods cells={day.restCells} onChange={(restCells) => onChange({ restCells })} />
        <FieldFrame label={t('day.comment')} hint={t('day.commentHint')} optional>
          <Input
            multiline
            label={t('day.comment')}
            maxLength={REST_COMMENT_LIMIT}
            value={day.comment}
            onChangeText={(comment) => onChange({ comment })}
          />
        </FieldFrame>
      </>
    );
  }
  return (
    <Card>
      <Facts
        items={[
          { label: t('periods.title'), value: describeHours(day), full: true },
          day.comment !== '' && { label: t('day.comment'), value: day.comment, full: true },
        ]}
      />
    </Card>
  );
}

/** What is done less often: filling a range, keeping a pattern and clearing the day. */
export function DayTools({ book, day, editable, onChange }: Props & { book: RestBook }) {
  const { t } = useTranslation('rest');
  const { can } = useViewer();
  const [open, setOpen] = useState<'range' | 'patterns'>();
  const close = () => setOpen(undefined);
  if (!can('edit', 'restDays', book)) return null;
  return (
    <>
      <MenuGroup>
        <MenuRow icon="albums-outline" label={t('range.title')} onPress={() => setOpen('range')} />
        <MenuRow icon="star-outline" label={t('pattern.own')} onPress={() => setOpen('patterns')} />
        {editable && day.restCells && (
          <MenuRow
            icon="backspace-outline"
            tone="red"
            chevron={false}
            label={t('day.clear')}
            onPress={() => onChange({ restCells: null })}
          />
        )}
      </MenuGroup>
      <Sheet firm open={open === 'range'} title={t('range.title')} onClose={close}>
        <RangeForm book={book} day={day} onDone={close} />
      </Sheet>
      <Sheet firm open={open === 'patterns'} title={t('pattern.own')} onClose={close}>
        <OwnPatterns cells={day.restCells} onDone={close} />
      </Sheet>
    </>
  );
}
