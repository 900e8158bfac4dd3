import { Children, isValidElement, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLingering } from '../hooks/useLingering';
import { makeStyles, useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Section } from './Section';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';
import { useSinglePress } from './useSinglePress';

/** Rows on one card, with a line between each two. */
export function MenuGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  const card = (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

interface RowProps {
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** At the end of the row: a text, or a pill. */
  value?: ReactNode;
  /** Makes the row a switch, which `onPress` turns. */
  checked?: boolean;
  /** Turn it off for a row that acts rather than leads somewhere. */
  chevron?: boolean;
  disabled?: boolean;
  onPressIn?: () => void;
  onPress?: () => unknown;
}

export function MenuRow({ label, caption, icon, tone, value, checked, ...props }: RowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { press, working, resting } = useSinglePress(props.onPress);
  const spinning = useLingering(working);
  const isSwitch = checked !== undefined;
  const content = (
    <>
      {icon && <IconSquare icon={icon} tone={tone} size={36} />}
      <View style={styles.words}>
        <Text variant="label" tone={tone === 'red' ? 'red' : 'default'}>
          {label}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          {isValidElement(value) ? value : <Text tone="muted">{value}</Text>}
        </View>
      )}
      {spinning && <ActivityIndicator color={colors.accentInk} aria-hidden />}
      {isSwitch && <Toggle on={checked} />}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      aria-busy={working}
      disabled={props.disabled || resting}
      onPressIn={props.onPressIn}
      onPress={press}
      style={[styles.row, props.disabled && styles.disabled]}
    >
      {content}
      {(props.chevron ?? !isSwitch) && <Icon name="chevron-forward" size={18} tone="muted" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divided: { borderTopWidth: 1, borderColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -3,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.45 },
}));
