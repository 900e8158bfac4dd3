import { CELLS_PER_HOUR, type CellPeriod } from './cells.ts';

/** The limits of MLC 2006 Standard A2.3 and STCW A-VIII/1, in the order that they are listed. */
export const REST_BREACH_CODES = [
  'MIN_10H_IN_24H',
  'MAX_2_PERIODS',
  'MIN_6H_PERIOD',
  'MIN_77H_IN_7D',
  'MAX_14H_GAP',
] as const;
export type RestBreachCode = (typeof REST_BREACH_CODES)[number];

/**
 * How "no more than two periods" is read. Under `strict` any third period is a breach; under
 * `two_longest` it is none as long as the two longest make 10 hours.
 */
export const SPLIT_RULES = ['strict', 'two_longest'] as const;
export type SplitRule = (typeof SPLIT_RULES)[number];

/** The limits, in cells. */
export const DAILY_REST = 10 * CELLS_PER_HOUR;
export const LONG_PERIOD = 6 * CELLS_PER_HOUR;
export const WEEKLY_REST = 77 * CELLS_PER_HOUR;
export const LONGEST_GAP = 14 * CELLS_PER_HOUR;

export interface RestBreach {
  code: RestBreachCode;
  /**
   * The figure at its worst: the rest in the window (10 h, 77 h), the two longest periods together
   * (two periods), the longest period (6 h), or the time without rest (14 h).
   */
  hours: number;
  /** Where that was measured, in cells from the day's midnight. Earlier days are negative. */
  window: CellPeriod;
  /** How many periods the day has, when their number is what breaks the two-period rule. */
  periods: number | null;
  /** The `two_longest` reading would allow this split. */
  strictOnly: boolean;
  /** The next day is unrecorded, and rest that carries on into it would clear this. */
  mayClear: boolean;
}
