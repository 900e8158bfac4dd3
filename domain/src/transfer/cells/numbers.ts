import { parseDecimal } from '../../rules/numbers.ts';
import type { Cell } from '../grid.ts';
import type { TwoWays } from './twoWays.ts';

const WITH_POINT = /^[+-]?(\d+|[1-9]\d{0,2}([, '’]\d{3})+)?(\.\d+)?(e[+-]\d\d?)?$/i;
const WITH_COMMA = /^[+-]?(\d+|[1-9]\d{0,2}([. '’]\d{3})+)?(,\d+)?(e[+-]\d\d?)?$/i;

/** A cell's number, read with a decimal point and with a decimal comma. */
export function readNumber(cell: Cell): TwoWays<number> {
  if (typeof cell === 'number') return [cell, cell];
  if (!/\d/.test(cell)) return [undefined, undefined];
  return [
    WITH_POINT.test(cell) ? Number(cell.replace(/[, '’]/g, '')) : undefined,
    WITH_COMMA.test(cell) ? Number(cell.replace(/[. '’]/g, '').replace(',', '.')) : undefined,
  ];
}

export const readHours = (cell: Cell): TwoWays<number> =>
  readNumber(typeof cell === 'number' ? cell : cell.replace(/ ?(h|hrs?|hours?)\.?$/i, ''));

/** A number as text that has one meaning: 1.125 gains a zero, so that it cannot be read as 1125. */
export const writeNumber = (value: number): string =>
  Number.isNaN(parseDecimal(String(value))) ? value.toFixed(4) : String(value);
