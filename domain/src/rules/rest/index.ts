export * from './actions.ts';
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
export * from './dates.ts';
export {
  breachAhead,
  isRestRecord,
  restDaysOf,
  type RestAmendment,
  type RestBook,
  type RestDay,
} from './days.ts';
export {
  BLANK_REST,
  restChanges,
  restDayId,
  sameEntry,
  unpackEntry,
  type Berth,
  type PackedEntry,
  type RestEntry,
} from './entry.ts';
export type { RestRecord } from './line.ts';
export { restMonthOf, standingSignature, type MonthSigning, type RestMonth } from './month.ts';
export * from './nextStart.ts';
export * from './patterns.ts';
export { readRestBooks, type MemberRestBook } from './read.ts';
