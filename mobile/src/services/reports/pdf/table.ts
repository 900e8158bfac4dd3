import type { Content, ContentText, CustomTableLayout, TableCell } from 'pdfmake/interfaces';
import type { Table } from '../model';
import { BLOCK_GAP, CELL_PADDING, INK, RULE_WIDTH } from '../paper';
import { isDrawing, placeTable, type PlacedCell } from '../table';
import { drawing, phrase } from './pieces';

/** Cells bring their own padding, as margins, so that a drawing can do without. */
const RULED: CustomTableLayout = {
  vLineWidth: () => RULE_WIDTH,
  hLineColor: INK.rule,
  vLineColor: INK.rule,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => 0,
  paddingBottom: () => 0,
};

const paddingOf = ({ padding }: PlacedCell) =>
  padding === 'none' ? { x: 0, y: 0 } : CELL_PADDING[padding];

const innerWidth = (cell: PlacedCell) => cell.width - RULE_WIDTH - 2 * paddingOf(cell).x;

/** A cell, then the empty ones that pdfmake wants for each further column that it spans. */
function spanned(cell: PlacedCell): TableCell[] {
  const { x, y } = paddingOf(cell);
  const shade = cell.shaded ? INK.wash : undefined;
  return [
    {
      stack: cell.content.map((piece) =>
        isDrawing(piece) ? drawing(piece) : phrase(piece, innerWidth(cell), cell),
      ),
      colSpan: cell.span,
      alignment: cell.align,
      margin: [x, y],
      fillColor: cell.flagged ? INK.black : shade,
    },
    ...Array.from({ length: cell.span - 1 }, () => ({})),
  ];
}

/** A `heading` becomes part of the table's header, so that no page ends between the two. */
export function table(given: Table, width: number, heading?: ContentText): Content {
  const { widths, header, rows } = placeTable(given, width - RULE_WIDTH);
  const head: TableCell[][] = header ? [header.flatMap(spanned)] : [];
  if (heading) {
    head.unshift(
      widths.map((_, column) => ({
        ...(column === 0 ? { stack: [heading], colSpan: widths.length } : { stack: [] }),
        border: [false, false, false, false],
      })),
    );
  }
  const body = [...head, ...rows.map((cells) => cells.flatMap(spanned))];
  if (body.length === 0) return [];

  return {
    table: {
      widths: widths.map((column) => column - RULE_WIDTH),
      headerRows: head.length,
      keepWithHeaderRows: Number(head.length > 0 && rows.length > 0),
      dontBreakRows: true,
      body,
    },
    layout: { ...RULED, hLineWidth: (line) => (heading && line === 0 ? 0 : RULE_WIDTH) },
    marginBottom: BLOCK_GAP,
  };
}
