import { fold } from '@sternlight/domain';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../i18n';
import { Chip } from '../Chips';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { Row } from '../layout/Stack';
import { FieldFrame } from './FieldFrame';
import { Suggestions } from './Suggestions';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Pick<InputProps, 'icon' | 'placeholder' | 'autoCapitalize'> {
  suggestions?: readonly string[];
}

function withEntry(entries: string[], typed: string): string[] {
  const entry = typed.trim();
  const isKnown = entries.some((other) => fold(other) === fold(entry));
  return entry === '' || isKnown ? entries : [...entries, entry];
}

/** A list of short texts. What is still being typed already counts, so saving never drops it. */
export function TagsField<Values extends FieldValues>(props: Props<Values>) {
  const { suggestions, icon, placeholder, autoCapitalize, disabled } = props;
  const { t } = useTranslation();
  const { value, setValue, frame, input } = useField<string[], Values>(props);
  const [draft, setDraft] = useState({ added: [] as string[], typed: '' });

  const isCurrent = JSON.stringify(withEntry(draft.added, draft.typed)) === JSON.stringify(value);
  const { added, typed } = isCurrent ? draft : { added: value ?? [], typed: '' };
  const change = (entries: string[], text: string) => {
    setDraft({ added: entries, typed: text });
    setValue(withEntry(entries, text));
  };
  const add = (entry: string) => change(withEntry(added, entry), '');
  const remove = (entry: string) =>
    change(
      added.filter((other) => other !== entry),
      typed,
    );

  const offers = suggestions && !disabled && (
    <Suggestions
      suggestions={suggestions.filter((suggestion) => !added.includes(suggestion))}
      typed={typed}
      onPick={add}
    />
  );
  return (
    <FieldFrame {...frame} below={offers}>
      {added.length > 0 && (
        <Row gap="sm" wrap>
          {added.map((entry) => (
            <Chip
              key={entry}
              label={entry}
              icon="close"
              accessibleName={t('remove', { name: entry })}
              disabled={disabled}
              onPress={() => remove(entry)}
            />
          ))}
        </Row>
      )}
      <Input
        {...input}
        {...{ icon, placeholder, autoCapitalize }}
        value={typed}
        onChangeText={(text) => change(added, text)}
        onSubmitEditing={() => add(typed)}
        blurOnSubmit={false}
        trailing={
          <IconButton
            icon="add-circle"
            tone="accent"
            label={t('form.addEntry')}
            disabled={typed.trim() === ''}
            onPress={() => add(typed)}
          />
        }
      />
    </FieldFrame>
  );
}
