import { gistOf } from './cells/names.ts';
import type { Cell } from './grid.ts';

/** One thing that a register can read from a spreadsheet. */
export interface Column {
  key: string;
  /** Its heading in our own files. */
  title: string;
  /** The gist of each heading that it goes by, the surest first. */
  gists: string[];
  isDate?: boolean;
  /** How its stored values are written, where they are codes. */
  words?: Partial<Record<string, string>>;
  /** Read from other people's files, and left out of our own. */
  foreign?: boolean;
}

/** Where each column stands in a sheet, by its key and counted from 0. */
export type Places = Partial<Record<string, number>>;

export interface Header {
  /** Counted from 0. */
  headerRow: number;
  places: Places;
}

const IDLE_WORDS = ['of', 'the', 'in', 'on', 'at', 'when'];
const LONGEST_HEADING = 80;
/** How far down a sheet its header may lie. */
export const HEADER_DEPTH = 50;

const headingGist = (heading: string) =>
  gistOf(heading.replace(/([a-z])(?=[A-Z])/g, '$1 '), IDLE_WORDS);

/** `names` lists its other usual headings, with commas between them. */
export const column = (
  key: string,
  title: string,
  names: string,
  traits: Pick<Column, 'isDate' | 'words' | 'foreign'> = {},
): Column => ({
  key,
  title,
  gists: [title, ...names.split(',')].map(headingGist).filter(Boolean),
  ...traits,
});

/** Matches whole headings, then those left over without their remarks in brackets. */
export function matchColumns(row: readonly Cell[], columns: readonly Column[]): Places {
  const headings = row.map((cell) => String(cell).slice(0, LONGEST_HEADING));
  const places: Places = {};
  const taken = new Set<number>();
  for (const texts of [headings, headings.map((text) => text.replace(/[([].*/s, ''))]) {
    const found = texts.map(headingGist);
    for (const { key, gists } of columns) {
      const place = gists
        .map((gist) => found.findIndex((each, index) => each === gist && !taken.has(index)))
        .find((index) => index >= 0);
      if (place === undefined || key in places) continue;
      places[key] = place;
      taken.add(place);
    }
  }
  return places;
}

/** The first row that names the most columns, or if none names any, the first of the fullest. */
export function findHeader(rows: readonly Cell[][], columns: readonly Column[]): Header {
  const top = rows.slice(0, HEADER_DEPTH);
  const matches = top.map((row) => matchColumns(row, columns));
  const named = matches.map((places) => Object.keys(places).length);
  const scores = named.some(Boolean) ? named : top.map((row) => row.filter(Boolean).length);
  const headerRow = scores.indexOf(Math.max(...scores));
  return { headerRow, places: matches[headerRow] ?? {} };
}
