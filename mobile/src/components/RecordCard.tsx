import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Row } from './layout/Stack';
import { Text } from './Text';

export interface RecordCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** One pill, or several in a fragment. */
  pill?: ReactNode;
  footer?: ReactNode;
  onPress?: () => void;
}

/** One record in a list. Its pills stand beside the title where there is room, else under it. */
export function RecordCard(props: RecordCardProps) {
  const { title, subtitle, icon, tone, leading, pill, footer, onPress } = props;
  const styles = useStyles();
  return (
    <Card onPress={onPress}>
      <View style={styles.top}>
        {leading ?? (icon && <IconSquare icon={icon} tone={tone} />)}
        <View style={styles.body}>
          <View style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="caption" tone="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {!!pill && (
            <Row gap="xs" wrap>
              {pill}
            </Row>
          )}
        </View>
        {onPress && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </View>
        )}
      </View>
      {footer}
    </Card>
  );
}

const useStyles = makeStyles(({ space, target }) => ({
  top: { flexDirection: 'row', gap: space.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 2 },
  chevron: { maxHeight: target, justifyContent: 'center' },
}));
