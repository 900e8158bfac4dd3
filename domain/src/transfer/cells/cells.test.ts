import { expect, test } from 'vitest';
import { readDate, readTime } from './dates.ts';
import { parseInterval } from './interval.ts';
import { nameMatcher } from './names.ts';
import { readHours } from './numbers.ts';

test.each([
  ['500hrs', { hours: 500 }],
  ['1,000 running hours', { hours: 1000 }],
  ['12,5 h', { hours: 12.5 }],
  ['5-yearly', { months: 60 }],
  [' QUARTERLY ', { months: 3 }],
  ['6 mos.', { months: 6 }],
  ['Semi-annual', { months: 6 }],
  ['Annually', { months: 12 }],
  ['1.5 years', { months: 18 }],
  ['every two weeks', { days: 14 }],
  ['once a month', { months: 1 }],
  ['250 h / 12 months', { hours: 250, months: 12 }],
  ['250h 1yr', { hours: 250, months: 12 }],
  ['Every 500 hours or annually, whichever comes first', { hours: 500, months: 12 }],
])('"%s" is an interval', (text, interval) => {
  expect(parseInterval(text)).toStrictEqual(interval);
});

test.each([
  '',
  '500',
  'hours',
  '0 days',
  '-5 days',
  '1.5 days',
  '1-2 years',
  '1/2 year',
  '1 year 6 months',
  '1 month and 15 days',
  '3 times a year',
  'first 50 h',
  'Biannual',
  'Bi-monthly',
  'At haul-out',
  '500 h or as needed',
])('"%s" is too vague to be an interval', (text) => expect(parseInterval(text)).toBeNull());

test.each([
  '2023-03-14',
  '14-Mar-23',
  '14MAR2023',
  'March 14th, 2023',
  'Tue 14 March 2023 09:30',
  '20230314',
  44999,
])('%s can only be 14 March 2023', (cell) =>
  expect(readDate(cell)).toEqual(['2023-03-14', '2023-03-14']),
);

test.each(['31/02/2026', '29 Feb 2027', '03/2027', 'Mar-27', '14 Foo 2023', 'soon', 1230])(
  '%s is no date either way',
  (cell) => expect(readDate(cell)).toEqual([undefined, undefined]),
);

test('a time keeps its offset from UTC', () => {
  expect(['9:30 pm', '09:30 UTC+2', '2026-01-02T09:30:15Z', '25:00'].map(readTime)).toEqual([
    '21:30:00',
    '09:30:00+02:00',
    '09:30:15Z',
    undefined,
  ]);
});

test('hours are read with each decimal mark that makes sense of them', () => {
  expect(['1,230.5 hrs', '1 230,5', '1,230', 'about 12'].map(readHours)).toEqual([
    [1230.5, undefined],
    [undefined, 1230.5],
    [1230, 1.23],
    [undefined, undefined],
  ]);
});

test('an engine is found by its usual short names, and never by part of another machine’s', () => {
  const match = nameMatcher(
    'engine',
    ['Port', 'Starboard', 'Generator 1'].map((name) => ({ key: name, name })),
  );
  const texts = ['STBD main engine', 'Genset No. 1', 'Port generator', 'Engine'];
  expect(texts.map((text) => match(text)?.key)).toEqual([
    'Starboard',
    'Generator 1',
    undefined,
    undefined,
  ]);
});
