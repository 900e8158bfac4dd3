export const CELLS_PER_HOUR = 2;
export const CELLS_PER_DAY = 24 * CELLS_PER_HOUR;

/** A day's 48 half-hours from midnight, true where the person rested. */
export type RestCells = readonly boolean[];

/** The half-hours from `start` up to `end`, counted from a midnight: 16 to 24 is 08:00 to 12:00. */
export interface CellPeriod {
  start: number;
  end: number;
}

export const lengthOf = ({ start, end }: CellPeriod) => end - start;

export const hoursIn = (cells: number) => cells / CELLS_PER_HOUR;

/** The unbroken periods marked as rest, earliest first. */
export function restPeriodsOf(cells: RestCells): CellPeriod[] {
  const periods: CellPeriod[] = [];
  for (let cell = 0; cell < CELLS_PER_DAY; cell++) {
    if (!cells[cell]) continue;
    const start = cell;
    while (cell < CELLS_PER_DAY && cells[cell]) cell++;
    periods.push({ start, end: cell });
  }
  return periods;
}

/** The day in which just these periods are rest. They may overlap, and are cut at either midnight. */
export const restCellsOf = (periods: readonly CellPeriod[]): boolean[] =>
  Array.from({ length: CELLS_PER_DAY }, (_, cell) =>
    periods.some(({ start, end }) => start <= cell && cell < end),
  );

/** What is left of a day around some periods of it, given earliest first. */
export function remainderOf(periods: readonly CellPeriod[]): CellPeriod[] {
  const remainder: CellPeriod[] = [];
  let start = 0;
  for (const period of periods) {
    if (period.start > start) remainder.push({ start, end: period.start });
    start = period.end;
  }
  if (start < CELLS_PER_DAY) remainder.push({ start, end: CELLS_PER_DAY });
  return remainder;
}

/** The clock time at which a cell starts. 48 is `24:00`, and -1 is the evening before's `23:30`. */
export function timeOfCell(cell: number): string {
  const inDay =
    cell === CELLS_PER_DAY ? cell : cell - Math.floor(cell / CELLS_PER_DAY) * CELLS_PER_DAY;
  const hour = String(Math.floor(hoursIn(inDay))).padStart(2, '0');
  return `${hour}:${inDay % CELLS_PER_HOUR ? '30' : '00'}`;
}

/** Reads `8`, `0830`, `8.30` or `24:00`. Gives null for anything but a whole or half hour. */
export function cellOfTime(typed: string): number | null {
  const match = /^(\d{1,2})(?:[:.]?([03]0))?$/.exec(typed.trim());
  if (!match) return null;
  const cell = Number(match[1]) * CELLS_PER_HOUR + Number(match[2] === '30');
  return cell <= CELLS_PER_DAY ? cell : null;
}
