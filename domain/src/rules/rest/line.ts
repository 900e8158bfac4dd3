import { dayNumberOf, type CalendarDate } from '../calendar.ts';
import {
  CELLS_PER_DAY,
  lengthOf,
  restPeriodsOf,
  type CellPeriod,
  type RestCells,
} from './cells.ts';

/** One person's day on one vessel. A day without cells is unrecorded, as is one left out. */
export interface RestRecord {
  date: CalendarDate;
  restCells: RestCells | null;
}

/** A recorded day, placed on the one line of half-hours that runs through a person's life. */
export interface LineDay {
  /** The place of its first cell on the line. */
  midnight: number;
  /** The periods marked as rest, from that midnight. */
  marked: readonly CellPeriod[];
}

export const midnightOf = (date: CalendarDate) => dayNumberOf(date) * CELLS_PER_DAY;

/** Each recorded date once, in order. A date recorded twice is rest only where both say so. */
export function joinDays(records: readonly RestRecord[]): (LineDay & { date: CalendarDate })[] {
  const byDate = new Map<CalendarDate, RestCells>();
  for (const { date, restCells } of records) {
    if (!restCells) continue;
    const agreed = byDate.get(date)?.map((rest, cell) => rest && restCells[cell] === true);
    byDate.set(date, agreed ?? restCells);
  }
  return Array.from(byDate, ([date, cells]) => ({
    date,
    midnight: midnightOf(date),
    marked: restPeriodsOf(cells),
  })).sort((a, b) => a.midnight - b.midnight);
}

/**
 * The periods that count as rest on the whole line, earliest first. Rest through midnight is one
 * period, all unrecorded time is rest, and a lone half-hour is a short break and is left out.
 */
export function countedRest(days: readonly LineDay[]): CellPeriod[] {
  const periods: CellPeriod[] = [];
  // Further from any recorded day than a window reaches.
  const margin = 8 * CELLS_PER_DAY;
  let recordedUntil = days[0]?.midnight ?? 0;
  let open = { start: recordedUntil - margin, end: recordedUntil };

  const add = (start: number, end: number) => {
    if (start === open.end) {
      open.end = end;
      return;
    }
    if (lengthOf(open) > 1) periods.push(open);
    open = { start, end };
  };

  for (const { midnight, marked } of days) {
    if (midnight > recordedUntil) add(recordedUntil, midnight);
    for (const { start, end } of marked) add(midnight + start, midnight + end);
    recordedUntil = midnight + CELLS_PER_DAY;
  }
  add(recordedUntil, recordedUntil + margin);
  periods.push(open);
  return periods;
}
