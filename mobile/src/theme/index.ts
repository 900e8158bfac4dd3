export type { Tone } from './colors';
export { useNavigationTheme } from './navigation';
export { ThemeProvider, type Appearance } from './ThemeProvider';
export { inkColor, type Ink, type Theme } from './themes';
export { fontAssets, type TextVariant } from './typography';
export { buildStyles, makeStyles, makeVariants, useInk, useTheme, useTint } from './useTheme';
