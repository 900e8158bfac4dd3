import type {
  Content,
  ContentSection,
  ContentText,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';
import type { FittedSection, Manuscript } from '../manuscript';
import { widthOf } from '../measure';
import type { BasicBlock, Section } from '../model';
import {
  A4,
  BLOCK_GAP,
  contentWidth,
  HEADING_GAP,
  INK,
  LINE_HEIGHT,
  MARGINS,
  PAGE_NUMBER_WIDTH,
  PRODUCT,
  RULE_WIDTH,
  TEXT_STYLES,
} from '../paper';
import { drawing, phrase } from './pieces';
import { table } from './table';

/** In `css` mode a line is as high in Arabic as in Latin, and as high as in the HTML. */
const DEFAULT_STYLE = {
  font: 'Inter',
  fontSize: TEXT_STYLES.body.size,
  lineHeight: LINE_HEIGHT,
  lineHeightMode: 'css',
};

const heading = (text: string, width: number): ContentText => ({
  ...phrase({ text, style: 'heading' }, width),
  margin: [0, HEADING_GAP, 0, BLOCK_GAP],
});

function contents(entries: { title: string; section: number }[], width: number): Content {
  if (entries.length === 0) return [];
  const body = entries.map(({ title, section }): Content[] => [
    {
      ...phrase({ text: title, style: 'body' }, width - PAGE_NUMBER_WIDTH),
      linkToDestination: `section-${section}`,
    },
    { pageReference: `section-${section}`, alignment: 'right' },
  ]);
  return {
    table: { widths: [width - PAGE_NUMBER_WIDTH, '*'], body },
    layout: {
      hLineWidth: (line) => (line === 0 || line === body.length ? 0 : RULE_WIDTH),
      hLineColor: INK.faint,
      vLineWidth: () => 0,
      paddingLeft: () => 0,
      paddingRight: () => 0,
    },
  };
}

function blocks(given: BasicBlock[], width: number): Content[] {
  return given.map((block, index): Content => {
    const before = given[index - 1];
    switch (block.kind) {
      case 'heading':
        return given[index + 1]?.kind === 'table' ? [] : heading(block.text, width);
      case 'paragraph':
        return {
          ...phrase({ text: block.text, style: block.style ?? 'body' }, width),
          marginBottom: BLOCK_GAP,
        };
      case 'table':
        return table(
          block,
          width,
          before?.kind === 'heading' ? heading(before.text, width) : undefined,
        );
      case 'space':
        return drawing({ width, height: block.height, shapes: [] });
      case 'pageBreak':
        return { text: '', pageBreak: 'after' };
      case 'contents':
        return contents(block.entries, width);
    }
  });
}

function masthead({ title, subject = '' }: Section, index: number, width: number): Content {
  const subjectWidth = Math.min(widthOf(subject, 'heading') + HEADING_GAP, width / 2);
  const titleWidth = width - subjectWidth;
  return {
    columns: [
      {
        ...phrase({ text: title, style: 'title' }, titleWidth),
        width: titleWidth,
        id: `section-${index}`,
        outline: true,
        outlineText: [title, subject].filter(Boolean).join(', '),
      },
      {
        ...phrase({ text: subject, style: 'heading' }, subjectWidth),
        width: subjectWidth,
        alignment: 'right',
        marginTop: TEXT_STYLES.title.size - TEXT_STYLES.heading.size,
      },
    ],
    marginBottom: BLOCK_GAP,
  };
}

function section(
  given: FittedSection,
  index: number,
  words: Manuscript['pageWords'],
): ContentSection {
  const width = contentWidth(given.orientation);
  const footer = phrase({ text: given.footer, style: 'note', oneLine: true }, width);
  const number = (page: number, pages: number) =>
    phrase({ text: `${words.page} ${page} ${words.of} ${pages}`, style: 'note' }, width);
  return {
    section: [masthead(given, index, width), ...blocks(given.blocks, width)],
    pageSize: { ...A4[given.orientation] },
    pageOrientation: given.orientation,
    footer: (page, pages) => ({
      // pdfmake writes its layout into the nodes that it is given, so each page gets a copy.
      columns: [
        structuredClone(footer),
        { ...number(page, pages), width: PAGE_NUMBER_WIDTH, alignment: 'right' },
      ],
      margin: [MARGINS.left, BLOCK_GAP, MARGINS.right, 0],
    }),
  };
}

/**
 * The report as a pdfmake document in the fonts `Inter` and `Arabic`. Throws `UncoveredScriptError`
 * rather than lose a character.
 */
export const renderPdf = ({ title, sections, pageWords }: Manuscript): TDocumentDefinitions => ({
  info: { title, creator: PRODUCT },
  pageMargins: [MARGINS.left, MARGINS.top, MARGINS.right, MARGINS.bottom],
  defaultStyle: DEFAULT_STYLE,
  content: sections.map((each, index) => section(each, index, pageWords)),
});
