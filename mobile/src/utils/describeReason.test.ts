import { expect, test } from '@jest/globals';
import { describeReason } from './describeReason';

test.each([
  ['12 h overdue', { code: 'dueHours', hours: -12 }],
  ['Due in 0.1 h', { code: 'dueHours', hours: 1250 - 1249.9 }],
  ['Due today', { code: 'due', days: 0 }],
  ['1 day overdue', { code: 'due', days: -1 }],
  ['Expires in 30 days', { code: 'expiry', days: 30 }],
  ['3 days in breach', { code: 'restBreach', count: 3 }],
  ['Awaiting DPA', { code: 'awaitsDpa' }],
])('a status says "%s"', (words, reason) => {
  expect(describeReason(reason)).toBe(words);
});
