import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../theme';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button, which must then hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A raised surface that pads and spaces its children. */
export function Card({ children, onPress, style }: Props) {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={[styles.card, style]} activeStyle={styles.active}>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadow }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
    boxShadow: shadow.sm,
  },
  active: { borderColor: colors.accent },
}));
