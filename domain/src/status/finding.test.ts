import { expect, test } from 'vitest';
import { byUrgency, tally, type Verdict } from './finding.ts';

const IN_ORDER: Verdict[] = [
  { level: 'red', reason: { code: 'dueHours', hours: -100 } },
  { level: 'red', reason: { code: 'expiry', days: -3 } },
  { level: 'red', reason: { code: 'highFault' } },
  { level: 'amber', reason: { code: 'due', days: 2 } },
  { level: 'amber', reason: { code: 'dueHours', hours: 20 } },
  { level: 'amber', reason: { code: 'expiry', days: 80 } },
  { level: 'green', reason: { code: 'due', days: 1 } },
];

test('colour comes first, then whatever is furthest past or nearest', () => {
  expect([...IN_ORDER].reverse().sort(byUrgency)).toEqual(IN_ORDER);
});

test('a vessel takes the colour of its worst item, and is green with none', () => {
  expect(tally(IN_ORDER)).toEqual({ red: 3, amber: 3, level: 'red' });
  expect(tally(IN_ORDER.slice(4))).toEqual({ red: 0, amber: 2, level: 'amber' });
  expect(tally([])).toEqual({ red: 0, amber: 0, level: 'green' });
});
