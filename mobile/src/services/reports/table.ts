import type { Alignment, Cell, Column, Drawing, Phrase, Piece, Row, Table } from './model';
import type { TextStyle } from './paper';

export type StyledPhrase = Phrase & { style: TextStyle };

/** A cell with everything settled that its table, column and row say of it. */
export interface PlacedCell {
  content: (StyledPhrase | Drawing)[];
  span: number;
  width: number;
  align: Alignment;
  padding: 'regular' | 'dense' | 'none';
  shaded: boolean;
  flagged: boolean;
  bold: boolean;
  struck: boolean;
}

export const isDrawing = (piece: Piece): piece is Drawing =>
  typeof piece !== 'string' && 'shapes' in piece;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

function columnWidths(columns: Column[], tableWidth: number): number[] {
  const free = tableWidth - sum(columns.map(({ width = 0 }) => width));
  const shares = sum(columns.map(({ width, share = 1 }) => (width === undefined ? share : 0)));
  return columns.map(({ width, share = 1 }) => width ?? (free * share) / shares);
}

const asCell = (given: Piece | Cell): Cell =>
  typeof given !== 'string' && 'content' in given ? given : { content: [given] };

function styled(piece: Piece, style: TextStyle): StyledPhrase | Drawing {
  if (typeof piece === 'string') return { text: piece, style };
  return isDrawing(piece) ? piece : { ...piece, style: piece.style ?? style };
}

/** Settles a table's widths and looks once, for either renderer to draw. */
export function placeTable({ columns, rows, dense }: Table, tableWidth: number) {
  const widths = columnWidths(columns, tableWidth);
  const headerStyle = dense ? 'label' : 'column';
  const bodyStyle = dense ? 'small' : 'body';

  const place = ({ cells, look }: Row, isHeader: boolean): PlacedCell[] => {
    const padding = dense && !isHeader ? 'dense' : 'regular';
    let next = 0;
    return cells.map(asCell).map(({ content, span = 1, flagged = false }) => {
      const column = next;
      next += span;
      return {
        content: content
          .filter(Boolean)
          .map((piece) => styled(piece, isHeader ? headerStyle : bodyStyle)),
        span,
        width: sum(widths.slice(column, next)),
        align: columns[column]?.align ?? 'left',
        padding: content.every(isDrawing) ? 'none' : padding,
        shaded: isHeader || look === 'emphasised',
        flagged,
        bold: flagged || look === 'emphasised',
        struck: look === 'struck',
      };
    });
  };

  const titles = columns.map(({ title = '' }) => title);
  return {
    widths,
    header: titles.some(Boolean) ? place({ cells: titles }, true) : null,
    rows: rows.map((row) => place(row, false)),
  };
}
