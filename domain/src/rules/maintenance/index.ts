export * from './completion.ts';
export * from './engines.ts';
export * from './forecast.ts';
export * from './lookups.ts';
export * from './meters.ts';
export * from './readings.ts';
export * from './schedule.ts';
export * from './upkeep.ts';
