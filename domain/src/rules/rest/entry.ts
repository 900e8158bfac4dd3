import { v5 as uuidFrom } from 'uuid';
import type { CalendarDate } from '../calendar.ts';
import { CELLS_PER_DAY } from './cells.ts';

/** One person on one vessel: whose record it is, and where it is kept. */
export interface Berth {
  memberId: string;
  vesselId: string;
}

/** What a person enters for a day. Without cells, the day is unrecorded. */
export interface RestEntry {
  restCells: boolean[] | null;
  leave: boolean;
  comment: string;
}

/** An entry as approvals and signatures keep it: a bit a cell, in hexadecimal, and no blanks. */
export interface PackedEntry {
  cells?: string;
  leave?: boolean;
  comment?: string;
}

export const BLANK_REST: RestEntry = { restCells: null, leave: false, comment: '' };

/** The same on every device, so that one day entered twice is one record. */
export const restDayId = ({ memberId, vesselId }: Berth, date: CalendarDate): string =>
  uuidFrom(`${vesselId}/${date}`, memberId);

/** A day with any work in it is no leave, whatever its flag says. */
export const isLeave = ({ leave, restCells }: RestEntry): boolean =>
  leave && !!restCells?.every(Boolean);

export function packEntry(entry: RestEntry): PackedEntry {
  const bits = entry.restCells?.reduce((number, rest) => number * 2 + Number(rest), 0);
  return {
    ...(bits !== undefined && { cells: bits.toString(16).padStart(CELLS_PER_DAY / 4, '0') }),
    ...(isLeave(entry) && { leave: true }),
    ...(entry.comment !== '' && { comment: entry.comment }),
  };
}

/** Digit by digit: an inspection unpacks thousands, and spelling a number in binary is slow. */
function unpackCells(cells: string): boolean[] {
  const restCells: boolean[] = [];
  for (const digit of cells) {
    const bits = parseInt(digit, 16);
    restCells.push(!!(bits & 8), !!(bits & 4), !!(bits & 2), !!(bits & 1));
  }
  return restCells;
}

export function unpackEntry({ cells, leave = false, comment = '' }: PackedEntry): RestEntry {
  return { restCells: cells ? unpackCells(cells) : null, leave, comment };
}

const sameCells = (a: RestEntry['restCells'], b: RestEntry['restCells']) =>
  a && b ? a.length === b.length && a.every((rest, cell) => rest === b[cell]) : !a && !b;

const sameHours = (a: RestEntry, b: RestEntry) =>
  sameCells(a.restCells, b.restCells) && isLeave(a) === isLeave(b);

/** The parts in which `after` differs: the hours as a whole, the comment, or both. */
export const restChanges = (before: RestEntry, after: RestEntry): Partial<RestEntry> => ({
  ...(!sameHours(before, after) && { restCells: after.restCells, leave: isLeave(after) }),
  ...(before.comment !== after.comment && { comment: after.comment }),
});

export const sameEntry = (a: RestEntry, b: RestEntry): boolean =>
  sameHours(a, b) && a.comment === b.comment;
