const FIRST_MS = 2000;
const LONGEST_MS = 5 * 60_000;

/** How long to wait after so many failures in a row. Jitter keeps a fleet from retrying in step. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_MS * (0.8 + Math.random() / 5), FIRST_MS * 2 ** (failures - 1 + Math.random()));
