import { expect, jest, test } from '@jest/globals';
import { signatureStrokes } from '@sternlight/domain';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SignatureView, SigningSheet } from '.';
import { ThemeProvider } from '../../theme';

async function openSheet(onSign = jest.fn(async (signature) => signature)) {
  const onClose = jest.fn();
  const words = { title: 'Sign', declaration: 'This record is true.', signerName: 'Ana Reis' };
  render(
    <ThemeProvider>
      <SigningSheet open {...words} onSign={onSign} onClose={onClose} />
    </ThemeProvider>,
  );
  await screen.findByText('This record is true.');
  return { onSign, onClose };
}

function draw(...points) {
  points.forEach(([locationX, locationY], index) =>
    fireEvent(screen.getByLabelText('Signature pad'), index ? 'responderMove' : 'responderGrant', {
      nativeEvent: { locationX, locationY },
    }),
  );
}
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('two strokes and a name become a signature', async () => {
  const { onSign, onClose } = await openSheet();
  draw([10, 10], [60, 90], [120, 20]);
  draw([140, 20], [200, 80]);
  await press('button', 'Sign');

  const [signature] = onSign.mock.calls[0];
  expect(signature.name).toBe('Ana Reis');
  expect(signatureStrokes(signature.image)).toHaveLength(2);
  expect(onClose).toHaveBeenCalled();

  render(<SignatureView signature={signature} />);
  expect(screen.getByLabelText('Signature of Ana Reis')).toBeTruthy();
});

test('a cleared pad and an empty name sign nothing', async () => {
  const { onSign } = await openSheet();
  draw([10, 10], [60, 90]);
  await press('button', 'Clear');
  fireEvent.changeText(screen.getByLabelText('Full name'), ' ');
  await press('button', 'Sign');

  expect(screen.getByText('Draw your signature, or choose Type.')).toBeTruthy();
  expect(screen.getByText('This is required.')).toBeTruthy();
  expect(onSign).not.toHaveBeenCalled();
});

test('a typed signature leaves out what was drawn before', async () => {
  const { onSign } = await openSheet();
  draw([10, 10], [60, 90]);
  await press('radio', 'Type');
  await press('button', 'Sign');

  expect(onSign).toHaveBeenCalledWith({ name: 'Ana Reis', image: '', at: expect.any(String) });
});

test('a failed save is shown, and the sheet stays open', async () => {
  const { onClose } = await openSheet(jest.fn(() => Promise.reject(new Error('Storage is full.'))));
  draw([10, 10], [60, 90]);
  await press('button', 'Sign');

  expect(screen.getByText('Storage is full.')).toBeTruthy();
  expect(onClose).not.toHaveBeenCalled();
});
