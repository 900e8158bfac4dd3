/** All that it takes to describe a report. `./exportReport` makes the PDF. */
export { joinReports } from './join';
export { shorten } from './measure';
export type * from './model';
export { CELL_PADDING, contentWidth, DENSE_ROW, INK, type TextStyle } from './paper';
