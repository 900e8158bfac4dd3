export type * from './errors.ts';
export * from './managers.ts';
export * from './replies.ts';
export * from './requests.ts';
