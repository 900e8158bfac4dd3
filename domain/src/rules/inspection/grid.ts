import type { CalendarDate } from '../calendar.ts';
import { hoursBetween, plusHours } from '../maintenance/readings.ts';
import { CELLS_PER_HOUR } from '../rest/cells.ts';

export interface GridPlace {
  date: CalendarDate;
  cell: number;
}

/** Where an instant lies on a rest grid, which is kept by the ship's clock. */
export function onGrid(instant: string, utcOffset: number | null): GridPlace {
  const shipTime = plusHours(instant, (utcOffset ?? 0) / 60);
  const date = shipTime.slice(0, 10);
  return { date, cell: Math.floor(hoursBetween(date, shipTime) * CELLS_PER_HOUR) };
}
