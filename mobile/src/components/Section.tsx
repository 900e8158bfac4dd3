import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import type { Action, Maybe } from './action';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Maybe<Action>;
  children?: ReactNode;
}

/** A small heading, perhaps with an action, over the cards that belong to it. */
export function Section({ title, action, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Text variant="overline" tone="muted" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <Button variant="quiet" {...action} style={styles.action} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  section: { gap: space.md, paddingTop: space.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1, paddingLeft: space.xs },
  action: { marginVertical: -14, maxWidth: '60%' },
}));
