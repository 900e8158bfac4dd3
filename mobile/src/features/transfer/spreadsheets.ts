import {
  checkFileSize,
  proposeLayouts,
  readSpreadsheet,
  SPREADSHEET_TYPES,
  writeSpreadsheet,
  type Layout,
  type Listing,
  type Register,
  type Sheet,
  type SpreadsheetFormat,
} from '@sternlight/domain/transfer';
import type { Picked } from '../../services/files/kept';
import { shelf } from '../../services/files/shelf';
import { fileNameOf } from '../../services/reports/fileName';

export const FORMATS = [
  { format: 'xlsx', icon: 'grid-outline' },
  { format: 'csv', icon: 'document-text-outline' },
] as const;

export interface OpenedFile {
  name: string;
  sheets: Sheet[];
  /** As first proposed. */
  layouts: Layout[];
}

export async function openSpreadsheet(
  { uri, name }: Picked,
  register: Register,
): Promise<OpenedFile> {
  try {
    checkFileSize(await shelf.measure(uri));
    const sheets = await readSpreadsheet(await shelf.bytesAt(uri), register.columns);
    return { name, sheets, layouts: proposeLayouts(register, sheets) };
  } finally {
    shelf.release(uri);
  }
}

/** Opens the share sheet on a phone, and downloads in a browser. */
export const handOutSpreadsheet = async (
  title: string,
  listing: Listing,
  format: SpreadsheetFormat,
) =>
  shelf.handOut(
    { fileName: fileNameOf({ title }, format), mime: SPREADSHEET_TYPES[format] },
    await writeSpreadsheet(listing, format),
  );
