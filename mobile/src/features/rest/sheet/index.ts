export type * from './input';
export { restSheet } from './restSheet';
export { describeBreach } from './words';
