import {
  fold,
  parseDecimal,
  parseInterval,
  readCoordinate,
  safeFileName,
  signatureStrokes,
} from '@sternlight/domain';
import { readSpreadsheet, UnreadableFile } from '@sternlight/domain/transfer';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { isValidImo } from '../../domain/src/rules/imo.ts';
import * as dates from '../../domain/src/transfer/cells/dates.ts';
import { readHours } from '../../domain/src/transfer/cells/numbers.ts';
import { readDate, readTime } from '../../mobile/src/components/form/typedDates.ts';
import { oddText, runs } from './malformed.ts';

const piece = fc.constantFrom(
  ..."0159 .,:/-+°'MLeh",
  '12',
  '2027',
  'Feb',
  'months',
  '\u00a0',
  '−',
  '٣',
);
const nearMiss = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));
/** A pattern that backtracks without bound would not get through these before the test times out. */
const longRun = fc.tuple(nearMiss, nearMiss).map(([unit, end]) => unit.repeat(1000) + end);
const typed = fc.oneof(
  { arbitrary: nearMiss, weight: 8 },
  { arbitrary: oddText, weight: 2 },
  longRun,
);

const isNoneOrRealDay = (date) => !date || new Date(date).toISOString().startsWith(date);

test.each([
  [
    'a number is blank, unreadable or made of its digits',
    (text) => !parseDecimal(text) || /^[\d\s.,+-]+$/.test(text),
  ],
  ['a date is a real day', (text) => isNoneOrRealDay(readDate(text))],
  ['a time is on the clock', (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(readTime(text) ?? '00:00')],
  ['an IMO number has seven digits', (text) => !isValidImo(text) || /^\d{7}$/.test(text)],
  [
    'a signature is whole points',
    (text) =>
      signatureStrokes(text)
        .flat()
        .every(({ x, y }) => Number.isInteger(x + y)),
  ],
  [
    'a file name stays in its folder',
    (text) => /^[^./\\][^/\\\0]*\.pdf$/.test(safeFileName(text, 'application/pdf')),
  ],
  ['search text has no capitals', (text) => !/[A-Z]/.test(fold(text))],
  [
    'an interval is above zero',
    (text) =>
      Object.values(parseInterval(text) ?? {}).every((size) => size > 0 && Number.isFinite(size)),
  ],
  ['a cell’s hours are a number', (text) => !readHours(text).some(Number.isNaN)],
  ['a cell’s date is a real day', (text) => dates.readDate(text).every(isNoneOrRealDay)],
  [
    'a latitude is on the globe',
    (degrees, minutes) => {
      const read = readCoordinate('lat', { degrees, minutes, hemisphere: 'N' });
      return 'problem' in read || Math.abs(read.value) <= 90;
    },
  ],
])('whatever is typed, %s', (_, holds) => {
  fc.assert(fc.property(typed, typed, holds), runs(1000));
});

test('whatever a spreadsheet file holds, it is read or refused with a reason', async () => {
  const part = fc.oneof(nearMiss, oddText, fc.constantFrom('"', '\n', ';', 'PK\x03\x04', '\ufeff'));
  const bytes = fc.oneof(
    fc.uint8Array(),
    fc.array(part).map((parts) => new TextEncoder().encode(parts.join(''))),
  );

  await fc.assert(
    fc.asyncProperty(bytes, async (file) => {
      await readSpreadsheet(file, []).catch((error) =>
        expect(error).toBeInstanceOf(UnreadableFile),
      );
    }),
    runs(300),
  );
});
