import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { signatureFields, signatureImage, signatureStrokes } from './signature.ts';

const sign = (image) =>
  z.object(signatureFields).safeParse({ name: 'Ana Reis', image, at: '2027-02-14T10:00:00+02:00' });
const stroke = (...pairs) => pairs.map(([x, y]) => ({ x, y }));

describe('a signature', () => {
  it('has an empty image when typed', () => {
    expect(sign(undefined).data).toEqual({
      name: 'Ana Reis',
      image: '',
      at: '2027-02-14T08:00:00.000Z',
    });
  });

  it('is centred in the box with its shape and its dots kept', () => {
    const image = signatureImage([stroke([-10, 0], [37, 47], [84, 0]), stroke([37, 0])]);
    expect(image).toBe('M112 6L300 194L488 6M300 6L300 6');
    expect(signatureStrokes(image)[0]).toEqual(stroke([112, 6], [300, 194], [488, 6]));
  });

  it('is not made by an untouched pad or one tap', () => {
    expect(signatureImage([])).toBe('');
    expect(signatureImage([[], stroke([5, 5])])).toBe('');
  });

  it('is accepted however long the scribble', () => {
    const scribble = (length, turn) =>
      Array.from({ length }, (_, step) => ({ x: 900 * Math.sin(step + turn), y: step % 300 }));
    const lengths = fc.array(fc.integer({ min: 2, max: 400 }), {
      minLength: 1,
      maxLength: 600,
      size: 'max',
    });
    fc.assert(
      fc.property(lengths, (each) => {
        expect(sign(signatureImage(each.map(scribble))).data.image).toMatch(/^M/);
      }),
      { seed: 4, numRuns: 25 },
    );
  });

  it.each([
    ['markup', '<svg><script>alert(1)</script></svg>'],
    ['a closed attribute', 'M1 1L2 2" onload="alert(1)'],
    ['a data address', 'data:image/png;base64,AAAA'],
    ['a point outside the box', 'M1 1L601 2'],
    ['too many points', `M1 1${'L2 2'.repeat(5000)}`],
  ])('is refused with %s as its image', (_, image) => {
    expect(sign(image).error.issues).toMatchObject([{ path: ['image'] }]);
    expect(signatureStrokes(image)).toEqual([]);
  });
});
