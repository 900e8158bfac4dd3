import type { Change } from './wire.ts';

export interface Clocks {
  /** The server's never-falling time. */
  now: number;
  /** The device's time as it sent the push. */
  sentAt?: string | undefined;
  /** The stamp of this device's previous operation. */
  previous: number;
}

/**
 * Places an operation on the server's clock. It comes after all that its author had seen and done,
 * and never after the present, so a device whose clock is wrong neither wins nor loses by it.
 */
export function stampOf(
  { updatedAt, seenAt, stamp }: Pick<Change, 'updatedAt' | 'seenAt' | 'stamp'>,
  { now, sentAt, previous }: Clocks,
): number {
  const clockError = sentAt ? now - Date.parse(sentAt) : 0;
  const seen = seenAt ? Date.parse(seenAt) : 0;
  const wanted = stamp
    ? Date.parse(stamp)
    : Math.max(Date.parse(updatedAt) + clockError, seen + 1, previous + 1);
  return Math.max(0, Math.min(wanted, now));
}
