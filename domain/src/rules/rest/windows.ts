import {
  DAILY_REST,
  LONG_PERIOD,
  LONGEST_GAP,
  WEEKLY_REST,
  type RestBreach,
  type RestBreachCode,
} from './breaches.ts';
import { CELLS_PER_DAY, hoursIn, type CellPeriod } from './cells.ts';

export const CELLS_PER_WEEK = 7 * CELLS_PER_DAY;

/** The rest in the `span` cells before `end`, with periods cut at the window's edges. */
export function restWithin(rest: readonly CellPeriod[], end: number, span: number) {
  let total = 0;
  let longest = 0;
  let second = 0;
  for (let index = rest.length - 1; index >= 0; index--) {
    const period = rest[index];
    if (!period || period.end <= end - span) break;
    const piece = Math.min(period.end, end) - Math.max(period.start, end - span);
    if (piece <= 0) continue;
    total += piece;
    second = Math.max(second, Math.min(longest, piece));
    longest = Math.max(longest, piece);
  }
  return { total, longest, twoLongest: longest + second };
}

function timeSinceRest(rest: readonly CellPeriod[], end: number): number {
  for (let index = rest.length - 1; index >= 0; index--) {
    const period = rest[index];
    if (period && period.end < end) return end - period.end;
  }
  return 0;
}

/** Notes a failing window, unless a worse one is known for that rule. */
function charge(
  breaches: RestBreach[],
  code: RestBreachCode,
  cells: number,
  end: number,
  span: number,
) {
  const hours = hoursIn(cells);
  const window = { start: end - span, end };
  const known = breaches.find((breach) => breach.code === code);
  if (!known) {
    breaches.push({ code, hours, window, periods: null, strictOnly: false, mayClear: false });
  } else if (code === 'MAX_14H_GAP' ? hours >= known.hours : hours <= known.hours) {
    known.hours = hours;
    known.window = window;
  }
}

/**
 * Looks back from the end of every half-hour in a day's `worked` periods, and keeps the worst
 * window of each rule: the latest, of several as bad. While someone works a window can only lose
 * rest, so the end of each period of work stands for all of it.
 */
export function judgeWindows(
  rest: readonly CellPeriod[],
  midnight: number,
  worked: readonly CellPeriod[],
) {
  const breaches: RestBreach[] = [];
  let lowestInDay = CELLS_PER_DAY;
  let lowestInWeek = CELLS_PER_WEEK;

  for (const { start, end } of worked) {
    const day = restWithin(rest, midnight + end, CELLS_PER_DAY);
    const week = restWithin(rest, midnight + end, CELLS_PER_WEEK);
    const gap = timeSinceRest(rest, midnight + end);
    lowestInDay = Math.min(lowestInDay, day.total);
    lowestInWeek = Math.min(lowestInWeek, week.total);

    if (day.total < DAILY_REST) charge(breaches, 'MIN_10H_IN_24H', day.total, end, CELLS_PER_DAY);
    if (day.longest < LONG_PERIOD)
      charge(breaches, 'MIN_6H_PERIOD', day.longest, end, CELLS_PER_DAY);
    if (week.total < WEEKLY_REST)
      charge(breaches, 'MIN_77H_IN_7D', week.total, end, CELLS_PER_WEEK);
    if (gap > LONGEST_GAP) charge(breaches, 'MAX_14H_GAP', gap, end, gap);

    // The split is judged only while a window still holds 10 hours, so find the last that does.
    let split = day;
    let splitEnd = end;
    while (split.total < DAILY_REST && splitEnd > start + 1) {
      split = restWithin(rest, midnight + --splitEnd, CELLS_PER_DAY);
    }
    if (split.total >= DAILY_REST && split.twoLongest < DAILY_REST) {
      charge(breaches, 'MAX_2_PERIODS', split.twoLongest, splitEnd, CELLS_PER_DAY);
    }
  }
  return { breaches, lowestInDay, lowestInWeek };
}
