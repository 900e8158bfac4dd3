import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Tone } from './colors';
import { inkColor, lightTheme, type Ink, type Theme } from './themes';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => use(ThemeContext);

const unbuilt: ((theme: Theme) => unknown)[] = [];

/** Builds the styles of all that has been loaded, which a screen would do as it first opens. */
export function buildStyles(theme: Theme): void {
  for (const stylesFor of unbuilt.splice(0)) stylesFor(theme);
}

/** Makes a hook that gives a component's styles. They are built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  const stylesFor = (theme: Theme) => {
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
  unbuilt.push(stylesFor);
  return function useStyles() {
    return stylesFor(useTheme());
  };
}

/**
 * `makeStyles` for a style that follows a prop with a handful of values, such as a tone or a size. A
 * browser gets a class for each, where an inline style would be worked out again for every element.
 */
export function makeVariants<Key extends string | number>(
  build: (key: Key, theme: Theme) => TextStyle,
): (key: Key) => TextStyle {
  const built = new Map<Theme, Map<Key, TextStyle>>();
  const variantFor = (theme: Theme, key: Key) => {
    const variants = built.get(theme) ?? new Map<Key, TextStyle>();
    const style = variants.get(key) ?? StyleSheet.create({ style: build(key, theme) }).style;
    built.set(theme, variants.set(key, style));
    return style;
  };
  return function useVariant(key) {
    return variantFor(useTheme(), key);
  };
}

/** The style that gives text or an icon one of the theme's inks. */
export const useInk = makeVariants((ink: Ink, theme) => ({ color: inkColor(theme, ink) }));

/** The style that lays a tone's tint behind something. */
export const useTint = makeVariants((tone: Tone, { tones }) => ({
  backgroundColor: tones[tone].tint,
}));
