import {
  currentEngineName,
  formatCoordinate,
  formatDate,
  restPeriodsOf,
  timeOfCell,
  unpackEntry,
  type Vessel,
} from '@sternlight/domain';
import * as z from 'zod';
import { i18n } from '../../i18n';
import { flagName } from '../fleet/flags';

type Notation = (value: unknown, vessel?: Vessel) => string | undefined;

/** Gives nothing for a value of another shape, as one that the server refused may be. */
const notation =
  <Value>(shape: z.ZodType<Value>, write: (value: Value, vessel?: Vessel) => string): Notation =>
  (value, vessel) => {
    const read = shape.safeParse(value);
    return read.success ? write(read.data, vessel) : undefined;
  };

const restPeriods = (cells: readonly boolean[]) =>
  restPeriodsOf(cells)
    .map(({ start, end }) => `${timeOfCell(start)}–${timeOfCell(end)}`)
    .join(', ') || i18n.t('none');

/** By name, the fields that are stored one way and read another. */
export const NOTATIONS: Partial<Record<string, Notation>> = {
  flag: notation(z.string(), flagName),
  engine: notation(z.string(), (key, vessel) => (vessel ? currentEngineName(vessel, key) : key)),
  lat: notation(z.number(), (degrees) => formatCoordinate('lat', degrees)),
  lon: notation(z.number(), (degrees) => formatCoordinate('lon', degrees)),
  restCells: notation(z.array(z.boolean()), restPeriods),
  cells: notation(z.hex(), (cells) => restPeriods(unpackEntry({ cells }).restCells ?? [])),
  days: notation(z.array(z.object({ date: z.iso.date() })), (days) =>
    days.map(({ date }) => formatDate(date, 'd')).join(', '),
  ),
  month: notation(z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/), (month) =>
    formatDate(`${month}-01`, 'MMMM yyyy'),
  ),
};
