/** What a colour means. The first three are the domain's `Level`. */
export type Tone = 'red' | 'amber' | 'green' | 'accent' | 'info' | 'neutral';

/** `ink` reads at 4.5:1 on its `tint` and on every surface. `fill` is for bars and dots. */
export type Tones = Record<Tone, { ink: string; tint: string; fill: string }>;

export const lightColors = {
  canvas: '#FFFFFF',
  /** The canvas of wide layouts, on which cards and the sidebar stand out. */
  canvasWide: '#F9F9FE',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F3FF',
  line: '#E8EAF5',
  lineStrong: '#C9CDE4',
  ink: '#111827',
  inkMuted: '#5B6272',
  /** For fills and drawings. Text takes `accentInk`. */
  accent: '#635BFF',
  accentInk: '#4A3FD8',
  accentTint: '#F3EEFF',
  /** `onAccent` reads on both ends of the gradient. */
  gradientFrom: '#635BFF',
  gradientTo: '#4A3FD8',
  onAccent: '#FFFFFF',
  scrim: 'rgba(17, 24, 39, 0.45)',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...lightColors,
  canvas: '#0B0B12',
  canvasWide: '#0B0B12',
  surface: '#141625',
  surfaceMuted: '#1B1E31',
  line: '#262B40',
  lineStrong: '#414868',
  ink: '#F2F3F8',
  inkMuted: '#A7ADC6',
  accent: '#7C6FFF',
  accentInk: '#ABA1FF',
  accentTint: '#26204A',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const lightTones: Tones = {
  red: { ink: '#B91C1C', tint: '#FEECEC', fill: '#DC2626' },
  amber: { ink: '#B45309', tint: '#FFF7E0', fill: '#D97706' },
  green: { ink: '#047857', tint: '#E5FAF0', fill: '#059669' },
  accent: { ink: lightColors.accentInk, tint: lightColors.accentTint, fill: lightColors.accent },
  info: { ink: '#1D4ED8', tint: '#EAF2FF', fill: '#3B82F6' },
  neutral: { ink: '#4B5563', tint: '#F1F2F7', fill: '#8A90A2' },
};

export const darkTones: Tones = {
  red: { ink: '#F98A8A', tint: '#3A1216', fill: '#F87171' },
  amber: { ink: '#FBBF24', tint: '#3A2B0B', fill: '#FBBF24' },
  green: { ink: '#34D399', tint: '#0F2E22', fill: '#34D399' },
  accent: { ink: darkColors.accentInk, tint: darkColors.accentTint, fill: darkColors.accent },
  info: { ink: '#7DB5FB', tint: '#10233D', fill: '#60A5FA' },
  neutral: { ink: '#B9BED3', tint: '#23273B', fill: '#6E7491' },
};
