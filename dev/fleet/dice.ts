import seedrandom from 'seedrandom';
import { v4 as uuid } from 'uuid';
import { cycle } from './cast.ts';

export type Dice = ReturnType<typeof diceFor>;

/** Chance that falls the same way for the same seed. */
export function diceFor(seed: number | string) {
  const random = seedrandom.alea(String(seed));
  /** A whole number. Both ends count. */
  const between = (low: number, high: number) => low + Math.floor(random() * (high - low + 1));
  return {
    between,
    chance: (probability: number) => random() < probability,
    pick: <Item>(items: readonly Item[]) => cycle(items, between(0, items.length - 1)),
    newId: () => uuid({ random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
  };
}
