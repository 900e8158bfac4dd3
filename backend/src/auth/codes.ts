import { randomInt } from 'node:crypto';

export const randomCode = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');

/** In groups of four, for reading out and typing. */
export const grouped = (code: string, separator: string): string =>
  code.replace(/.{4}(?=.)/g, `$&${separator}`);
