import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ActivityIndicator } from 'react-native';
import { Button } from './Button';
import { notify } from './notify';

jest.useFakeTimers();

const tap = () => act(async () => fireEvent.press(screen.getByRole('button')));

test('a double tap acts once even when the work ends between the taps', async () => {
  const sign = jest.fn(async () => undefined);
  render(<Button label="Sign" onPress={sign} />);
  await tap();
  await tap();
  expect(sign).toHaveBeenCalledTimes(1);

  await act(() => jest.advanceTimersByTimeAsync(1000));
  await tap();
  expect(sign).toHaveBeenCalledTimes(2);
});

test('a busy button takes no tap at once, and spins only if the wait goes on', async () => {
  render(<Button label="Save" busy onPress={jest.fn()} />);
  expect(screen.getByRole('button')).toBeDisabled();
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).not.toBeNull();

  screen.rerender(<Button label="Save" onPress={jest.fn()} />);
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
});

test('work that fails is reported', async () => {
  const report = jest.spyOn(notify, 'error').mockReturnValue(undefined);
  const failure = new Error('Not permitted.');
  render(<Button label="Sign" onPress={() => Promise.reject(failure)} />);
  await tap();
  expect(report).toHaveBeenCalledWith(failure);
});
