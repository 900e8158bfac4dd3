export { changesIn, type FieldChange, type RecordChange } from './changes.ts';
export type { Concern, Outlook } from './concern.ts';
export { historyIdsOf } from './kin.ts';
export { checkedSpan, inspect, listConcerns } from './readiness.ts';
export * from './pack.ts';
export { readTripsDuring } from './trips.ts';
