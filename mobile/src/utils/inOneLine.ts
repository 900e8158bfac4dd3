/** Joins whichever parts there are into one line. */
export const inOneLine = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
