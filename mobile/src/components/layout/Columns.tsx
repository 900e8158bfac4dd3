import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { useRoomy } from './useRoomy';

/** `aside` is a second column where there is room, and follows `children` otherwise. */
export function Columns({ children, aside }: { children: ReactNode; aside?: ReactNode }) {
  const roomy = useRoomy();
  const styles = useStyles();
  return (
    <View style={roomy ? styles.columns : styles.column}>
      <View style={[styles.column, roomy && styles.main]}>{children}</View>
      {!!aside && <View style={[styles.column, roomy && styles.aside]}>{aside}</View>}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
  column: { gap: space.lg },
  main: { flex: 3 },
  aside: { flex: 2 },
}));
