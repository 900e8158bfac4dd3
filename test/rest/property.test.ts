import { daysBetween } from '../../domain/src/rules/calendar.ts';
import {
  assessRest,
  nextWorkStart,
  REST_CONTEXT_DAYS,
  restCellsOf,
  restPeriodsOf,
  SPLIT_RULES,
} from '../../domain/src/rules/rest/index.ts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { bruteForce } from './bruteForce.ts';
import { dateOf } from './days.ts';

/** Days that switch between work and rest a few times, often right beside a midnight. */
const switchAt = fc.oneof(
  { weight: 5, arbitrary: fc.noBias(fc.integer({ min: 1, max: 47 })) },
  { weight: 1, arbitrary: fc.constantFrom(1, 24, 25, 47) },
);
const grid = fc
  .tuple(fc.nat(1), fc.array(switchAt, { maxLength: 7 }))
  .map(([first, switches]) =>
    Array.from(
      { length: 48 },
      (_, cell) => switches.filter((at) => at <= cell).length % 2 === first,
    ),
  );
const grids = fc.array(fc.option(grid, { freq: 10 }), { minLength: 1, maxLength: 14, size: 'max' });
const recordsOf = (all) => all.map((restCells, index) => ({ date: dateOf(index), restCells }));
const holds = (property, numRuns) => fc.assert(property, { seed: 2006, numRuns });
const DAY_OFF = Array(48).fill(true);

describe.each(SPLIT_RULES)('any fortnight, read as %s', (splitRule) => {
  it('gets the verdicts, figures and windows of the brute-force reading', () => {
    const agrees = (all) => {
      const expected = bruteForce(all, splitRule).filter(Boolean);
      const verdicts = assessRest(recordsOf(all).reverse(), { splitRule });
      expect(verdicts).toHaveLength(expected.length);
      verdicts.forEach((verdict, index) => {
        const { windows, split, ...figures } = expected[index];
        expect({ ...verdict, breaches: verdict.breaches.toSorted() }).toMatchObject(figures);
        for (const { code, hours, window, periods } of verdict.details) {
          if (periods) continue;
          const sign = code === 'MAX_14H_GAP' ? -1 : 1;
          const [worst] = windows
            .filter((each) => each.code === code)
            .sort((a, b) => sign * (a.hours - b.hours) || b.end - a.end);
          expect({ code, hours, end: window.end }).toEqual(worst);
        }
      });
    };
    holds(fc.property(grids, agrees), 400);
  });

  it('calls a breach strict-only or clearable just when it is', () => {
    const tellsTruly = (earlier, last) => {
      const all = [...earlier.slice(-2), last];
      const lenient = bruteForce(all, 'two_longest').at(-1).breaches;
      const followed = bruteForce([...all, DAY_OFF], splitRule).at(-2).breaches;
      for (const breach of assessRest(recordsOf(all), { splitRule }).at(-1).details) {
        expect(breach.strictOnly).toBe(!lenient.includes(breach.code));
        expect(breach.mayClear).toBe(!followed.includes(breach.code));
      }
    };
    holds(fc.property(grids, grid, tellsTruly), 400);
  });

  it('needs no more than the stated days around a day to judge it', () => {
    const suffices = (all) => {
      const records = recordsOf(all);
      const { before, after } = REST_CONTEXT_DAYS;
      const near = assessRest(records.slice(9 - before, 10 + after), { splitRule });
      expect(near[before]).toEqual(assessRest(records, { splitRule })[9]);
    };
    holds(fc.property(fc.array(grid, { minLength: 13, maxLength: 13 }), suffices), 200);
  });

  it('names the earliest start of work that causes no breach', () => {
    const isEarliest = (earlier, today, cell, length) => {
      const judged = (start) => {
        const line = Array.from({ length: 7 * 48 }, (_, at) =>
          at < cell ? today[at] : at < start || at >= start + length,
        );
        const ahead = Array.from({ length: 7 }, (_, day) => line.slice(day * 48, day * 48 + 48));
        return bruteForce([...earlier, ...ahead], splitRule);
      };
      const resting = judged(Infinity);
      const breaks = (start) =>
        judged(start).some((day, index) => {
          const midnight = (index - earlier.length) * 48;
          const worksThen = start < midnight + 48 && start + length > midnight;
          if (day?.windows.some(({ end }) => midnight + end > start)) return true;
          return day?.split && (worksThen || !resting[index].split);
        });

      const from = { date: dateOf(earlier.length), cell };
      const found = nextWorkStart(recordsOf([...earlier, today]), from, {
        splitRule,
        workHours: length / 2,
      });
      let earliest = cell;
      while (breaks(earliest)) earliest++;
      expect(daysBetween(from.date, found.date) * 48 + found.cell).toBe(earliest);
    };
    holds(fc.property(grids, grid, fc.nat(47), fc.integer({ min: 1, max: 28 }), isEarliest), 40);
  });
});

it('any day comes back unchanged from its periods', () => {
  const returns = (cells) => {
    expect(restCellsOf(restPeriodsOf(cells))).toEqual(cells);
  };
  holds(fc.property(grid, returns), 100);
});
