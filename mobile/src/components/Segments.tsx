import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon } from './Icon';
import type { ChooserProps, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Two to four views or modes, side by side. */
export function Segments<Value extends OptionValue>(props: ChooserProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label, icon }) => {
        const selected = value === props.value;
        const ink = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={selected}
            aria-label={label}
            onPress={() => props.onChange(value)}
            style={[styles.segment, selected && styles.selected]}
            activeStyle={!selected && styles.active}
          >
            {icon && <Icon name={icon} size={16} tone={ink} />}
            <Text variant="label" tone={ink} centered style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ dark, colors, space, radius, shadow }) => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    padding: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
  },
  selected: {
    backgroundColor: dark ? colors.accentTint : colors.surface,
    borderColor: colors.lineStrong,
    boxShadow: shadow.sm,
  },
  active: { backgroundColor: colors.line },
  label: { flexShrink: 1 },
}));
