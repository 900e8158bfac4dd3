import Ionicons from '@expo/vector-icons/Ionicons';
import { configureFonts, DefaultTheme } from 'react-native-paper';
import type { MD3Theme, ProviderProps } from 'react-native-paper';
import type { Theme } from './themes';

/** The Material icons that Paper and its pickers ask for, and the Ionicons drawn in their place. */
const IONICONS: Record<string, keyof typeof Ionicons.glyphMap> = {
  calendar: 'calendar-outline',
  check: 'checkmark',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

export const paperSettings: ProviderProps['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons name={IONICONS[String(name)]} color={color} size={size} aria-hidden />
  ),
};

export function paperTheme({ dark, colors, tones, fonts }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark,
    fonts: configureFonts({ config: { fontFamily: fonts.semibold, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentInk,
      onPrimary: colors.canvas,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accentInk,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accentInk,
      background: colors.canvas,
      onBackground: colors.ink,
      surface,
      onSurface: colors.ink,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.inkMuted,
      onSurfaceDisabled: tones.neutral.fill,
      outline: colors.lineStrong,
      outlineVariant: colors.line,
      error: tones.red.ink,
      backdrop: colors.scrim,
      elevation: {
        ...DefaultTheme.colors.elevation,
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
