export * from './accounts.ts';
export * from './server.ts';
export * from './fleet.ts';
export * from './maintenance.ts';
export * from './sync.ts';
