import type { KeyboardEvent } from 'react';
import { Platform, Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '../theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Added under a finger or a pointer. A lavender wash unless given. */
  activeStyle?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: large enough for a thumb, with hover, press and focus. */
export function Touchable({ role = 'button', style, activeStyle, ...props }: Props) {
  const styles = useStyles();
  // react-native-web answers the space bar on buttons only.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    props.onPress();
  };
  return (
    <Pressable
      role={role}
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.target,
        style,
        (pressed || hovered) && (activeStyle ?? styles.active),
        pressed && styles.pressed,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors, target }) => ({
  target: {
    minWidth: target,
    minHeight: target,
    outlineColor: colors.accent,
    // Or a click leaves a caret, for which the browser searches the page in every later frame.
    userSelect: 'none',
  },
  active: { backgroundColor: colors.surfaceMuted },
  pressed: { opacity: 0.75 },
}));
