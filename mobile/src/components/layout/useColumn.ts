import { useMemo } from 'react';
import type { ViewStyle } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme';

/** The centred column that a screen's header, content and footer all keep to. */
export function useColumn(narrow = false): ViewStyle {
  const { space } = useTheme();
  const { wide } = useLayout();
  return useMemo(
    () => ({
      width: '100%',
      maxWidth: narrow ? 760 : 1240,
      alignSelf: 'center',
      paddingHorizontal: wide ? space.xxxl : space.lg,
    }),
    [narrow, wide, space],
  );
}
