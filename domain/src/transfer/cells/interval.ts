import { parseDecimal } from '../../rules/numbers.ts';

export interface Interval {
  days?: number;
  months?: number;
  hours?: number;
}

const UNITS: [RegExp, keyof Interval, number][] = [
  [/^(h|hrs?|hours?|hourly|rh)$/, 'hours', 1],
  [/^(d|days?|daily)$/, 'days', 1],
  [/^(w|wks?|weeks?|weekly)$/, 'days', 7],
  [/^(fortnights?|fortnightly)$/, 'days', 14],
  [/^(m|mos?|mons?|mn?ths?|months?|monthly|mthly)$/, 'months', 1],
  [/^(quarters?|quarterly)$/, 'months', 3],
  [/^(y|yrs?|years?|yearly|annually)$/, 'months', 12],
];
const COUNTS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const COUNT_WORD = new RegExp(`\\b(${COUNTS.join('|')})\\b`, 'g');

/** "Biannual" and "bimonthly" are not among these, since each has two meanings. */
const PHRASES: [RegExp, string][] = [
  [/[,(]? ?whichever (comes |occurs |is )?(first|sooner|earlier)\)?/, ''],
  [/\b((semi|half)[- ]?(annual|year)(ly)?|twice (a |per )?year(ly)?)\b/g, '6 months'],
  [/\bbiennial(ly)?\b/g, '2 years'],
  [/\b(annual|per annum)\b/g, 'yearly'],
  [/\b(engine|running|operating) (?=h)/g, ''],
  [/\b(once )?(every|each) (?=\d)/g, ''],
  [/\b(once (a|per|every)|every|each) /g, '1 '],
];
const BETWEEN_PARTS = /[/;&|+]|\b(?:or|and)\b|(?<=[a-z]\.?)(?:,| (?=\d))/;
const PART = /^(\d[\d., ]*?)? ?-? ?([a-z]+)(?:\(s\))?\.?$/;
/** Nothing is serviced every 1.250 hours, so here such a mark can only group thousands. */
const ROUND_THOUSANDS = /^([1-9]\d{0,2})[.,](\d\d0)$/;
const LONGEST_TEXT = 100;

function readPart(part: string): [keyof Interval, number] | undefined {
  const [, digits, word = ''] = PART.exec(part) ?? [];
  const [, unit, size = 1] = UNITS.find(([spelling]) => spelling.test(word)) ?? [];
  if (!unit) return undefined;
  if (!digits) return word.endsWith('ly') ? [unit, size] : undefined;
  const count = parseDecimal(unit === 'hours' ? digits.replace(ROUND_THOUSANDS, '$1$2') : digits);
  const length = (count ?? 0) * size;
  return length > 0 && (unit === 'hours' || Number.isInteger(length)) ? [unit, length] : undefined;
}

/** Reads `500hrs`, `5-yearly` or `250 h / 12 months`. Null for anything vague, such as `1-2 years`. */
export function parseInterval(text: string): Interval | null {
  const tidy = text.toLowerCase().replace(/\s+/g, ' ').trim();
  if (tidy.length > LONGEST_TEXT) return null;
  const counted = tidy
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(COUNT_WORD, (word) => String(COUNTS.indexOf(word) + 1));
  const parts = PHRASES.reduce((words, [phrase, plain]) => words.replace(phrase, plain), counted)
    .split(BETWEEN_PARTS)
    .map((part) => part.trim())
    .filter(Boolean);

  const interval: Interval = {};
  for (const part of parts) {
    const [unit, length] = readPart(part) ?? [];
    if (!unit || unit in interval) return null;
    interval[unit] = length;
  }
  // "1 month and 15 days" is their sum, where an interval means whichever comes first.
  const isSum = interval.days && interval.months && !/\/|\bor\b/.test(tidy);
  return parts.length > 0 && !isSum ? interval : null;
}
