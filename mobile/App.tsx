import { QueryClientProvider } from '@tanstack/react-query';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './src/components/motion';
import { queryClient } from './src/hooks/queryClient';
import { Launch } from './src/navigation/Launch';
import { useSettings } from './src/store/settings';
import { ThemeProvider } from './src/theme';

export function App() {
  const appearance = useSettings((settings) => settings.appearance);
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider appearance={appearance}>
            <Launch />
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
