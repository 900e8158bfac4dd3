import { expect, jest, test } from '@jest/globals';
import { pause } from '../utils/pause';
import { amongAnswers, PATIENCE_MS, tellTogether } from './answersTogether';

jest.useFakeTimers();

/** Asks questions that take this long, and gives the time at which each answer was told. */
async function timesTold(...durations) {
  const start = Date.now();
  const told = [];
  for (const duration of durations) {
    void amongAnswers(pause(duration)).then(() =>
      tellTogether(() => told.push(Date.now() - start)),
    );
  }
  await jest.runAllTimersAsync();
  return told;
}

test('answers are told together, as soon as the last has come', async () => {
  expect(await timesTold(2, 5, 9)).toEqual([9, 9, 9]);
});

test('a slow answer holds the others back only for a moment', async () => {
  expect(await timesTold(2, 5, 900)).toEqual([2 + PATIENCE_MS, 2 + PATIENCE_MS, 900]);
});
