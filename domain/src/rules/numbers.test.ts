import { expect, test } from 'vitest';
import { parseDecimal } from './numbers.ts';

test.each([
  ['1230.5', 1230.5],
  ['1230,5', 1230.5],
  [' 1 230,5 ', 1230.5],
  ['1230,', 1230],
  [',5', 0.5],
  ['0,125', 0.125],
  ['1230,125', 1230.125],
  ['-12', -12],
  ['  ', null],
])('"%s" is read as %s', (typed, expected) => {
  expect(parseDecimal(typed)).toBe(expected);
});

test.each(['1,230', '1.230', '1,230.5', '12 30', '1e3', '0x10', 'Infinity', '250 h', '-'])(
  '"%s" is not guessed at',
  (typed) => {
    expect(parseDecimal(typed)).toBeNaN();
  },
);

test('three decimals are plain in a field whose values stay small', () => {
  expect(parseDecimal('12,345', { small: true })).toBe(12.345);
});
