import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';

/** The app's icon: a yacht under way, her stern light shining aft. Same drawing as assets/mark.svg. */
export function LogoTile({ size = 72 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width="64" height="64" rx="16" fill={colors.gradientFrom} />
      <G fill={colors.onAccent}>
        <Circle cx="20.5" cy="22" r="3.6" />
        <Path d="M18 35.5 56 31.5Q52.5 38.5 46 42.5H14.5ZM25.5 32.7l3-6.2h8q5 0 10.5 3.9Z" />
      </G>
      <G fill="none" stroke={colors.onAccent} strokeWidth="2" strokeLinecap="round">
        <Path d="M20.5 24v12M13.5 22H9M15.5 17l-3-3M15.5 27l-3 3M20.5 15v-3" />
        <Path d="M10 48.5q3.5-2.6 7 0t7 0 7 0 7 0 7 0 7 0" opacity="0.6" />
      </G>
    </Svg>
  );
}
