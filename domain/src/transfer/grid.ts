/** An empty cell is '', and a spreadsheet's date is ISO text. */
export type Cell = string | number;

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  rows: Cell[][];
}

/** A register or a template, on its way into a file. */
export interface Listing {
  name: string;
  columns: readonly { title: string; isDate?: boolean }[];
  rows: Cell[][];
}

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  megabytes: 10,
  /** What an XLSX file may hold once it is unpacked. */
  unpackedMegabytes: 50,
  rows: 50_000,
  columns: 256,
} as const;

const { megabytes, unpackedMegabytes, rows, columns } = IMPORT_LIMITS;

const REFUSALS = {
  tooLarge: `This file is larger than ${megabytes} MB. Split it, or remove its pictures.`,
  unpacksTooLarge: `This workbook unpacks to more than ${unpackedMegabytes} MB. Copy the sheets you need into a new one.`,
  tooManyCells: `This file has more than ${rows} rows or ${columns} columns. Split it into smaller files.`,
  empty: 'This file is empty.',
  notUtf8:
    'This file is neither an XLSX workbook nor text in the UTF-8 encoding. Save it as “Excel Workbook (.xlsx)” with no password, or as “CSV UTF-8”.',
  damaged:
    'This file is damaged, or is not an XLSX workbook. Save it again as “Excel Workbook (.xlsx)”.',
  openQuote: 'A quotation mark is out of place or never closed.',
};

/** Why a whole file cannot be read, in words for the person who chose it. */
export class UnreadableFile extends Error {
  constructor(reason: keyof typeof REFUSALS, row?: number) {
    super(row ? `Row ${row}: ${REFUSALS[reason]}` : REFUSALS[reason]);
  }
}

export function checkFileSize(bytes: number): void {
  if (bytes > megabytes * MEGABYTE) throw new UnreadableFile('tooLarge');
}

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A for the first column, AA for the 27th. */
export const columnLetters = (index: number): string =>
  index < 0 ? '' : columnLetters(Math.floor(index / 26) - 1) + LETTERS.charAt(index % 26);
