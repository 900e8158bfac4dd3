import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme';

/** `aside` is a second column when wide, and follows `children` otherwise. */
export function Columns({ children, aside }: { children: ReactNode; aside?: ReactNode }) {
  const { wide } = useLayout();
  const styles = useStyles();
  return (
    <View style={wide ? styles.columns : styles.column}>
      <View style={[styles.column, wide && styles.main]}>{children}</View>
      {aside !== undefined && <View style={[styles.column, wide && styles.aside]}>{aside}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  column: { gap: space.lg },
  main: { flex: 3 },
  aside: { flex: 2 },
}));
