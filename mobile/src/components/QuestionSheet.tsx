import { field } from '@sternlight/domain';
import { useState } from 'react';
import { useTranslation } from '../i18n';
import { Button } from './Button';
import { FieldFrame } from './form/FieldFrame';
import { Input } from './Input';
import { Row, Stack } from './layout/Stack';
import type { Question } from './questions';
import { Sheet } from './Sheet';
import { Text } from './Text';

const passage = field.text(field.TEXT_LIMITS.paragraph).min(1, 'This is required.');

export function QuestionSheet({ question }: { question: Question }) {
  const { title, message, label, confirmLabel, cancelLabel, danger, settle } = question;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const answer = (question.multiline ? passage : field.label).safeParse(text);
  const error = tried ? answer.error?.issues[0]?.message : undefined;

  const decline = () => settle(null);
  const accept = () => {
    if (label && !answer.success) setTried(true);
    else settle(answer.data ?? '');
  };

  const buttons = (
    <Row>
      <Stack grow>
        <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={decline} />
      </Stack>
      <Stack grow>
        <Button variant={danger ? 'danger' : 'primary'} label={confirmLabel} onPress={accept} />
      </Stack>
    </Row>
  );
  return (
    <Sheet open title={title} onClose={decline} firm={text !== ''} footer={buttons}>
      {!!message && <Text tone="muted">{message}</Text>}
      {!!label && (
        <FieldFrame label={label} error={error}>
          <Input
            autoFocus
            label={label}
            value={text}
            invalid={error !== undefined}
            onChangeText={setText}
            multiline={question.multiline}
            onSubmitEditing={question.multiline ? undefined : accept}
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
