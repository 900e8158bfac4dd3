import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';
import { useSeascape } from '../../theme/seascape';
import { Yacht } from './Yacht';

const CLOUD = 'M0 0a9 9 0 0 1 11-9 14 14 0 0 1 26-4 11 11 0 0 1 16 6 7 7 0 0 1 9 7Z';
const CLOUDS = [
  'translate(-820 70)',
  'translate(-560 96) scale(0.8)',
  'translate(-360 62) scale(1.2)',
  'translate(-158 76)',
  'translate(22 48) scale(0.6)',
  'translate(128 100) scale(0.8)',
  'translate(380 66) scale(1.1)',
  'translate(640 92) scale(0.8)',
];

/**
 * The sign-in picture: a yacht leaving a coast astern. It fills its parent's width, showing more
 * sea on a wider screen, and fades into the canvas at its foot.
 */
export function YachtHero({ height = 240 }: { height?: number }) {
  const { colors } = useTheme();
  const paint = useSeascape();
  const sky = useId();
  const sea = useId();
  return (
    <Svg
      width="100%"
      height={height}
      viewBox="-1300 0 2600 250"
      preserveAspectRatio="xMidYMax slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={sky} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={paint.skyTop} />
          <Stop offset="0.8" stopColor={paint.skyLow} />
        </LinearGradient>
        <LinearGradient id={sea} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.15" stopColor={paint.sea} />
          <Stop offset="1" stopColor={colors.canvas} />
        </LinearGradient>
      </Defs>

      <Rect x="-1300" width="2600" height="176" fill={`url(#${sky})`} />
      <Circle cx="124" cy="76" r="32" fill={paint.orb} opacity="0.14" />
      <Circle cx="124" cy="76" r="19" fill={paint.orb} opacity="0.85" />
      {CLOUDS.map((place) => (
        <Path key={place} d={CLOUD} transform={place} fill={paint.cloud} opacity="0.7" />
      ))}
      <Path
        d="M-1300 176v-30l190-24 160 26 170-34 150 30 130-22 90 14 110-36 70 24 50-10 90 34 110 28ZM130 176l70-22 40 6 70-26 90 24 60-8 140 26Z"
        fill={paint.farCoast}
      />
      <Path
        d="M-1000 176l210-26 140 14 180-18 100 10 90-18 90 22 90 16ZM280 176l90-15 60 6 70-10 190 19Z"
        fill={paint.nearCoast}
      />
      <Rect x="-1300" y="175" width="2600" height="75" fill={`url(#${sea})`} />

      <G transform="translate(-118 194)">
        <Path d="M2 2h238l-16 8H20ZM44 13h160l-14 4H60Z" fill={paint.hullLow} opacity="0.16" />
        <Yacht />
        {/* Bow wave and wake */}
        <Path
          d="M252 3q-4-11-16-8C216 0 190 1 150 1 100 2 50-1 8 0-6-5-16-3-28 0-60 2-100 2-140 4 0 7 150 5 252 3Z"
          fill={paint.foam}
        />
        <Path
          d="M-18-7h-46m-14 0h-40M6 12h-62m-14 0h-70M-16 20h-40m-18 0h-24M96 24h46m12 0h14M236 14h34"
          stroke={paint.foam}
          strokeWidth="1.8"
          strokeLinecap="round"
          opacity="0.6"
        />
      </G>
    </Svg>
  );
}
