import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { makeStyles, type Tone } from '../theme';
import { describeError } from '../utils/format';
import type { Action, Maybe } from './action';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

export interface BlankProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Maybe<Action>;
  /** A second way to go on, in a quieter button. */
  otherAction?: Maybe<Action>;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, title, message, tone, action, otherAction }: BlankProps) {
  const styles = useStyles();
  return (
    <View style={styles.blank}>
      <IconSquare icon={icon} tone={tone} size={88} />
      <View style={styles.words}>
        <Text variant="heading" role="heading" aria-level={2} centered>
          {title}
        </Text>
        {!!message && (
          <Text tone="muted" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
      {otherAction && <Button variant="quiet" {...otherAction} style={styles.other} />}
    </View>
  );
}

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Blank
      icon="alert-circle-outline"
      tone="red"
      title={t('failure.load')}
      message={describeError(error)}
      action={onRetry && { label: t('retry'), variant: 'secondary', onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  blank: {
    alignItems: 'center',
    gap: space.xl,
    paddingVertical: space.huge,
    paddingHorizontal: space.lg,
  },
  other: { marginTop: -space.md },
  words: { gap: space.sm, width: '100%', maxWidth: 360 },
}));
