import { findHeader, type Column, type Header } from './columns.ts';
import { columnLetters, type Cell, type Sheet } from './grid.ts';
import type { Register } from './register.ts';
import type { Page, RowReader } from './row.ts';

/** Whether and how one sheet is read. It is proposed, and the person may change it. */
export interface Layout extends Header {
  included: boolean;
}

/** The columns that a sheet cannot be imported without, and lacks. */
export const missingColumns = ({ needs, columns }: Register, { places }: Header): Column[] =>
  needs
    .filter((keys) => keys.every((key) => places[key] === undefined))
    .flatMap(([first]) => columns.filter(({ key }) => key === first));

/** The headings of the columns that hold something and will not be read. */
export function unusedColumns({ rows }: Sheet, { headerRow, places }: Header): string[] {
  const used = new Set(Object.values(places));
  const isFilled = (place: number) =>
    rows.some((row, index) => index > headerRow && (row[place] ?? '') !== '');
  return (rows[headerRow] ?? []).flatMap((heading, place) =>
    !used.has(place) && isFilled(place) ? String(heading) || columnLetters(place) : [],
  );
}

/** Takes in each sheet that has the columns it needs, or else the first, for matching by hand. */
export function proposeLayouts(register: Register, sheets: readonly Sheet[]): Layout[] {
  const headers = sheets.map(({ rows }) => findHeader(rows, register.columns));
  const fits = headers.map((header) => missingColumns(register, header).length === 0);
  return headers.map((header, index) => ({
    ...header,
    included: fits.includes(true) ? !!fits[index] : index === 0,
  }));
}

const NO_MACHINE = /^((sheet|feuil|tabelle|hoja|foglio|blad) ?\d*|maintenance|tasks|data)$/i;

export const pageOf = (sheet: Sheet, header: Header, sheetCount: number): Page => ({
  ...sheet,
  ...header,
  machine: sheetCount > 1 && !NO_MACHINE.test(sheet.name) ? sheet.name : '',
});

const TOTAL = /^(grand |sub ?)?totals?\b\W*(\d.*)?$/i;
const FOOTER =
  /^(#(?! ?\d)|\*|(notes?|source):|(totals?|page \d|printed|updated|generated|exported|signed|end of|\w+ed by)\b|\(?\d+ (rows|records|items))/i;

const isFilled = (cell: Cell) => cell !== '';

/** Whether a row is a heading, a rule, a total or a footnote, and so describes no record. */
export function isAside({ cells, page, number }: RowReader, [lead]: Register['columns']): boolean {
  const filled = cells.filter(isFilled);
  const first = String(filled[0]);
  if (TOTAL.test(first) || (filled.length <= 2 && FOOTER.test(first))) return true;
  if (!filled.some((cell) => /[\p{L}\p{N}]/u.test(String(cell)))) return true;
  const header = page.rows[page.headerRow];
  if (cells.every((cell, place) => cell === (header?.[place] ?? ''))) return true;
  if (filled.length > 1 || Object.keys(page.places).length === 1) return false;
  const standsApart = !page.rows[number - 2]?.some(isFilled);
  return standsApart || cells.findIndex(isFilled) !== page.places[lead.key];
}
