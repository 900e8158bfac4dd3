import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useSeascape } from '../../theme/seascape';

const PORTHOLES = [170, 181, 192, 203, 214];

/** A three-deck motor yacht heading right. The origin is where her stern meets the water. */
export function Yacht() {
  const paint = useSeascape();
  const hull = useId();
  const beam = useId();
  return (
    <G>
      <Defs>
        <LinearGradient id={hull} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={paint.hullTop} />
          <Stop offset="1" stopColor={paint.hullLow} />
        </LinearGradient>
        <LinearGradient id={beam} x1="1" y1="0" x2="0" y2="0">
          <Stop offset="0" stopColor={paint.lamp} stopOpacity="0.9" />
          <Stop offset="0.4" stopColor={paint.lamp} stopOpacity="0.32" />
          <Stop offset="1" stopColor={paint.lamp} stopOpacity="0" />
        </LinearGradient>
      </Defs>

      {/* Mast, radar and domes */}
      <Path
        d="M113-99v-11M114-95h17"
        stroke={paint.decks}
        strokeWidth="1.6"
        strokeLinecap="round"
      />
      <Path d="M116-80l-6-20h6l14 20Z" fill={paint.decks} />
      <Circle cx="103" cy="-86" r="5" fill={paint.decks} />
      <Circle cx="138" cy="-84" r="3.6" fill={paint.decks} />

      {/* Sun deck, bridge deck and main deck: each a house, its glass and the roof above */}
      <Path d="M98-66l10-13h22l12 13Z" fill={paint.deckShade} />
      <Path d="M82-82h48q18 0 28 5H88Z" fill={paint.decks} />
      <Path d="M72-47l12-17h78l26 17Z" fill={paint.deckShade} />
      <Path d="M88-51l8-11h64l19 11Z" fill={paint.glass} />
      <Path d="M54-69h84q24 0 38 8H62Z" fill={paint.decks} />
      <Path d="M48-23l14-21h134l32 14v7Z" fill={paint.deckShade} />
      <Path d="M66-29l9-13h118l21 9Z" fill={paint.glass} />
      <Path d="M32-50h132q30 0 48 9H41Z" fill={paint.decks} />
      <Path
        d="M118-61l-5 10M142-61l-5 10M104-41l-6 12M133-41l-6 12M162-41l-6 12"
        stroke={paint.deckShade}
        opacity="0.5"
      />

      {/* Hull, with its capping rail and windows */}
      <Path d="M0 2v-7h9l13-19c80 0 170-7 256-18Q262-14 240 2Z" fill={`url(#${hull})`} />
      <Path d="M20-22l3-4c80 0 170-7 257-18l-3 4C190-29 100-22 20-22Z" fill={paint.decks} />
      <Path d="M10-4H247" stroke={paint.decks} strokeWidth="1.2" opacity="0.7" />
      <G fill={paint.portholes}>
        <Rect x="62" y="-16" width="24" height="4.5" rx="2.2" />
        <Rect x="92" y="-16.5" width="30" height="5" rx="2.5" />
        <Rect x="128" y="-17.5" width="30" height="5" rx="2.5" />
        {PORTHOLES.map((x, index) => (
          <Circle key={x} cx={x} cy={-16 - index * 0.7} r="2" />
        ))}
      </G>

      {/* The stern light */}
      <Path d="M22-35-130-84V40Z" fill={`url(#${beam})`} />
      <Path d="M25-25l-3-10" stroke={paint.hullTop} strokeWidth="1.8" />
      <G fill={paint.lamp}>
        <Circle cx="22" cy="-35" r="11" opacity="0.2" />
        <Circle cx="22" cy="-35" r="6.5" opacity="0.4" />
        <Circle cx="22" cy="-35" r="3.4" stroke={paint.hullTop} strokeWidth="1" />
      </G>
    </G>
  );
}
