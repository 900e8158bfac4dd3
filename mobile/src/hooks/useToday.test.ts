import { expect, jest, test } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { useToday } from './useToday';

test('today moves at midnight without a restart', () => {
  jest.useFakeTimers({ now: new Date(2027, 1, 14, 23, 58, 30) });
  const { result } = renderHook(useToday);
  expect(result.current).toBe('2027-02-14');
  act(() => jest.advanceTimersByTime(90_000));
  expect(result.current).toBe('2027-02-15');
});
