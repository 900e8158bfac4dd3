import { TextInput } from 'react-native-paper';
import { useTheme } from '../theme';
import type { OutlineProps } from './inputProps';

/** The border of a text box, which shows focus and errors. */
export function InputOutline({ invalid, inputRef, shape, ...props }: OutlineProps) {
  const { colors } = useTheme();
  return (
    <TextInput
      {...props}
      ref={inputRef}
      mode="outlined"
      dense
      error={invalid}
      activeOutlineColor={colors.accent}
      outlineStyle={shape}
    />
  );
}
