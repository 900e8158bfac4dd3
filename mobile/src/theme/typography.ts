import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Platform } from 'react-native';

/** The font files, for expo-font to load. */
export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

/** A browser would draw the scripts that Inter lacks in a serif face. */
const family = (name: keyof typeof fontAssets) =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

/** Each weight is a family of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: family('Inter_400Regular'),
  semibold: family('Inter_600SemiBold'),
  heavy: family('Inter_800ExtraBold'),
};

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const type = {
  display: face(fonts.heavy, 32, 38, -0.8),
  title: face(fonts.heavy, 26, 32, -0.6),
  heading: face(fonts.heavy, 18, 24, -0.3),
  strong: face(fonts.semibold, 16, 22, -0.15),
  body: face(fonts.regular, 15, 22),
  label: face(fonts.semibold, 14, 20),
  caption: face(fonts.regular, 13, 18),
  badge: face(fonts.semibold, 12, 16),
  overline: { ...face(fonts.heavy, 11, 16, 0.8), textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof type;
