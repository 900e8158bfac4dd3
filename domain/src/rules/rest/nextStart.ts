import { plusDays, type CalendarDate } from '../calendar.ts';
import { REST_CONTEXT_DAYS, type RestOptions } from './assess.ts';
import { LONGEST_GAP } from './breaches.ts';
import { CELLS_PER_DAY, CELLS_PER_HOUR, lengthOf, remainderOf, type CellPeriod } from './cells.ts';
import { countedRest, joinDays, midnightOf, type RestRecord } from './line.ts';
import { judgeSplit } from './split.ts';
import { CELLS_PER_WEEK, judgeWindows } from './windows.ts';

/** The start of one half-hour. */
export interface CellMoment {
  date: CalendarDate;
  cell: number;
}

interface StartOptions extends RestOptions {
  /** How long the work is to last. */
  workHours?: number;
}

/** The parts of `periods` that fall on the day `offset` days on, from that day's midnight. */
const partsOnDay = (periods: readonly CellPeriod[], offset: number) =>
  periods
    .map(({ start, end }) => ({
      start: Math.max(start - offset * CELLS_PER_DAY, 0),
      end: Math.min(end - offset * CELLS_PER_DAY, CELLS_PER_DAY),
    }))
    .filter((part) => lengthOf(part) > 0);

/**
 * The first moment at which someone who rests from `from` onwards may start work without causing a
 * breach: `from` itself if they need not wait. Whatever is recorded or planned after `from` is set
 * aside. Gives null for work too long for any rest to allow.
 */
export function nextWorkStart(
  records: readonly RestRecord[],
  from: CellMoment,
  { splitRule = 'strict', workHours = 0.5 }: StartOptions = {},
): CellMoment | null {
  const length = Math.max(1, Math.ceil(workHours * CELLS_PER_HOUR));
  if (length > LONGEST_GAP) return null;

  const since = plusDays(from.date, -REST_CONTEXT_DAYS.before);
  const known = joinDays(records.filter(({ date }) => date >= since && date <= from.date));
  const past = known.filter(({ date }) => date < from.date);
  const today = known[past.length];
  const midnight = midnightOf(from.date);
  const workedSoFar = (today ? remainderOf(today.marked) : []).map(({ start, end }) => ({
    start,
    end: Math.min(end, from.cell),
  }));

  /** The past week, then `count` days from today that hold only this work. */
  const daysWith = (worked: readonly CellPeriod[], count: number) => [
    ...past,
    ...Array.from({ length: count }, (_, offset) => ({
      midnight: midnight + offset * CELLS_PER_DAY,
      marked: remainderOf(partsOnDay(worked, offset)),
    })),
  ];

  const causesBreach = (work: CellPeriod) => {
    const count = Math.ceil(work.end / CELLS_PER_DAY) + REST_CONTEXT_DAYS.after;
    const resting = daysWith(workedSoFar, count);
    const working = daysWith([...workedSoFar, work], count);
    const rest = countedRest(working);
    return working.some((day, index) => {
      const added = partsOnDay([work], (day.midnight - midnight) / CELLS_PER_DAY);
      if (judgeWindows(rest, day.midnight, added).breaches.length > 0) return true;
      if (!judgeSplit(working, index, splitRule)) return false;
      return added.length > 0 || !judgeSplit(resting, index, splitRule);
    });
  };

  for (let start = from.cell; start <= from.cell + CELLS_PER_WEEK; start++) {
    if (causesBreach({ start, end: start + length })) continue;
    const date = plusDays(from.date, Math.floor(start / CELLS_PER_DAY));
    return { date, cell: start % CELLS_PER_DAY };
  }
  return null;
}
