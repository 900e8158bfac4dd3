import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';

/** Soft swell for the foot of the sign-in screens. It stretches to its parent's width. */
export function FootWaves({ height = 88 }: { height?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={height} viewBox="0 0 400 88" preserveAspectRatio="none" aria-hidden>
      <G fill={colors.accent}>
        <Path d="M0 14C60 2 110 30 170 42S310 44 400 18V88H0Z" opacity="0.06" />
        <Path d="M0 58C70 66 130 24 210 28S330 66 400 48V88H0Z" opacity="0.08" />
        <Path d="M0 46C60 42 110 72 190 72S320 50 400 68V88H0Z" opacity="0.1" />
      </G>
    </Svg>
  );
}
