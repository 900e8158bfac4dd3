export { restReport } from './fromRecords';
export type * from './input';
export { restSheet } from './restSheet';
export { describeBreach } from './words';
