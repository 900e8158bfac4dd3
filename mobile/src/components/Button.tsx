import { createContext, use } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLingering } from '../hooks/useLingering';
import { inkColor, makeStyles, useTheme } from '../theme';
import type { Action } from './action';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

interface Props extends Action {
  /** 56 px high, for the one main action of a screen. */
  large?: boolean;
  busy?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

/** True where buttons stand in a row, and so all keep to the usual height. */
export const InButtonRow = createContext(false);

const INKS = { primary: 'onAccent', secondary: 'default', quiet: 'accent', danger: 'red' } as const;

export function Button({ label, icon, variant = 'primary', disabled, ...props }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const large = !use(InButtonRow) && props.large;
  const { press, working, resting } = useSinglePress(props.onPress);
  const busy = props.busy === true || working;
  const spinning = useLingering(busy);
  const ink = INKS[variant];
  return (
    <Touchable
      onPress={press}
      disabled={disabled || props.busy || resting}
      aria-busy={busy}
      aria-label={props.accessibleName ?? label}
      style={[
        styles.button,
        styles[variant],
        large && styles.large,
        disabled && styles.disabled,
        props.style,
      ]}
      activeStyle={variant === 'primary' || variant === 'danger' ? styles.dimmed : undefined}
    >
      {variant === 'primary' && <Gradient borderRadius={theme.radius[large ? 'lg' : 'md']} />}
      <View style={styles.content}>
        {spinning && <ActivityIndicator color={inkColor(theme, ink)} aria-hidden />}
        {!spinning && icon && <Icon name={icon} tone={ink} />}
        <Text variant={large ? 'strong' : 'label'} tone={ink} centered style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, shadow }) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    outlineOffset: 2,
  },
  large: { minHeight: 56, borderRadius: radius.lg, paddingHorizontal: space.xxl },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.gradientTo, boxShadow: shadow.md },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.lineStrong },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: tones.red.tint },
  dimmed: { opacity: 0.9 },
  disabled: { opacity: 0.45 },
}));
