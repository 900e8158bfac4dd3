/** Long enough for a screen to show the result of a tap, and too short for anyone to notice. */
const DRAWING_MS = 100;

/** Work that a tap sets off, but nobody is watching for, waits for this so as not to be in the way. */
export const afterDrawing = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, DRAWING_MS));
