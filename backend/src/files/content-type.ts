import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { typeByExtension, type FileType } from '@sternlight/domain';
import { fileTypeFromFile } from 'file-type';

const HEAD_BYTES = 8192;
const WITHOUT_SIGNATURE = ['txt', 'csv', 'dxf'];
const BINARY_DXF = 'AutoCAD Binary DXF';
// eslint-disable-next-line no-control-regex -- these are the characters that no text holds
const NOT_TEXT = /[\x00-\x08\x0e-\x19]/;
const PAGE_OR_SCRIPT = /^\s*(#!|<[!?a-z])|<(html|script|svg)[\s>]/i;

/** Old Office files share their container with Windows installers. These streams tell them apart. */
const OFFICE_STREAMS: Partial<Record<string, string>> = {
  doc: 'WordDocument',
  xls: 'Workbook',
  ppt: 'PowerPoint Document',
};

/** A name starts a 128-byte directory entry, so it never lies across two chunks. */
async function hasStream(path: string, name: string): Promise<boolean> {
  const entry = Buffer.from(`${name}\0`, 'utf16le');
  for await (const chunk of createReadStream(path)) {
    if ((chunk as Buffer).includes(entry)) return true;
  }
  return false;
}

async function headOf(path: string): Promise<string> {
  const head = await buffer(createReadStream(path, { end: HEAD_BYTES - 1 }));
  return head.toString(head[0] === 0xff && head[1] === 0xfe ? 'utf16le' : 'utf8');
}

/** The supported type that a file's content has. Its claim only decides where content cannot. */
export async function typeOfContent(
  path: string,
  claimed?: FileType,
): Promise<FileType | undefined> {
  const found = (await fileTypeFromFile(path))?.ext ?? '';
  const signed = typeByExtension(found);
  if (signed || !claimed) return signed;

  const [extension] = claimed.extensions;
  const stream = OFFICE_STREAMS[extension];
  if (stream) return found === 'cfb' && (await hasStream(path, stream)) ? claimed : undefined;
  if (!WITHOUT_SIGNATURE.includes(extension)) return undefined;

  const head = await headOf(path);
  if (extension === 'dxf' && head.startsWith(BINARY_DXF)) return claimed;
  return NOT_TEXT.test(head) || PAGE_OR_SCRIPT.test(head) ? undefined : claimed;
}
