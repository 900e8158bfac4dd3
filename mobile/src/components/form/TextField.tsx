import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from '../../i18n';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from '../Input';
import { FieldFrame } from './FieldFrame';
import { Suggestions } from './Suggestions';
import { useField, type FieldProps } from './useField';

interface Props<Values extends FieldValues>
  extends FieldProps<Values>, Omit<InputProps, 'value' | 'onChangeText' | 'invalid' | 'inputRef'> {
  /** Hides what is typed, with a button to show it. */
  password?: boolean;
  suggestions?: readonly string[];
}

/** A text. It also takes a `TextInput`'s props, such as `multiline` and `inputMode`. */
export function TextField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, hint, optional, disabled, password, suggestions, ...native } = props;
  const { t } = useTranslation();
  const { value, setValue, frame, input } = useField<string, Values>(props);
  const [revealed, setRevealed] = useState(false);

  const secret: Partial<InputProps> = {
    secureTextEntry: !revealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={revealed ? 'eye-off-outline' : 'eye-outline'}
        tone="muted"
        label={t(revealed ? 'form.hide' : 'form.show')}
        onPress={() => setRevealed(!revealed)}
      />
    ),
  };
  const offers = suggestions && !disabled && (
    <Suggestions suggestions={suggestions} typed={value ?? ''} onPick={setValue} />
  );
  return (
    <FieldFrame {...frame} below={offers}>
      <Input
        {...input}
        {...(password && secret)}
        {...native}
        value={value ?? ''}
        onChangeText={setValue}
      />
    </FieldFrame>
  );
}
