import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import type { OutlineProps } from './inputProps';

/** Paper's outline, drawn without Paper, whose animations ask a browser for the native driver. */
export function InputOutline({ invalid, inputRef, shape, render, ...props }: OutlineProps) {
  const { colors, tones } = useTheme();
  const [focused, setFocused] = useState(false);
  const border = {
    borderWidth: invalid || focused ? 2 : 1,
    borderColor: invalid ? tones.red.ink : colors[focused ? 'accent' : 'lineStrong'],
  };
  return (
    <View>
      <View style={[StyleSheet.absoluteFill, shape, border]} />
      {render({
        ...props,
        ref: inputRef,
        onFocus(event) {
          setFocused(true);
          props.onFocus?.(event);
        },
        onBlur(event) {
          setFocused(false);
          props.onBlur?.(event);
        },
      })}
    </View>
  );
}
