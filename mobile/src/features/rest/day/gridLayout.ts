import { CELLS_PER_DAY, type CellPeriod } from '@sternlight/domain';

export const ROW_HEIGHT = 46;
const ROW_GAP = 6;
const PITCH = ROW_HEIGHT + ROW_GAP;

/** A row is a four-hour watch on a phone, and six hours where there is room. */
export const LEAST_PER_ROW = 8;
const ROOMY_PER_ROW = 12;

const within = (value: number, count: number) =>
  Math.min(Math.max(Math.floor(value), 0), count - 1);

export type GridLayout = ReturnType<typeof gridLayout>;

/** Folds a day into rows, so that no half-hour is narrower than `target`. */
export function gridLayout(width: number, target: number) {
  const perRow = width >= ROOMY_PER_ROW * target ? ROOMY_PER_ROW : LEAST_PER_ROW;
  const cellWidth = width / perRow;
  const rows = Array.from({ length: CELLS_PER_DAY / perRow }, (_, row) => ({
    start: row * perRow,
    end: (row + 1) * perRow,
  }));
  const cornerOf = (cell: number) => ({
    x: (cell % perRow) * cellWidth,
    y: Math.floor(cell / perRow) * PITCH,
  });
  return {
    width,
    height: rows.length * PITCH - ROW_GAP,
    cellWidth,
    cornerOf,
    /** The nearest cell, so that a finger in a gap or past an edge still means one. */
    cellAt: ({ x, y }: { x: number; y: number }) =>
      within((y + ROW_GAP / 2) / PITCH, rows.length) * perRow + within(x / cellWidth, perRow),
    /** A period as one box on each row that it crosses. */
    boxesOf: (period: CellPeriod) =>
      rows.flatMap((row) => {
        const start = Math.max(period.start, row.start);
        const cells = Math.min(period.end, row.end) - start;
        return cells > 0 ? { start, ...cornerOf(start), width: cells * cellWidth } : [];
      }),
  };
}
