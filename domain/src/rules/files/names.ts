import { extensionOf, typeByExtension, typeByMime } from './types.ts';

/** File systems allow 255 bytes in a name, and a character takes up to four. */
const LONGEST_STEM = 60;

/** A name that is safe on any file system, and whose extension is true to the file's type. */
export function safeFileName(name: string, mime: string): string {
  const given = extensionOf(name) ?? '';
  const extensions: readonly string[] = typeByMime(mime)?.extensions ?? ['bin'];
  const plain = (typeByExtension(given) ? name.slice(0, -given.length - 1) : name)
    .replace(/[^\p{L}\p{M}\p{N} .,()&+'_-]/gu, '_')
    .replace(/^[. ]+/, '');
  const stem = [...plain].slice(0, LONGEST_STEM).join('').trim() || 'File';
  return `${stem}.${extensions.includes(given) ? given : extensions[0]}`;
}
