export * from './1799340000000-accounts.ts';
