export * from './holdings.ts';
export * from './matrix.ts';
export * from './medical.ts';
export * from './presets.ts';
