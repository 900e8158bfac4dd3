import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type Row } from 'read-excel-file/universal';
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import {
  columnLetters,
  IMPORT_LIMITS,
  MEGABYTE,
  UnreadableFile,
  type Cell,
  type Listing,
  type Sheet,
} from '../grid.ts';

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>/g;
/** No spreadsheet has ten million rows, and the reader would make each one up to it. */
const FAR_ROW = /<(?:\w+:)?row\s[^<>]*?\br=["']\d{8}/;
const ERROR_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g;
const LAST_COLUMN = columnLetters(IMPORT_LIMITS.columns - 1);

/** The reader fills in every cell up to the furthest one, so that must lie within the limits. */
function heightOf(xml: string): number {
  let height = FAR_ROW.test(xml) ? Infinity : 0;
  for (const [, letters = '', row] of xml.matchAll(FILLED_CELL)) {
    if (letters.padStart(9) > LAST_COLUMN.padStart(9)) return Infinity;
    height = Math.max(height, Number(row));
  }
  return height;
}

/** Checks a workbook's size, and packs it uncompressed: to inflate, the reader needs a Worker. */
function repacked(bytes: Uint8Array): Uint8Array {
  let [size, rows] = [0, 0];
  const parts = unzipSync(bytes, {
    filter(part) {
      if (!/\.(xml|rels)$/.test(part.name)) return false;
      size += Math.max(part.size, part.originalSize);
      if (size <= IMPORT_LIMITS.unpackedMegabytes * MEGABYTE) return true;
      throw new UnreadableFile('unpacksTooLarge');
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    const xml = strFromU8(part);
    if (!xml.includes('sheetData')) continue;
    rows += heightOf(xml);
    if (rows > IMPORT_LIMITS.rows) throw new UnreadableFile('tooManyCells');
    // The reader takes #REF! for an empty cell. As text, it is shown for correction.
    const plain = xml.replace(ERROR_TYPE, '$1"str"');
    if (plain !== xml) parts[name] = strToU8(plain);
  }
  return zipSync(parts, { level: 0 });
}

/** Spreadsheets show 15 digits, and hide the error that a formula leaves beyond them. */
const SHOWN_DIGITS = 15;

function cellOf(value: Row[number]): Cell {
  if (typeof value === 'number') return Number(value.toPrecision(SHOWN_DIGITS));
  if (!(value instanceof Date)) return String(value ?? '');
  const toTheSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return toTheSecond.toISOString().slice(0, 19).replace('T', ' ').replace(' 00:00:00', '');
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readXlsxFile(repacked(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet.trim(),
      rows: data.map((row) => row.map(cellOf)),
    }));
  } catch (error) {
    throw error instanceof UnreadableFile ? error : new UnreadableFile('damaged');
  }
}

const WIDEST_COLUMN = 48;

/** Text is written as text, so a spreadsheet never runs it, whatever it starts with. */
function written(value: Cell, isDate = false) {
  if (value === '') return null;
  if (isDate) return { value: new Date(value), format: 'd mmm yyyy' };
  return typeof value === 'number' ? value : { value, type: String, format: '@' };
}

export async function writeXlsx({ name, columns, rows }: Listing): Promise<Uint8Array> {
  const widths = columns.map(({ title }, index) =>
    rows.reduce((most, row) => Math.max(most, String(row[index]).length), title.length),
  );
  const file = writeXlsxFile(
    [
      columns.map(({ title }) => ({ value: title, fontWeight: 'bold' as const })),
      ...rows.map((row) => row.map((cell, index) => written(cell, columns[index]?.isDate))),
    ],
    {
      sheet: name,
      stickyRowsCount: 1,
      columns: widths.map((width) => ({ width: Math.min(width + 3, WIDEST_COLUMN) })),
    },
  );
  return new Uint8Array(await file.toArrayBuffer());
}
