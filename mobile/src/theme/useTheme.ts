import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme, type Theme } from './themes';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => use(ThemeContext);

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
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
