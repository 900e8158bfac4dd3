import { plusDays } from '../../domain/src/rules/calendar.ts';
import { restCellsOf } from '../../domain/src/rules/rest/index.ts';

export const dateOf = (index: number) => plusDays('2027-03-01', index);

/** Cells from hours of rest, such as `0-8 12-12.5`, or from `none`. */
export const cells = (hours: string) =>
  restCellsOf(
    [...hours.matchAll(/([\d.]+)-([\d.]+)/g)].map(([, from, to]) => ({
      start: Number(from) * 2,
      end: Number(to) * 2,
    })),
  );

/** Consecutive days from 1 March 2027, null where unrecorded. */
export const days = (...hours: (string | null)[]) =>
  hours.flatMap((rest, index) => (rest ? [{ date: dateOf(index), restCells: cells(rest) }] : []));
