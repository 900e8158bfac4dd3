import Papa from 'papaparse';
import { writeNumber } from '../cells/numbers.ts';
import { IMPORT_LIMITS, UnreadableFile, type Cell, type Listing, type Sheet } from '../grid.ts';

/** The empty one leaves the choice to Papa Parse, which title rows and decimal commas mislead. */
const DELIMITERS = ['', ',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 20_000;

/** Text that a spreadsheet would run is written behind an apostrophe, which reading takes off. */
const FORMULA = /^'*[=+\-@\t\r]/;
const unescaped = (text: string) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UnreadableFile('notUtf8');
  }
}

/** The delimiter is the one under which `headingsIn` finds most. */
export function readCsv(bytes: Uint8Array, headingsIn: (rows: Cell[][]) => number): Sheet[] {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new UnreadableFile('notUtf8');

  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const scores = DELIMITERS.map((delimiter) =>
    headingsIn(Papa.parse<string[]>(sample, { delimiter }).data),
  );
  const { data, errors } = Papa.parse<string[]>(text.trimEnd(), {
    delimiter: DELIMITERS[scores.lastIndexOf(Math.max(...scores, 2))],
    preview: IMPORT_LIMITS.rows + 1,
    transform: (cell) => unescaped(cell.trim()),
  });
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) throw new UnreadableFile('openQuote', (broken.row ?? 0) + 1);
  return [{ name: '', rows: data }];
}

export function writeCsv({ columns, rows }: Listing): Uint8Array {
  const data = rows.map((row) =>
    row.map((cell) => (typeof cell === 'number' ? writeNumber(cell) : cell)),
  );
  const text = Papa.unparse([columns.map(({ title }) => title), ...data], {
    escapeFormulae: FORMULA,
    // Where a spreadsheet splits at semicolons or tabs, what follows one must not start a cell.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  // Excel reads a file as UTF-8 only if it starts with this mark.
  return new TextEncoder().encode(`\ufeff${text}\r\n`);
}
