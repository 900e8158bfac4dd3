import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatCoordinate, milesBetween, readCoordinate, writeCoordinate } from './position.ts';

test.each([
  ['lon', '-0 30', '', 'E', -0.5],
  ['lon', '-0', '30', 'E', -0.5],
  ['lon', '0', '30', 'W', -0.5],
  ['lon', '-0', '30', 'W', -0.5],
  ['lon', '180', '0', 'E', 180],
  ['lon', '0', '0', 'W', 0],
  ['lat', '43°', "37,5'", 'N', 43.625],
  ['lat', '33.875', '', 'S', -33.875],
  ['lat', '', '', 'S', null],
])('a %s typed as "%s" "%s" %s is %s', (axis, degrees, minutes, hemisphere, value) => {
  expect(readCoordinate(axis, { degrees, minutes, hemisphere })).toEqual({ value });
});

test.each([
  ['lat', '90', '0.1', /90° or less/],
  ['lon', '-181', '', /180° or less/],
  ['lat', '43', '60', /under 60/],
  ['lat', '43.5', '10', /whole degrees/],
  ['lat', '', '30', /degrees and minutes/],
  ['lat', '43', '-5', /degrees and minutes/],
  ['lat', '43 35', '12', /degrees and minutes/],
  ['lat', 'north', '', /degrees and minutes/],
])('a %s typed as "%s" "%s" is refused', (axis, degrees, minutes, problem) => {
  expect(readCoordinate(axis, { degrees, minutes, hemisphere: 'N' }).problem).toMatch(problem);
});

test('a position keeps its hemisphere next to Greenwich, and never shows 60 minutes', () => {
  expect(formatCoordinate('lon', -0.5)).toBe("000°30.0'W");
  expect(formatCoordinate('lon', 0.004)).toBe("000°00.2'E");
  expect(formatCoordinate('lat', -7.9995)).toBe("08°00.0'S");
});

test('whatever is written reads back within a thousandth of a minute', () => {
  const roundTrip = fc.property(fc.double({ min: -180, max: 180, noNaN: true }), (lon) => {
    const { value } = readCoordinate('lon', writeCoordinate('lon', lon, 3));
    expect(Math.abs(value - lon) * 60).toBeLessThan(0.001);
  });
  fc.assert(roundTrip, { seed: 5 });
});

test.each([
  ['along a meridian', [50, -4], [51, -4], 60],
  ['across Greenwich', [60, 0.5], [60, -0.5], 30],
  ['across the date line', [0, 179.5], [0, -179.5], 60],
  ['over the pole', [89, 0], [89, 180], 120],
])('distance is right %s', (_, [lat, lon], to, miles) => {
  expect(milesBetween({ lat, lon }, { lat: to[0], lon: to[1] })).toBeCloseTo(miles, 0);
});
