import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  tone?: Tone;
  /** A large figure under the title. */
  value?: string;
  caption?: string;
  pill?: ReactNode;
  onPress?: () => void;
}

/** In a narrower window, four large tiles have no room for a title beside the icon. */
const LARGE_FROM = 1200;

/** One square of a dashboard. Tiles stand in a `Grid`. */
export function Tile({ icon, title, tone, value, caption, pill, onPress }: Props) {
  const compact = useWindowDimensions().width < LARGE_FROM;
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={[styles.tile, compact && styles.tight]}>
      <View style={[styles.head, compact && styles.tightHead]}>
        <IconSquare icon={icon} tone={tone} size={compact ? 32 : 40} />
        <Text variant={compact ? 'label' : 'strong'}>{title}</Text>
      </View>
      {!!value && <Text variant="title">{value}</Text>}
      {!!caption && (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      )}
      {pill}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tile: { flexGrow: 1 },
  tight: { gap: space.sm, padding: space.md },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 10 },
  tightHead: { gap: space.sm },
}));
