export * from './assess.ts';
export {
  REST_BREACH_CODES,
  SPLIT_RULES,
  type RestBreach,
  type RestBreachCode,
  type SplitRule,
} from './breaches.ts';
export {
  CELLS_PER_DAY,
  CELLS_PER_HOUR,
  cellOfTime,
  restCellsOf,
  restPeriodsOf,
  timeOfCell,
  type CellPeriod,
  type RestCells,
} from './cells.ts';
export type { RestRecord } from './line.ts';
export * from './nextStart.ts';
export * from './patterns.ts';
