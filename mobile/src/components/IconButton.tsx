import { ActivityIndicator } from 'react-native';
import { inkColor, makeStyles, useTheme, type Ink } from '../theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

interface Props extends Omit<Action, 'variant'> {
  icon: IconName;
  tone?: Ink;
}

/** A 44 px button that shows only an icon. `label` is its name for screen readers. */
export function IconButton({ icon, label, tone = 'default', disabled, onPress }: Props) {
  const theme = useTheme();
  const styles = useStyles();
  const { press, working, resting } = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={working}
      disabled={disabled || resting}
      onPress={press}
      style={[styles.button, disabled && styles.disabled]}
    >
      {working ? (
        <ActivityIndicator color={inkColor(theme, tone)} aria-hidden />
      ) : (
        <Icon name={icon} size={22} tone={tone} />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  disabled: { opacity: 0.35 },
}));
