export * from './agenda.ts';
export * from './attendance.ts';
export * from './presets.ts';
export * from './schedule.ts';
