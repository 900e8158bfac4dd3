import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from './useTheme';

const weight = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' }) as const;

/** The current theme, for `NavigationContainer`. */
export function useNavigationTheme(): NavigationTheme {
  const { dark, colors, tones, fonts } = useTheme();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.accentInk,
        background: colors.canvas,
        card: colors.surface,
        text: colors.ink,
        border: colors.line,
        notification: tones.red.ink,
      },
      fonts: {
        regular: weight(fonts.regular),
        medium: weight(fonts.semibold),
        bold: weight(fonts.semibold),
        heavy: weight(fonts.heavy),
      },
    }),
    [dark, colors, tones, fonts],
  );
}
