import { TEXT_STYLES, type TextStyle } from './paper';

/** Widths in ems, on the generous side for Inter, which is wider than either phone's own face. */
const WIDTHS: [RegExp, number][] = [
  [/[ .,:;'!|ijlI]/, 0.28],
  [/[frt()/]/, 0.39],
  [/[mwMW@%…—ÆŒæœжмфшщыюЖМФШЩЫЮ]/, 1],
  [/\p{Ll}/u, 0.6],
  [/[\d-]/, 0.64],
  [/\p{Lu}|[!-~]/u, 0.75],
  [/\p{M}/u, 0],
  [/[\u0600-\u06ff]/, 0.6],
];
/** Ideographs, emoji and whatever else is not listed. */
const WIDEST = 1.2;

const emsOf = (character: string) => WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? WIDEST;

/** An estimate, since a phone sets the text in a font that the app cannot measure. */
export function widthOf(text: string, style: TextStyle): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems * TEXT_STYLES[style].size;
}

/** The text itself if it fits on one line of that width; otherwise its start, then `ending`. */
export function shorten(text: string, width: number, style: TextStyle, ending = '…'): string {
  if (!/[\n\r]/.test(text) && widthOf(text, style) <= width) return text;
  let room = width - widthOf(ending, style);
  let start = '';
  for (const character of text.replace(/\s+/g, ' ')) {
    room -= widthOf(character, style);
    if (room < 0) return start.replace(/ \S{0,12}$/, '') + ending;
    start += character;
  }
  return start + ending;
}

/** Breaks one paragraph between words. The lines keep their spaces, so they add up to it. */
export function wrap(paragraph: string, width: number, style: TextStyle): string[] {
  const lines: string[] = [];
  let line = '';
  let room = width;
  for (const word of paragraph.match(/\S+\s*|\s+/g) ?? []) {
    if (line && widthOf(word.trimEnd(), style) > room) {
      lines.push(line);
      line = '';
      room = width;
    }
    line += word;
    room -= widthOf(word, style);
  }
  return [...lines, line];
}
