import {
  assessRest,
  cellOfTime,
  nextWorkStart,
  REST_PATTERNS,
  restCellsOfPattern,
  restPeriodsOf,
  SPLIT_RULES,
  timeOfCell,
} from '../../domain/src/rules/rest/index.ts';
import { describe, expect, it } from 'vitest';
import labelled from './cases.json';
import { cells, dateOf, days } from './days.ts';

describe.each(SPLIT_RULES)('the model-labelled cases, read as %s', (splitRule) => {
  it.each(labelled.cases)('$name', (example) => {
    const expected = example[splitRule].flatMap((breaches, index) =>
      breaches ? [{ date: dateOf(index), breaches, compliant: breaches.length === 0 }] : [],
    );
    expect(assessRest(days(...example.days), { splitRule })).toMatchObject(expected);
  });
});

describe('a verdict', () => {
  it('gives the figure and the window of a short night', () => {
    const [, second] = assessRest(days('0-15 21-24', '0-6 15-24'));
    expect(second.details).toMatchObject([
      { code: 'MIN_10H_IN_24H', hours: 9, window: { start: -18, end: 30 } },
    ]);
    expect(second).toMatchObject({ restHours: 15, lowestIn24h: 9, lowestIn7d: 153 });
  });

  it("says that a day worker's first day fails only strictly, and may clear", () => {
    expect(assessRest(days('0-8 12-13 18-24'))[0].details).toMatchObject([
      { code: 'MAX_2_PERIODS', periods: 3, strictOnly: true, mayClear: true },
    ]);
  });

  it('leaves a short break out of the hours of rest', () => {
    expect(assessRest(days('0-9.5 14-14.5'))).toMatchObject([
      { restHours: 9.5, shortBreaks: [28] },
    ]);
  });

  it('counts a date recorded on two vessels as rest only where both agree', () => {
    expect(assessRest([...days('0-12'), ...days('4-16')])).toMatchObject([
      { restHours: 8, compliant: false },
    ]);
  });

  it('passes over a cleared day, and over the years between two records', () => {
    const verdicts = assessRest([
      { date: '2199-12-31', restCells: cells('0-12') },
      { date: '2027-03-01', restCells: null },
      { date: '1900-01-01', restCells: cells('0-12') },
    ]);
    expect(verdicts).toMatchObject([
      { date: '1900-01-01', lowestIn7d: 156 },
      { date: '2199-12-31', lowestIn7d: 156 },
    ]);
  });
});

describe('the next start of work', () => {
  const at = (day, hour) => ({ date: dateOf(day), cell: hour * 2 });

  it('is at once for someone rested, or with nothing recorded', () => {
    expect(nextWorkStart(days('0-12'), at(0, 14))).toEqual(at(0, 14));
    expect(nextWorkStart([], at(0, 14))).toEqual(at(0, 14));
  });

  it('is ten hours after a fourteen-hour day', () => {
    expect(nextWorkStart(days('0-8 22-24'), at(0, 22))).toEqual(at(1, 8));
  });

  it('is past midnight when, read strictly, any sooner would leave three periods', () => {
    const record = days('0-7 11-12 15-24');
    expect(nextWorkStart(record, at(0, 17))).toEqual(at(1, 0.5));
    expect(nextWorkStart(record, at(0, 17), { splitRule: 'two_longest' })).toEqual(at(0, 17));
  });

  it('never comes for more than fourteen hours of work', () => {
    expect(nextWorkStart([], at(0, 8), { workHours: 14 })).toEqual(at(0, 8));
    expect(nextWorkStart([], at(0, 8), { workHours: 14.5 })).toBeNull();
  });
});

describe('patterns and typed periods', () => {
  it.each(REST_PATTERNS)('a fortnight of %s has no breach', (pattern) => {
    const fortnight = Array.from({ length: 14 }, (_, index) => ({
      date: dateOf(index),
      restCells: restCellsOfPattern(pattern),
    }));
    expect(assessRest(fortnight).map(({ compliant }) => compliant)).toEqual(Array(14).fill(true));
  });

  it('the 4 to 8 watch rests around its two watches', () => {
    const periods = restPeriodsOf(restCellsOfPattern('watch_4_8'));
    expect(periods.map(({ start, end }) => `${timeOfCell(start)}-${timeOfCell(end)}`)).toEqual([
      '00:00-04:00',
      '08:00-16:00',
      '20:00-24:00',
    ]);
  });

  it('a window that starts the day before shows that clock time', () => {
    expect([-1, -48, -306].map(timeOfCell)).toEqual(['23:30', '00:00', '15:00']);
  });

  it('times are read as people type them, and never rounded', () => {
    expect(['8', '830', ' 08:30', '8.30', '2400'].map(cellOfTime)).toEqual([16, 17, 17, 17, 48]);
    expect(['', '8:15', '24:30', '8.5', 'noon'].map(cellOfTime)).toEqual(Array(5).fill(null));
  });
});
