/** The measures, greys and type that both renderers share. Lengths are in points. */

export const PRODUCT = 'Sternlight';

export type Orientation = 'portrait' | 'landscape';

export const A4 = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
} as const;

export const MARGINS = { top: 24, right: 28, bottom: 32, left: 28 } as const;

export const contentWidth = (orientation: Orientation) =>
  A4[orientation].width - MARGINS.left - MARGINS.right;

/** Reports are printed and photocopied on board, so they use no colour and ignore the theme. */
export const INK = {
  black: '#000000',
  dark: '#444444',
  rule: '#8c8c8c',
  faint: '#c8c8c8',
  wash: '#ececec',
  paper: '#ffffff',
} as const;

/** Nothing is under 6 points, which Android's WebView would enlarge. */
export const TEXT_STYLES = {
  display: { size: 30, bold: true, muted: false },
  title: { size: 15, bold: true, muted: false },
  heading: { size: 11, bold: true, muted: false },
  body: { size: 9, bold: false, muted: false },
  strong: { size: 9, bold: true, muted: false },
  small: { size: 7, bold: false, muted: false },
  note: { size: 7, bold: false, muted: true },
  column: { size: 7, bold: true, muted: false },
  label: { size: 6, bold: true, muted: true },
} as const;
export type TextStyle = keyof typeof TEXT_STYLES;

export const LINE_HEIGHT = 1.25;
export const RULE_WIDTH = 0.5;
export const BLOCK_GAP = 4.5;
export const HEADING_GAP = 9;
export const PAGE_NUMBER_WIDTH = 80;

export const CELL_PADDING = {
  regular: { x: 4, y: 2.25 },
  dense: { x: 3, y: 0.5 },
} as const;

/** The inner height of a dense table's row of one line. */
export const DENSE_ROW = TEXT_STYLES.small.size * LINE_HEIGHT + 2 * CELL_PADDING.dense.y;
