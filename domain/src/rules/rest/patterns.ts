import { CELLS_PER_HOUR, remainderOf, restCellsOf } from './cells.ts';

export const REST_PATTERNS = [
  'day_work',
  'watch_12_4',
  'watch_4_8',
  'watch_8_12',
  'watch_12_6',
  'watch_6_12',
  'leave',
] as const;
export type RestPattern = (typeof REST_PATTERNS)[number];

const shift = (fromHour: number, toHour: number) => ({
  start: fromHour * CELLS_PER_HOUR,
  end: toHour * CELLS_PER_HOUR,
});

/** A watch is stood twice a day, twelve hours apart. */
const watch = (fromHour: number, toHour: number) => [
  shift(fromHour, toHour),
  shift(fromHour + 12, toHour + 12),
];

const WORKED = {
  day_work: [shift(8, 12), shift(13, 17)],
  watch_12_4: watch(0, 4),
  watch_4_8: watch(4, 8),
  watch_8_12: watch(8, 12),
  watch_12_6: watch(0, 6),
  watch_6_12: watch(6, 12),
  leave: [],
};

/** The cells of a usual day: day work, a 4-on/8-off or 6-on/6-off watch, or leave. */
export const restCellsOfPattern = (pattern: RestPattern): boolean[] =>
  restCellsOf(remainderOf(WORKED[pattern]));
