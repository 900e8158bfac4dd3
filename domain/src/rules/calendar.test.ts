import { afterEach, describe, expect, test, vi } from 'vitest';
import { calendarDateOf, daysBetween, formatDate, plusDays, plusMonths } from './calendar.ts';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Pacific/Honolulu', 'Europe/London', 'Pacific/Auckland'])('in %s', (zone) => {
  test('a date is shown as the day it names', () => {
    vi.stubEnv('TZ', zone);
    expect(formatDate('2027-02-14')).toBe('14 Feb 2027');
  });

  test('summer time neither adds nor drops a day', () => {
    vi.stubEnv('TZ', zone);
    expect(plusDays('2027-03-20', 30)).toBe('2027-04-19');
    expect(daysBetween('2027-03-20', '2027-04-19')).toBe(30);
    expect(daysBetween('2027-11-01', '2027-09-01')).toBe(-61);
  });
});

test('today is the date on the device’s own clock', () => {
  const moment = '2027-02-14T09:30:00Z';
  vi.stubEnv('TZ', 'Pacific/Honolulu');
  expect(calendarDateOf(new Date(moment))).toBe('2027-02-13');
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(calendarDateOf(new Date(moment))).toBe('2027-02-14');
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-01-31', 1, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-01-15', -3, '2026-10-15'],
])('%s plus %i months is %s', (date, months, expected) => {
  expect(plusMonths(date, months)).toBe(expected);
});
