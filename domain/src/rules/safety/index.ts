export * from './faults.ts';
export * from './presets.ts';
export * from './register.ts';
export * from './services.ts';
