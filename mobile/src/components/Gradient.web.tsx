import { useTheme } from '../theme';

/** expo-linear-gradient measures its box to find the angle, and then draws a second time. */
export function Gradient({ borderRadius }: { borderRadius: number }) {
  const { gradientFrom, gradientTo } = useTheme().colors;
  const background = `linear-gradient(to bottom right, ${gradientFrom}, ${gradientTo})`;
  return <div style={{ position: 'absolute', inset: 0, borderRadius, background }} />;
}
