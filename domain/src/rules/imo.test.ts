import { expect, test } from 'vitest';
import { bareImo, isValidImo } from './imo.ts';

test.each(['9811000', '1009613', 'IMO 9811000', 'imo1009613', '981 1000'])(
  '%s is valid',
  (typed) => {
    expect(isValidImo(bareImo(typed))).toBe(true);
  },
);

test.each(['8814274', '981100', '98110000', '98I1000', 'IMO'])('%s is not valid', (typed) => {
  expect(isValidImo(bareImo(typed))).toBe(false);
});
