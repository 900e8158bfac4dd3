export * from './entries.ts';
export * from './entryHours.ts';
export * from './position.ts';
export * from './trip.ts';
