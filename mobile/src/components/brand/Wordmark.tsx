import { Text } from 'react-native';
import { useTheme } from '../../theme';

/** The name as a logo: never translated, and not scaled with the system's text size. */
export function Wordmark({ size = 32 }: { size?: number }) {
  const { colors, fonts } = useTheme();
  const face = { fontFamily: fonts.heavy, fontSize: size, letterSpacing: size * -0.03 };
  return (
    <Text allowFontScaling={false} style={[face, { color: colors.ink }]}>
      Stern<Text style={{ color: colors.accent }}>light</Text>
    </Text>
  );
}
