import { Children, isValidElement, type ReactNode, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { translateSentence, useTranslation } from '../../i18n';
import { makeStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  label?: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  anchor?: Ref<View>;
  children: ReactNode;
  /** Under the hint or error, which stays next to the control. */
  below?: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, optional, error, anchor, children, below }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View ref={anchor} collapsable={false} style={styles.frame}>
      {!!label && (
        <View style={[styles.line, styles.head]}>
          <Text variant="label" style={styles.words}>
            {label}
          </Text>
          {optional && (
            <Text variant="caption" tone="muted">
              {t('form.optional')}
            </Text>
          )}
        </View>
      )}
      {children}
      {!!error && (
        <View role="alert" style={styles.line}>
          <Icon name="alert-circle" size={16} tone="red" />
          <Text variant="caption" tone="red" style={styles.words}>
            {translateSentence(error)}
          </Text>
        </View>
      )}
      {!error && !!hint && (
        <Text variant="caption" tone="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
      {below}
    </View>
  );
}

/** Short fields side by side. They stack where each would get less than `least` pixels. */
export function FieldRow({ least = 150, children }: { least?: number; children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { flexBasis: least * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  frame: { gap: 6 },
  line: { flexDirection: 'row', gap: space.xs, paddingHorizontal: 2 },
  head: { alignItems: 'center' },
  words: { flex: 1 },
  hint: { paddingHorizontal: 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xl },
  cell: { flexGrow: 1, flexShrink: 1 },
}));
