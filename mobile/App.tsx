import { SafeAreaProvider } from 'react-native-safe-area-context';

export function App() {
  return <SafeAreaProvider />;
}
