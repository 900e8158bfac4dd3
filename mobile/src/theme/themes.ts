import { darkColors, darkTones, lightColors, lightTones, type Tone } from './colors';
import { fonts, type } from './typography';

const shadowsOf = (rgb: string) => ({
  sm: `0 2px 8px rgba(${rgb}, 0.06)`,
  md: `0 6px 16px rgba(${rgb}, 0.2)`,
  lg: `0 16px 40px rgba(${rgb}, 0.22)`,
});

export const lightTheme = {
  dark: false,
  colors: lightColors,
  tones: lightTones,
  fonts,
  type,
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 },
  radius: { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 },
  /** Values for `boxShadow`. */
  shadow: shadowsOf('74, 63, 216'),
  /** The least width and height of anything that can be tapped. */
  target: 44,
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  dark: true,
  colors: darkColors,
  tones: darkTones,
  shadow: shadowsOf('0, 0, 0'),
};

/** The colours that text and icons may take. */
export type Ink = Tone | 'default' | 'muted' | 'onAccent';

export function inkColor({ colors, tones }: Theme, ink: Ink): string {
  if (ink === 'default') return colors.ink;
  if (ink === 'muted') return colors.inkMuted;
  return ink === 'onAccent' ? colors.onAccent : tones[ink].ink;
}
