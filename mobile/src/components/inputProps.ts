import type { ReactNode, Ref } from 'react';
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from 'react-native';

type Colours = 'selectionColor' | 'cursorColor' | 'placeholderTextColor';

export interface BoxProps extends Omit<TextInputProps, 'style' | Colours> {
  invalid?: boolean;
  inputRef?: Ref<TextInput>;
}

export interface OutlineProps extends BoxProps {
  shape: StyleProp<ViewStyle>;
  render: (input: TextInputProps & { ref?: Ref<TextInput> }) => ReactNode;
}
