import { pause } from './pause';

/** Long enough for a screen to show the result of a tap, and too short for anyone to notice. */
export const DRAWING_MS = 100;

/** Work that a tap sets off, but nobody is watching for, waits for this so as not to be in the way. */
export const afterDrawing = (): Promise<void> => pause(DRAWING_MS);
