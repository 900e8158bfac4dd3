import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { CalendarDate } from '../calendar.ts';
import { CELLS_PER_HOUR } from '../rest/cells.ts';

const CELL_MS = millisecondsInHour / CELLS_PER_HOUR;

/** Where an instant lies on the line of half-hours, which is kept by the ship's clock. */
export const onLine = (instant: string, utcOffset: number | null, minutesLater = 0): number =>
  (Date.parse(instant) + ((utcOffset ?? 0) + minutesLater) * millisecondsInMinute) / CELL_MS;

/** The cell that a place on the line falls in. */
export const cellAt = Math.floor;

/** The cell of the moment just before a place: the same one, unless that begins right there. */
export const cellBefore = (place: number): number => Math.ceil(place) - 1;

export const dateOfCell = (cell: number): CalendarDate =>
  new Date(cell * CELL_MS).toISOString().slice(0, 10);

/** The date of an instant by the ship's clock. */
export const shipDate = (instant: string, utcOffset: number | null): CalendarDate =>
  dateOfCell(cellAt(onLine(instant, utcOffset)));
