export * from './charge.ts';
export * from './digest.ts';
export * from './expiries.ts';
export * from './plan.ts';
export * from './settings.ts';
