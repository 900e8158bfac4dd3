import { darkColors, lightColors } from './colors';
import { useTheme } from './useTheme';

const dawn = {
  skyTop: lightColors.accentTint,
  skyLow: '#D5CEFF',
  orb: '#FFFFFF',
  cloud: '#FFFFFF',
  farCoast: '#C6BEFC',
  nearCoast: '#B3AAF9',
  sea: '#A79EFB',
  foam: '#FFFFFF',
  hullTop: lightColors.gradientTo,
  hullLow: '#211A70',
  decks: '#FFFFFF',
  deckShade: '#DDD8FF',
  glass: '#211A70',
  portholes: '#CFC9FF',
  lamp: '#FFFFFF',
};

const night: typeof dawn = {
  ...dawn,
  skyTop: darkColors.canvas,
  skyLow: '#2D2566',
  orb: '#CFC9FF',
  cloud: '#2D2860',
  farCoast: '#211C4D',
  nearCoast: '#19153C',
  sea: '#221C58',
  foam: darkColors.accentInk,
  hullTop: darkColors.accent,
  hullLow: '#3B31B4',
  decks: '#DDD8FF',
  deckShade: '#A39AEB',
  glass: '#19153C',
  portholes: '#FFE9B0',
};

/** The colours of the yacht illustration: dawn in the light theme, night in the dark one. */
export const useSeascape = () => (useTheme().dark ? night : dawn);
