import type { ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { InputOutline } from './InputOutline';
import type { BoxProps } from './inputProps';

export interface InputProps extends BoxProps {
  /** Its name for screen readers. */
  label: string;
  icon?: IconName;
  /** A unit or a button, inside the box. */
  trailing?: ReactNode;
}

/** The bare text box inside every field, for text that no form holds. */
export function Input({ label, icon, trailing, ...props }: InputProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <InputOutline
      {...props}
      aria-label={label}
      aria-invalid={props.invalid}
      shape={[styles.outline, props.editable === false && styles.locked]}
      render={(input) => (
        <View style={styles.box}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} tone="muted" />
            </View>
          )}
          <TextInput
            {...input}
            placeholderTextColor={colors.inkMuted}
            style={[styles.input, icon && styles.indented, props.multiline && styles.multiline]}
          />
          {trailing}
        </View>
      )}
    />
  );
}

const HEIGHT = 52;

const useStyles = makeStyles(({ colors, fonts, space, radius, target }) => ({
  outline: { top: 0, borderRadius: radius.lg, backgroundColor: colors.surface },
  locked: { backgroundColor: colors.surfaceMuted },
  box: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  icon: {
    position: 'absolute',
    top: 0,
    left: space.lg,
    height: HEIGHT,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHT,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    // Safari zooms the page in on a field with smaller text.
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  indented: { paddingLeft: target + 2 },
  multiline: {
    minHeight: 112,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
    // Grows with its text, as it does by itself on a phone.
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
}));
