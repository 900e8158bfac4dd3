import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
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

test('work that fails is reported', async () => {
  const report = jest.spyOn(notify, 'error').mockReturnValue(undefined);
  const failure = new Error('Not permitted.');
  render(<Button label="Sign" onPress={() => Promise.reject(failure)} />);
  await tap();
  expect(report).toHaveBeenCalledWith(failure);
});
