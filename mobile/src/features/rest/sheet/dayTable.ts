import { formatDate } from '@sternlight/domain';
import {
  CELL_PADDING,
  contentWidth,
  type Cell,
  type Row,
  type Table,
} from '../../../services/reports';
import { dayGrid, GRID_WIDTH, hourScale } from './grid';
import type { SheetLine } from './month';
import type { Notes } from './notes';
import { letterOf, t } from './words';

const WIDTHS = {
  date: 34,
  grid: GRID_WIDTH + 0.5,
  rest: 38,
  day: 40,
  week: 40,
  breaches: 41,
  approval: 70,
};
const COMMENT_WIDTH = Object.values(WIDTHS).reduce(
  (left, width) => left - width,
  contentWidth('landscape') - 2 * CELL_PADDING.dense.x,
);

/** Every cell is one line, so that a month always has the same height. */
const cell = (text: string, { flagged = false, muted = false } = {}): Cell => ({
  content: [text && { text, style: muted ? 'note' : 'small', oneLine: true }],
  flagged,
});

const figure = (hours: number | null, flagged = false) =>
  cell(hours?.toFixed(1) ?? '–', { flagged });

function dayRow(
  { date, verdict, breaches, leave, approval, remarks }: SheetLine,
  notes: Notes,
): Row {
  const day = cell(formatDate(date, 'dd EEE'));
  const entry = {
    about: formatDate(date, 'EEE d MMM yyyy'),
    text: remarks,
    breaches: verdict?.details,
  };
  const comment = cell(notes.fit(entry, COMMENT_WIDTH, 'small'), { muted: !verdict });
  if (!verdict) return { cells: [day, '', '', comment, '', '', '', ''] };

  return {
    cells: [
      { ...day, flagged: breaches.length > 0 },
      dayGrid(verdict, leave),
      figure(verdict.restHours),
      comment,
      figure(verdict.lowestIn24h, verdict.breaches.includes('MIN_10H_IN_24H')),
      figure(verdict.lowestIn7d, verdict.breaches.includes('MIN_77H_IN_7D')),
      cell(breaches.map(letterOf).join(' '), { flagged: breaches.length > 0 }),
      approval
        ? cell(t('day.approved', { date: formatDate(approval.at, 'd MMM') }))
        : cell(t('day.notApproved'), { muted: true }),
    ],
  };
}

function totalsRow(lines: readonly SheetLine[]): Row {
  const verdicts = lines.flatMap(({ verdict }) => verdict ?? []);
  const recorded = verdicts.length;
  const count = (test: (line: SheetLine) => unknown) => lines.filter(test).length;
  const lowest = (span: 'lowestIn24h' | 'lowestIn7d') => {
    const hours = verdicts.flatMap((verdict) => verdict[span] ?? []);
    return figure(hours.length > 0 ? Math.min(...hours) : null);
  };
  return {
    look: 'emphasised',
    cells: [
      cell(t('total.label')),
      cell(
        t('total.recorded', { recorded, days: lines.length, leave: count(({ leave }) => leave) }),
      ),
      figure(verdicts.reduce((total, { restHours }) => total + restHours, 0)),
      '',
      lowest('lowestIn24h'),
      lowest('lowestIn7d'),
      cell(
        recorded > 0
          ? t('total.breaches', { count: count(({ breaches }) => breaches.length) })
          : '–',
      ),
      cell(t('total.approved', { approved: count(({ approval }) => approval), recorded })),
    ],
  };
}

/** The model record's table: a row a day, then the month's totals. */
export const dayTable = (lines: readonly SheetLine[], notes: Notes): Table => ({
  kind: 'table',
  dense: true,
  columns: [
    { title: t('column.date'), width: WIDTHS.date },
    { title: hourScale(), width: WIDTHS.grid },
    { title: t('column.rest'), width: WIDTHS.rest, align: 'right' },
    { title: t('column.comments') },
    { title: t('column.lowestIn24h'), width: WIDTHS.day, align: 'right' },
    { title: t('column.lowestIn7d'), width: WIDTHS.week, align: 'right' },
    { title: t('column.breaches'), width: WIDTHS.breaches, align: 'center' },
    { title: t('column.approval'), width: WIDTHS.approval },
  ],
  rows: [...lines.map((line) => dayRow(line, notes)), totalsRow(lines)],
});
