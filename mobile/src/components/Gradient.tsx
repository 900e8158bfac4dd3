import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme';

/** The brand's two colours, from corner to corner of whatever holds it. */
export function Gradient({ borderRadius }: { borderRadius: number }) {
  const { gradientFrom, gradientTo } = useTheme().colors;
  return (
    <LinearGradient
      colors={[gradientFrom, gradientTo]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
