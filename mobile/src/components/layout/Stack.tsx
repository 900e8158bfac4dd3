import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeVariants, type Theme } from '../../theme';

type Gap = keyof Theme['space'];

interface Props extends ViewProps {
  gap?: Gap;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one under another, a step of the theme's spacing apart. */
export function Stack({ gap = 'md', grow, style, ...props }: Props) {
  return <View {...props} style={[useGap(gap), grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Stack {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const useGap = makeVariants((gap: Gap, { space }) => ({ gap: space[gap] }));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
});
