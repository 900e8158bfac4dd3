import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperSettings, paperTheme } from './paper';
import { darkTheme, lightTheme } from './themes';
import { ThemeContext } from './useTheme';

export type Appearance = 'system' | 'light' | 'dark';

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

/** Gives one theme to our components and to Paper's. */
export function ThemeProvider({ appearance, children }: Props) {
  const system = useColorScheme();
  const theme = (appearance === 'system' ? system : appearance) === 'dark' ? darkTheme : lightTheme;
  const paper = useMemo(() => paperTheme(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paper} settings={paperSettings}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
