/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text without its case and accents, for comparing and searching. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/\p{Mn}/gu, '')
    .toLowerCase()
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);

const collator = new Intl.Collator(undefined, { numeric: true });

/**
 * Orders names, with "Liferaft 2" before "Liferaft 10". On a phone, `localeCompare` would set up a
 * collator for every comparison.
 */
export const alphabetically = (a: string, b: string): number => collator.compare(a, b);

/** Prepares items for search as you type. An item matches when it holds every word of the query. */
export function searchable<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (query: string) => readonly Item[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = fold(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    const folded = (texts ??= items.map((item) => fold(textOf(item))));
    return items.filter((_, index) => words.every((word) => folded[index]?.includes(word)));
  };
}
