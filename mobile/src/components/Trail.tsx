import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTint, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TrailEntry {
  id: string;
  title: string;
  /** When, and by whom. */
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Notes as text, or photos, pills and buttons. */
  body?: ReactNode;
  onPress?: () => void;
}

/** One entry, for a long history that a virtualised list draws row by row. */
export function TrailRow(props: Omit<TrailEntry, 'id'> & { last?: boolean }) {
  const { title, caption, icon = 'ellipse', tone = 'accent', body, onPress, last } = props;
  const tint = useTint(tone);
  const styles = useStyles();
  const words = (
    <View style={styles.words}>
      <Text variant="label">{title}</Text>
      {!!caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.node, tint]}>
          <Icon name={icon} size={icon === 'ellipse' ? 10 : 16} tone={tone} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !last && styles.spaced]}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.head}>
            {words}
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Touchable>
        ) : (
          <View style={styles.head}>{words}</View>
        )}
        {!!body && (typeof body === 'string' ? <Text selectable>{body}</Text> : body)}
      </View>
    </View>
  );
}

/** A timeline: events down a line, in the order given. */
export const Trail = memo(function Trail({ entries }: { entries: readonly TrailEntry[] }) {
  return (
    <View>
      {entries.map(({ id, ...entry }, index) => (
        <TrailRow key={id} {...entry} last={index === entries.length - 1} />
      ))}
    </View>
  );
});

const NODE = 32;

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center', gap: space.xs, paddingTop: space.xs },
  node: {
    width: NODE,
    height: NODE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.line },
  content: { flex: 1, gap: space.xs },
  spaced: { paddingBottom: space.lg },
  head: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.sm },
  words: { flex: 1, minHeight: NODE + space.sm, justifyContent: 'center' },
}));
