import { DAILY_REST, type RestBreach, type SplitRule } from './breaches.ts';
import { CELLS_PER_DAY, hoursIn, lengthOf, type CellPeriod } from './cells.ts';
import type { LineDay } from './line.ts';

/**
 * Judges a day's marked periods, given the cells of recorded rest that lead up to its first
 * midnight (`before`) and that follow its second (`after`).
 */
function weigh(marked: readonly CellPeriod[], before: number, after: number, rule: SplitRule) {
  let longest = 0;
  let second = 0;
  for (const period of marked) {
    const length =
      lengthOf(period) +
      (period.start === 0 ? before : 0) +
      (period.end === CELLS_PER_DAY ? after : 0);
    second = Math.max(second, Math.min(longest, length));
    longest = Math.max(longest, length);
  }
  // The end of one night and the start of the next are one period, once a neighbour bears it out.
  const oneNight =
    marked[0]?.start === 0 && marked.at(-1)?.end === CELLS_PER_DAY && before + after > 0;
  const tooShort = longest + second < DAILY_REST;
  const periods = marked.length - Number(oneNight && !tooShort);
  const broken = tooShort || (rule === 'strict' && periods > 2);
  return { broken, tooShort, periods, twoLongest: longest + second };
}

const markedIfAt = (day: LineDay | undefined, midnight: number) =>
  day?.midnight === midnight ? day.marked : null;

/** The two-period rule for `days[index]`, on the periods as marked: lone half-hours count here. */
export function judgeSplit(
  days: readonly LineDay[],
  index: number,
  rule: SplitRule,
): RestBreach | null {
  const day = days[index];
  if (!day || day.marked.length <= 2) return null;

  const nextDay = markedIfAt(days[index + 1], day.midnight + CELLS_PER_DAY);
  const evening = markedIfAt(days[index - 1], day.midnight - CELLS_PER_DAY)?.at(-1);
  const morning = nextDay?.[0];
  const before = evening?.end === CELLS_PER_DAY ? lengthOf(evening) : 0;
  const after = morning?.start === 0 ? lengthOf(morning) : 0;

  const { broken, tooShort, periods, twoLongest } = weigh(day.marked, before, after, rule);
  if (!broken) return null;
  return {
    code: 'MAX_2_PERIODS',
    hours: hoursIn(twoLongest),
    window: { start: 0, end: CELLS_PER_DAY },
    periods,
    strictOnly: !tooShort,
    mayClear: !nextDay && !weigh(day.marked, before, CELLS_PER_DAY, rule).broken,
  };
}
