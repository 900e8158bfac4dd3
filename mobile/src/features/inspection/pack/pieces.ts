import { alphabetically, formatDate, type RecordMeta, type Verdict } from '@sternlight/domain';
import { i18n } from '../../../i18n';
import type { inspectionPack } from '../../../i18n/en';
import type { Block, Cell, Piece, Report, Row, Section } from '../../../services/reports';
import { describeReason } from '../../../utils/describeReason';
import { wallClock } from '../../../utils/format';
import { inOneLine } from '../../../utils/inOneLine';
import type { Binder } from './binder';

export const t = i18n.getFixedT(null, 'inspectionPack');

/** Column widths that every register shares, so that the pages look alike. */
export const WIDTH = { date: 69, status: 100 } as const;

export const day = (date: string | null | undefined) => (date ? formatDate(date) : '–');
export const dayOf = (instant: string | null | undefined) =>
  day(instant && wallClock(instant).date);

export const monthName = (month: string) => formatDate(`${month}-01`, 'MMMM yyyy');
export const spanOf = ({ from, to }: Binder) => t('span', { from: day(from), to: day(to) });
export const asOf = ({ today }: Binder) => t('asOf', { date: day(today) });

export const byText =
  <Item>(textOf: (item: Item) => string) =>
  (a: Item, b: Item) =>
    alphabetically(textOf(a), textOf(b));

/** A cell with small print under its first line. */
export const noted = (first: Piece, ...notes: (string | false | null | undefined)[]): Cell => ({
  content: [first, ...notes.flatMap((text): Piece | [] => (text ? { text, style: 'note' } : []))],
});

export const strong = (text: string): Piece => ({ text, style: 'strong' });

/** Says why, for whatever is amber or red. `undated` stands in where there is no verdict at all. */
export function status(verdicts: readonly (Verdict | undefined)[], undated = '–'): Cell {
  const given = verdicts.filter((verdict) => verdict !== undefined);
  const due = given.filter(({ level }) => level !== 'green');
  if (due.length === 0) return { content: [given.length > 0 ? t('inOrder') : undated] };
  return {
    content: [...new Set(due.map(({ reason }) => describeReason(reason)))].map(strong),
    flagged: due.some(({ level }) => level === 'red'),
  };
}

/** A voided record stays on paper, struck through, over a line that says who voided it. */
export function voidable(record: RecordMeta, { nameOf }: Binder, cells: Row['cells']): Row[] {
  if (!record.deleted) return [{ cells }];
  const text = t('voided', { when: dayOf(record.updatedAt), name: nameOf(record.updatedBy) });
  return [
    { cells, look: 'struck' },
    { cells: [{ content: [{ text, style: 'note' }], span: cells.length }] },
  ];
}

/** Each column's title with its width. Those with 0 share what is left. */
type Columns = Partial<Record<keyof typeof inspectionPack.column, number>>;

/** A table, or a sentence that says there is nothing to list. */
export function listing(widths: Columns, rows: Row[], empty: string): Block {
  if (rows.length === 0) return { kind: 'paragraph', text: empty };
  const columns = Object.entries(widths).map(([name, width]) => ({
    title: t(`column.${name as keyof Columns}`),
    width: width || undefined,
  }));
  return { kind: 'table', columns, rows };
}

type Sheet = Pick<Section, 'title' | 'subject' | 'blocks'> & Partial<Section>;

export const sheet = (binder: Binder, content: Sheet): Section => ({
  orientation: 'portrait',
  footer: inOneLine(binder.vessel.name, t('title'), spanOf(binder)),
  ...content,
});

export const chapter = (binder: Binder, content: Sheet): Report => ({
  title: content.title,
  sections: [sheet(binder, content)],
});
