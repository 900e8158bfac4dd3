import {
  BLOCK_GAP,
  CELL_PADDING,
  HEADING_GAP,
  INK,
  LINE_HEIGHT,
  MARGINS,
  RULE_WIDTH,
  TEXT_STYLES,
} from '../paper';

/** The device's own fonts, which cover every script that its keyboards can type. */
const FONTS = '-apple-system, Roboto, "Helvetica Neue", Arial, sans-serif';

const textStyles = Object.entries(TEXT_STYLES).map(
  ([name, { size, bold, muted }]) =>
    `.${name} { font-size: ${size}pt; ${bold ? 'font-weight: 600;' : ''} ${muted ? `color: ${INK.dark};` : ''} }`,
);

const paddings = Object.entries(CELL_PADDING).map(
  ([name, { x, y }]) => `.padding-${name} { padding: ${y}pt ${x}pt; }`,
);

export const STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font-family: ${FONTS}; line-height: ${LINE_HEIGHT}; color: ${INK.black}; }
section + section, .page-break { break-before: page; }
header { display: flex; justify-content: space-between; align-items: baseline; gap: 12pt; }
section > * { margin-bottom: ${BLOCK_GAP}pt; }
section > :last-child { margin-bottom: 0; }
h1, h2, p { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }
section { text-align: left; }
h2 { margin-top: ${HEADING_GAP + BLOCK_GAP}pt; break-after: avoid; }
table { width: 100%; table-layout: fixed; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { border: ${RULE_WIDTH}pt solid ${INK.rule}; vertical-align: top; font-weight: inherit; }
svg { display: block; max-width: 100%; }
a { display: block; padding: 3pt 0; color: inherit; text-decoration: none; }
a + a { border-top: ${RULE_WIDTH}pt solid ${INK.faint}; }
${[...textStyles, ...paddings].join('\n')}
.left { text-align: left; }
.center { text-align: center; }
.right { text-align: right; }
.left > .body, section > .body { text-align: start; }
.one-line { white-space: pre; }
.bold { font-weight: 600; }
.struck p { text-decoration: line-through; }
.shaded { background: ${INK.wash}; }
.flagged { background: ${INK.black}; }
.flagged p { color: ${INK.paper}; }
`;

/** Text as a CSS string, with nothing left in it that could end the string or the style sheet. */
const cssString = (text: string) =>
  `"${text.replace(/["\\<\p{Cc}]/gu, (unsafe) => `\\${unsafe.charCodeAt(0).toString(16)} `)}"`;

export const PAGE_MARGINS = `${MARGINS.top}pt ${MARGINS.right}pt ${MARGINS.bottom}pt ${MARGINS.left}pt`;

/** Puts a footer and the page number in the bottom margin of each page of the element `id`. */
export function runningFooter(id: string, footer: string, words: { page: string; of: string }) {
  const look = `font: ${TEXT_STYLES.note.size}pt ${FONTS}; color: ${INK.dark}; vertical-align: top; padding-top: ${BLOCK_GAP}pt;`;
  const number = `${cssString(`${words.page} `)} counter(page) ${cssString(` ${words.of} `)} counter(pages)`;
  return `#${id} { page: ${id}; }
@page ${id} {
  @bottom-left { content: ${cssString(footer)}; ${look} }
  @bottom-right { content: ${number}; ${look} }
}`;
}
