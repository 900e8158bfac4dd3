import { findHeader, type Column } from '../columns.ts';
import { checkFileSize, IMPORT_LIMITS, UnreadableFile, type Listing, type Sheet } from '../grid.ts';

export const SPREADSHEET_TYPES = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
} as const;
export type SpreadsheetFormat = keyof typeof SPREADSHEET_TYPES;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** A file's sheets that hold anything. Each format's library is loaded when it is first needed. */
export async function readSpreadsheet(
  bytes: Uint8Array,
  columns: readonly Column[],
): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  const sheets = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)
    ? await (await import('./xlsx.ts')).readXlsx(bytes)
    : (await import('./csv.ts')).readCsv(
        bytes,
        (rows) => Object.keys(findHeader(rows, columns).places).length,
      );

  const rows = sheets.flatMap((sheet) => sheet.rows);
  if (rows.length > IMPORT_LIMITS.rows || rows.some((row) => row.length > IMPORT_LIMITS.columns)) {
    throw new UnreadableFile('tooManyCells');
  }
  const filled = sheets.filter((sheet) => sheet.rows.some((row) => row.join('') !== ''));
  if (filled.length === 0) throw new UnreadableFile('empty');
  return filled;
}

export const writeSpreadsheet = async (listing: Listing, format: SpreadsheetFormat) =>
  format === 'xlsx'
    ? (await import('./xlsx.ts')).writeXlsx(listing)
    : (await import('./csv.ts')).writeCsv(listing);
