import type { Report } from './model';
import { PRODUCT } from './paper';

/** File systems allow 255 bytes, and a UTF-16 unit takes up to three. */
const LONGEST_NAME = 80;

/** The report's title as a name that any file system, address or mail program takes as it is. */
export function fileNameOf({ title }: Pick<Report, 'title'>, extension = 'pdf'): string {
  const words = title.slice(0, LONGEST_NAME).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [PRODUCT];
  return `${words.join('-')}.${extension}`;
}
