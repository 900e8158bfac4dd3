import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  tone?: Tone;
  /** A large figure over the title. */
  value?: string;
  caption?: string;
  pill?: ReactNode;
  onPress?: () => void;
}

/** One square of a dashboard. Tiles stand in a `Grid`. */
export function Tile({ icon, title, tone, value, caption, pill, onPress }: Props) {
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconSquare icon={icon} tone={tone} />
      <View style={styles.words}>
        {!!value && <Text variant="title">{value}</Text>}
        <Text variant="strong">{title}</Text>
        {!!caption && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
      {pill}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  tile: { flexGrow: 1, gap: space.sm },
  words: { gap: 2, paddingTop: space.xs },
}));
