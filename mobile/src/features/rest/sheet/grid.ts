import {
  CELLS_PER_DAY,
  CELLS_PER_HOUR,
  type CellPeriod,
  type RestVerdict,
} from '@sternlight/domain';
import { DENSE_ROW, INK, type Drawing, type Shape } from '../../../services/reports';
import { t } from './words';

const CELL = 6.5;
const HOUR = CELL * CELLS_PER_HOUR;
export const GRID_WIDTH = CELL * CELLS_PER_DAY;

const BAR = 5.25;
const SCALE_HEIGHT = 27;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

const uprights = (places: number[], top: number, bottom: number) =>
  places.map((x) => `M${x} ${top}V${bottom}`).join('');

const hourLines = (top: number, bottom: number): Shape => ({
  path: uprights(
    HOURS.slice(1).map((hour) => hour * HOUR),
    top,
    bottom,
  ),
  stroke: INK.rule,
  strokeWidth: 0.35,
});

const RULING: Shape[] = [
  {
    path: uprights(
      HOURS.map((hour) => hour * HOUR + CELL),
      0,
      DENSE_ROW,
    ),
    stroke: INK.faint,
    strokeWidth: 0.2,
  },
  hourLines(0, DENSE_ROW),
];

const bars = (periods: readonly CellPeriod[]) =>
  periods
    .map(
      ({ start, end }) =>
        `M${start * CELL} ${(DENSE_ROW - BAR) / 2}H${end * CELL}v${BAR}H${start * CELL}Z`,
    )
    .join('');

/** The head of the grid: each hour's number stands over its two cells. */
export const hourScale = (): Drawing => ({
  width: GRID_WIDTH,
  height: SCALE_HEIGHT,
  shapes: [hourLines(SCALE_HEIGHT - DENSE_ROW, SCALE_HEIGHT)],
  labels: [
    { text: t('column.grid'), x: GRID_WIDTH / 2, y: 8.2 },
    ...HOURS.map((hour) => ({
      text: String(hour).padStart(2, '0'),
      x: hour * HOUR + CELL,
      y: SCALE_HEIGHT - 3,
    })),
  ],
});

/** A day's rest as bars: solid where it counts, hollow for a short break and pale for leave. */
export function dayGrid({ marked, shortBreaks }: RestVerdict, leave: boolean): Drawing {
  const isBreak = ({ start }: CellPeriod) => shortBreaks.includes(start);
  return {
    width: GRID_WIDTH,
    height: DENSE_ROW,
    shapes: [
      ...RULING,
      {
        path: bars(marked.filter((period) => !isBreak(period))),
        fill: leave ? INK.rule : INK.dark,
      },
      { path: bars(marked.filter(isBreak)), fill: INK.paper, stroke: INK.black },
    ],
  };
}
