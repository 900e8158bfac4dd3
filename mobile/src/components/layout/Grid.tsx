import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme';

const LARGE_TEXT = 1.3;

/** Equal cells: two to a row on a phone, `columns` on anything larger, half as many in large text. */
export function Grid({ columns = 4, children }: { columns?: number; children: ReactNode }) {
  const { compact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();
  const across = Math.ceil((compact ? 2 : columns) / (fontScale > LARGE_TEXT ? 2 : 1));
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width: `${100 / across}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
}));
