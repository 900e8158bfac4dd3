import type { Change } from './wire.ts';

export interface Clocks {
  /** The server's never-falling time. */
  now: number;
  /** How far the device's clock was behind that as it sent the push. */
  error: number;
  /** The stamp of this device's previous operation. */
  previous: number;
}

/**
 * Places an operation on the server's clock. It comes after all that its author had seen and done,
 * and never after the present, so a device whose clock is wrong neither wins nor loses by it.
 */
export function stampOf(
  { updatedAt, seenAt, stamp }: Pick<Change, 'updatedAt' | 'seenAt' | 'stamp'>,
  { now, error, previous }: Clocks,
): number {
  const seen = seenAt ? Date.parse(seenAt) : 0;
  const wanted = stamp
    ? Date.parse(stamp)
    : Math.max(Date.parse(updatedAt) + error, seen + 1, previous + 1);
  return Math.max(0, Math.min(wanted, now));
}
