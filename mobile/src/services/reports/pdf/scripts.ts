import bidiFactory from 'bidi-js';
import { wrap } from '../measure';
import type { TextStyle } from '../paper';

const bidi = bidiFactory();

/** What Inter has of Latin, Greek, Cyrillic, punctuation and signs. A test holds it to the file. */
const INTER =
  '\\u0300-\\u0304\\u0306-\\u030a\\u030c\\u0323\\n -~\\u00a0-\\u00ac\\u00ae-\\u0148\\u014a-\\u01c3' +
  '\\u01c5-\\u0254\\u0256-\\u027b\\u02b0-\\u02ff\\u0384-\\u038a\\u038c\\u038e-\\u03a1\\u03a3-\\u03d7' +
  '\\u0400-\\u0479\\u048a-\\u049d\\u04a0-\\u04ff\\u1e00-\\u1e9b\\u1e9d-\\u1eff\\u2000-\\u200b' +
  '\\u2010-\\u2027\\u202f-\\u2055\\u2074-\\u208e\\u20a0-\\u20af\\u20b1-\\u20b5\\u20b8-\\u20ba' +
  '\\u20bd\\u2103\\u2109\\u2113\\u2116\\u2122\\u2150-\\u217f\\u2190-\\u2199\\u2205\\u2206\\u2212' +
  '\\u221a\\u221e\\u2248\\u2260\\u2264\\u2265\\u25a0\\u25a1\\u25cb\\u25cf\\u2605\\u26a0\\u2713\\u2717';
/** What Noto Sans Arabic adds, with the two joiners that Persian and Urdu write with. */
const ARABIC = '\\u200c-\\u200d\\u0600-\\u06ff\\u0750-\\u077f';

const UNCOVERED = new RegExp(`[^${INTER}${ARABIC}]`);
const HAS_ARABIC = new RegExp(`[${ARABIC}]`);
/** A whole Arabic word, so that its letters join, or any other single character. */
const UNIT = new RegExp(`(?:(?=[${ARABIC}])[\\p{L}\\p{M}\\p{Cf}])+|.\\p{M}*`, 'gu');
/** Hints that pasted text carries, and that have no shape of their own. */
const INVISIBLE = /\ufe0f|[\u00ad\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export const startsInArabic = (text: string) => HAS_ARABIC.test(/\p{L}/u.exec(text)?.[0] ?? '');

/** The text has characters that the bundled fonts lack, and that a PDF made with them would lose. */
export class UncoveredScriptError extends Error {}

/** Arabic is broken into lines here, because its words can only be put in order line by line. */
function orderedLines(paragraph: string, width: number, style: TextStyle) {
  const levels = bidi.getEmbeddingLevels(paragraph);
  const mirrored = bidi.getMirroredCharactersMap(paragraph, levels.levels);
  const places = new Map(
    bidi.getReorderedIndices(paragraph, levels).map((at, place) => [at, place]),
  );
  let next = 0;
  return wrap(paragraph, width, style).map((line) => {
    const start = next;
    next += line.length;
    return Array.from(line.trimEnd().matchAll(UNIT), ({ 0: unit, index }) => ({
      text: mirrored.get(start + index) ?? unit,
      place: places.get(start + index) ?? 0,
    }))
      .sort((a, b) => a.place - b.place)
      .map(({ text }) => ({ text, font: HAS_ARABIC.test(text) ? 'Arabic' : 'Inter' }));
  });
}

/** Text for pdfmake, which takes one font for each run and sets runs from left to right. */
export function runsOf(given: string, width: number, style: TextStyle) {
  const text = given.normalize().replace(INVISIBLE, '').replace(/\r\n?/g, '\n').replace(/\t/g, ' ');
  if (UNCOVERED.test(text)) throw new UncoveredScriptError();
  if (!HAS_ARABIC.test(text)) return text;
  return text
    .split('\n')
    .flatMap((paragraph) => orderedLines(paragraph, width, style))
    .flatMap((runs, line) => (line === 0 ? runs : [{ text: '\n', font: 'Inter' }, ...runs]));
}
