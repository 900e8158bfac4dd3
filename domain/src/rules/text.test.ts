import { expect, test } from 'vitest';
import { alphabetically, searchable } from './text.ts';

const TITLES = [
  'Étagère',
  'Тест',
  'Łukasz’s Straße',
  'Watermaker manual',
  'Engine manual',
  '100% (b)',
];
const find = searchable(TITLES, String);

test.each([
  ['etagere', ['Étagère']],
  ['ÉTAG', ['Étagère']],
  ['тест', ['Тест']],
  ['lukasz strasse', ['Łukasz’s Straße']],
  ['manual', ['Watermaker manual', 'Engine manual']],
  [' manual  water ', ['Watermaker manual']],
  ['% (', ['100% (b)']],
  ['.*', []],
  ['', TITLES],
])('searching "%s" finds %j', (query, expected) => {
  expect(find(query)).toEqual(expected);
});

test('names are ordered whatever their case and accents, and numbers in them by value', () => {
  const names = ['EPIRB', 'Étagère', 'extinguisher', 'Liferaft 2', 'Liferaft 10'];
  expect([...names].reverse().sort(alphabetically)).toEqual(names);
});
