export * from './deadlines.ts';
export * from './revisions.ts';
