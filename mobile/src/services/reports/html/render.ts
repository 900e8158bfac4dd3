import { clsx } from 'clsx';
import { manuscriptOf, type FittedSection } from '../manuscript';
import { escapeMarkup, svgOf } from '../markup';
import type { BasicBlock, Report, Section, Table } from '../model';
import { A4, contentWidth, type Orientation } from '../paper';
import { isDrawing, placeTable, type PlacedCell, type StyledPhrase } from '../table';
import { PAGE_MARGINS, runningFooter, STYLES } from './styles';

interface HtmlOptions {
  /**
   * Who sets the margins. iOS takes them from the print job and cannot write in them, so there each
   * section ends with its footer, and pages have no numbers.
   */
  margins: 'styleSheet' | 'printJob';
}

/** A print job has one paper size, so one landscape section turns the whole report. */
export const htmlOrientation = ({ sections }: Report): Orientation =>
  sections.some(({ orientation }) => orientation === 'landscape') ? 'landscape' : 'portrait';

const phrase = ({ text, style, oneLine }: StyledPhrase, tag = 'p') =>
  `<${tag} class="${clsx(style, oneLine && 'one-line')}">${escapeMarkup(text)}</${tag}>`;

function row(cells: PlacedCell[], tag: 'th' | 'td') {
  const drawn = cells.map(({ content, span, align, padding, shaded, flagged, bold, struck }) => {
    const classes = clsx(align, `padding-${padding}`, { shaded, flagged, bold, struck });
    const pieces = content.map((piece) => (isDrawing(piece) ? svgOf(piece) : phrase(piece)));
    return `<${tag} class="${classes}" colspan="${span}">${pieces.join('')}</${tag}>`;
  });
  return `<tr>${drawn.join('')}</tr>`;
}

function table(given: Table, width: number) {
  const { widths, header, rows } = placeTable(given, width);
  return [
    '<table>',
    ...widths.map((column) => `<col style="width: ${(100 * column) / width}%">`),
    header ? `<thead>${row(header, 'th')}</thead>` : '',
    ...rows.map((cells) => row(cells, 'td')),
    '</table>',
  ].join('');
}

function block(given: BasicBlock, width: number): string {
  switch (given.kind) {
    case 'heading':
      return phrase({ text: given.text, style: 'heading' }, 'h2');
    case 'paragraph':
      return phrase({ text: given.text, style: given.style ?? 'body' });
    case 'table':
      return table(given, width);
    case 'space':
      return `<div style="height: ${given.height}pt"></div>`;
    case 'pageBreak':
      return '<div class="page-break"></div>';
    case 'contents': {
      const links = given.entries.map(
        ({ title, section }) =>
          `<a href="#section-${section}">${phrase({ text: title, style: 'body' })}</a>`,
      );
      return `<nav>${links.join('')}</nav>`;
    }
  }
}

/** The report as one self-contained page for a web view or a browser to print. */
export function renderHtml(report: Report, { margins }: HtmlOptions): string {
  const orientation = htmlOrientation(report);
  const { sections, pageWords } = manuscriptOf(report, orientation);
  const paper = A4[orientation];
  const width = contentWidth(orientation);
  const ownMargins = margins === 'styleSheet';

  const section = (given: FittedSection, index: number) => [
    `<section id="section-${index}"><header>`,
    phrase({ text: given.title, style: 'title' }, 'h1'),
    phrase({ text: given.subject ?? '', style: 'heading' }),
    '</header>',
    ...given.blocks.map((each) => block(each, width)),
    ownMargins ? '' : phrase({ text: given.footer, style: 'note', oneLine: true }),
    '</section>',
  ];
  const footer = (given: Section, index: number) =>
    runningFooter(`section-${index}`, given.footer, pageWords);

  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<title>${escapeMarkup(report.title)}</title><style>${STYLES}`,
    `@page { size: ${paper.width}pt ${paper.height}pt; ${ownMargins ? `margin: ${PAGE_MARGINS};` : ''} }`,
    // WebKit prints a fluid page a fifteenth too large, but scales one of a set width to the paper.
    `body { width: ${width}pt; }`,
    ...(ownMargins ? sections.map(footer) : []),
    '</style></head><body>',
    ...sections.flatMap(section),
    '</body></html>',
  ].join('\n');
}
