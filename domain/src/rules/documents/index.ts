export * from './catalogue.ts';
export * from './deadlines.ts';
export * from './revisions.ts';
