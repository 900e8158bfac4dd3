import { signatureImage, type Signature } from '@sternlight/domain';
import { diceFor } from './dice.ts';

const POINTS_PER_LETTER = 10;

/** A person's signature: a loop for each letter of their name, the same whenever they sign. */
export function signatureOf({ displayName: name }: { displayName: string }, at: string): Signature {
  const dice = diceFor(name);
  let left = 0;
  const strokes = name.split(' ').map((word) => {
    left += 30;
    return [...word].flatMap((_, place) => {
      const height = place === 0 ? 64 : dice.pick([12, 16, 20, 44]);
      return Array.from({ length: POINTS_PER_LETTER }, (_, step) => {
        const turn = (2 * Math.PI * step) / POINTS_PER_LETTER;
        const rise = (height * (1 - Math.cos(turn))) / 2;
        left += 1.8;
        return { x: left + (height / 5 + 2) * Math.sin(turn) + rise / 3, y: -rise - left / 14 };
      });
    });
  });
  return { name, image: signatureImage(strokes), at };
}
