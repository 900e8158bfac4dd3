import { expect, test } from '@jest/globals';
import { formatDateTime, wallClock } from '../../utils/format';
import { instantAt, readDate } from './typedDates';

test.each(['14 Feb 2027', '14 february 2027', '14-FEB-2027', ' 2027-02-14 '])(
  '"%s" is read as 14 February',
  (typed) => {
    expect(readDate(typed)).toBe('2027-02-14');
  },
);

test.each(['02/03/2027', '29 Feb 2027', '14 Feb 27', '14 Foo 2027'])(
  '"%s" is not guessed at',
  (typed) => {
    expect(readDate(typed)).toBeUndefined();
  },
);

test.each([
  [120, '2 Jul 2027 00:30 UTC+2'],
  [780, '2 Jul 2027 11:30 UTC+13'],
  [-600, '1 Jul 2027 12:30 UTC-10'],
  [-210, '1 Jul 2027 19:00 UTC-3:30'],
])('a moment shown %i minutes from Greenwich reads back as itself', (offset, shown) => {
  const instant = '2027-07-01T22:30:00.000Z';
  const { date, time } = wallClock(instant, offset);
  expect(formatDateTime(instant, offset)).toBe(shown);
  expect(instantAt(date, time, offset)).toBe(instant);
});
