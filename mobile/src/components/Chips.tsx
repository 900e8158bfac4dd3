import { ScrollView, View } from 'react-native';
import { makeStyles } from '../theme';
import { Icon, type IconName } from './Icon';
import type { ChooserProps, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Makes the chip one of a choice. Without it, the chip is a button. */
  selected?: boolean;
  accessibleName?: string;
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, selected, accessibleName, disabled, onPress }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'muted';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={accessibleName ?? label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled]}
      activeStyle={selected ? styles.selected : undefined}
    >
      {icon && <Icon name={icon} size={16} tone={ink} />}
      <Text variant="label" tone={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props<Value> extends ChooserProps<Value> {
  /** Keeps to one line that scrolls to the screen's edges, as filters do. Otherwise they wrap. */
  scroll?: boolean;
  disabled?: boolean;
}

/** A choice of one among a few. */
export function Chips<Value extends OptionValue | null>(props: Props<Value>) {
  const { label, options, value, onChange, scroll, disabled } = props;
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={scroll ? styles.line : styles.wrapped}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.surface,
    outlineOffset: 2,
  },
  selected: { backgroundColor: colors.gradientFrom, borderColor: colors.gradientFrom },
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, maxWidth: '100%' },
  line: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
}));
