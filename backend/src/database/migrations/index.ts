export * from './1799340000000-accounts.ts';
export * from './1799341000000-fleet.ts';
export * from './1799342000000-maintenance.ts';
