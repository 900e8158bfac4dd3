import { groupBy } from '../../rules/collections.ts';
import { fold } from '../../rules/text.ts';

/** An engine or a person: what a record stores, and what people read. */
export interface Named {
  key: string;
  name: string;
}

export const wordsOf = (text: string): string[] => fold(text).match(/\p{L}+|\p{N}+/gu) ?? [];

const SHORT_FORMS = new Map(
  Object.entries({
    starboard: 'stbd stb sb',
    port: 'ps prt',
    generator: 'gen genset dg',
    main: 'me',
    engine: 'eng',
    hours: 'h hr hrs hour',
    number: 'no nr num',
    certificate: 'cert',
  }).flatMap(([word, forms]) => forms.split(' ').map((form) => [form, word] as const)),
);

/** A name without its case, punctuation, abbreviations, word order and the `idle` words. */
export const gistOf = (text: string, idle: readonly string[] = []): string =>
  wordsOf(text)
    .map((word) => SHORT_FORMS.get(word) ?? word)
    .filter((word) => !idle.includes(word))
    .sort()
    .join(' ');

/** From the strictest comparison to the loosest. "Port generator" is never the engine "Port". */
const LIKENESSES = {
  engine: [
    (name: string) => name,
    (name: string) => gistOf(name, ['engine', 'number']),
    (name: string) => gistOf(name, ['engine', 'number', 'main']),
  ],
  person: [(name: string) => name, (name: string) => wordsOf(name).sort().join(' ')],
};

export type NameKind = keyof typeof LIKENESSES;

/** Prepares to find the one engine or person that a text names. Two that fit are no match. */
export function nameMatcher(kind: NameKind, known: readonly Named[]) {
  const indexes = LIKENESSES[kind].map((likeness) => ({
    likeness,
    index: groupBy(known, ({ name }) => likeness(name)),
  }));
  return (text: string): Named | undefined =>
    indexes
      .map(({ likeness, index }) => (text ? index.get(likeness(text)) : undefined))
      .find((found) => found?.length === 1)?.[0];
}
