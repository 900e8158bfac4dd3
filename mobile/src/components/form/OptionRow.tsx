import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Icon } from '../Icon';
import type { Option } from '../option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props extends Pick<Option, 'label' | 'caption'> {
  role: 'radio' | 'checkbox';
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

const MARKS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

/** One line of a list to choose from. */
export function OptionRow({ role, label, caption, checked, disabled, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={MARKS[role][checked ? 'on' : 'off']}
        size={24}
        tone={checked && !disabled ? 'accent' : 'muted'}
      />
      <View style={styles.words}>
        <Text>{label}</Text>
        {!!caption && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    outlineOffset: -2,
  },
  words: { flex: 1 },
}));
