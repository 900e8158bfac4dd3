import type { StyleProp, ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { makeStyles } from '../../theme';

/** The centred column that a screen's header, content and footer all keep to. */
export function useColumn(narrow = false): StyleProp<ViewStyle> {
  const { wide } = useLayout();
  const styles = useStyles();
  return [styles.column, narrow && styles.narrow, wide && styles.wide];
}

const useStyles = makeStyles(({ space }) => ({
  column: { width: '100%', maxWidth: 1240, alignSelf: 'center', paddingHorizontal: space.lg },
  narrow: { maxWidth: 760 },
  wide: { paddingHorizontal: space.xxxl },
}));
