export const MAX_FILE_BYTES = 50 * 1024 * 1024;

/** Why a file is refused, in the same words on the device and from the server. */
export const FILE_REFUSALS = {
  too_large: 'This file is over the limit of 50 MB.',
  unsupported_type:
    'This type of file is not supported. Use a PDF, a photo, or an Office, text, CSV, DWG or DXF file.',
  empty: 'This file is empty.',
} as const;

export type FileFamily = 'pdf' | 'image' | 'text' | 'sheet' | 'slides' | 'drawing';

export interface FileType {
  /** The usual one comes first. */
  extensions: readonly [string, ...string[]];
  mime: string;
  family: FileFamily;
}

const type = (family: FileFamily, mime: string, ...extensions: [string, ...string[]]) => ({
  family,
  mime,
  extensions,
});
const OPEN_XML = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** All that may be stored. No browser runs any of these as a page. */
const FILE_TYPES: readonly FileType[] = [
  type('pdf', 'application/pdf', 'pdf'),
  type('image', 'image/jpeg', 'jpg', 'jpeg'),
  type('image', 'image/png', 'png'),
  type('image', 'image/webp', 'webp'),
  type('image', 'image/heic', 'heic', 'heif'),
  type('text', 'text/plain', 'txt', 'log', 'md'),
  type('text', 'application/msword', 'doc'),
  type('text', `${OPEN_XML}.wordprocessingml.document`, 'docx'),
  type('text', `${OPEN_DOCUMENT}.text`, 'odt'),
  type('sheet', 'text/csv', 'csv'),
  type('sheet', 'application/vnd.ms-excel', 'xls'),
  type('sheet', `${OPEN_XML}.spreadsheetml.sheet`, 'xlsx'),
  type('sheet', `${OPEN_DOCUMENT}.spreadsheet`, 'ods'),
  type('slides', 'application/vnd.ms-powerpoint', 'ppt'),
  type('slides', `${OPEN_XML}.presentationml.presentation`, 'pptx'),
  type('slides', `${OPEN_DOCUMENT}.presentation`, 'odp'),
  type('drawing', 'image/vnd.dwg', 'dwg'),
  type('drawing', 'image/vnd.dxf', 'dxf'),
];

export const extensionOf = (fileName: string): string | undefined =>
  /\.([a-z][a-z\d]{0,4})$/i.exec(fileName)?.[1]?.toLowerCase();

export const typeByMime = (mime: string | undefined): FileType | undefined =>
  FILE_TYPES.find((each) => each.mime === mime);

export const typeByExtension = (extension: string): FileType | undefined =>
  FILE_TYPES.find(({ extensions }) => extensions.includes(extension));

/** The type that a file says it has. Its name counts first: Windows calls a CSV an Excel sheet. */
export function claimedType(fileName: string, mime?: string): FileType | undefined {
  const extension = extensionOf(fileName);
  return extension ? typeByExtension(extension) : typeByMime(mime);
}
