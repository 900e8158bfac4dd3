import { View } from 'react-native';
import { makeStyles, useTheme, type Tone } from '../theme';
import type { Action, Maybe } from './action';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { LEVEL_ICONS } from './Pill';
import { Text } from './Text';

interface Props {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Maybe<Action>;
}

const ICONS: Partial<Record<Tone, IconName>> = LEVEL_ICONS;

/** A tinted banner. Screen readers announce a red one when it appears. */
export function Notice({ title, message, tone = 'accent', icon, action }: Props) {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <View style={styles.content}>
        <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={tone} />
        <View style={styles.words}>
          {!!title && (
            <Text variant="label" tone={tone}>
              {title}
            </Text>
          )}
          {!!message && <Text variant="caption">{message}</Text>}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.lg,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    gap: space.sm,
    padding: 2,
  },
  words: { flex: 1, gap: 2, justifyContent: 'center' },
  action: { borderWidth: 0, maxWidth: '100%' },
}));
