import * as z from 'zod';
import * as field from './fields.ts';

/** The SVG view box that every drawn signature lies in. */
export const SIGNATURE_BOX = { width: 600, height: 200 } as const;

/** Keeps the width of the pen inside the box. */
const INSET = 6;
const MOST_POINTS = 2000;
const LONGEST_IMAGE = MOST_POINTS * 'L600 200'.length;
const PATH_DATA = /^(?:M\d{1,3} \d{1,3}(?:L\d{1,3} \d{1,3})+)*$/;

export interface PenPoint {
  x: number;
  y: number;
}
/** The points from putting the pen down to lifting it. */
export type PenStroke = readonly PenPoint[];

const inBox = ({ x, y }: PenPoint) => x <= SIGNATURE_BOX.width && y <= SIGNATURE_BOX.height;

/** The strokes of a signature's `image`. A typed signature has none, nor has any other text. */
export function signatureStrokes(image: string): PenStroke[] {
  if (image.length > LONGEST_IMAGE || !PATH_DATA.test(image)) return [];
  const pointOf = (pair: string) => {
    const [x, y] = pair.split(' ');
    return { x: Number(x), y: Number(y) };
  };
  const strokes = image
    .split('M')
    .slice(1)
    .map((stroke) => stroke.split('L').map(pointOf));
  return strokes.every((stroke) => stroke.every(inBox)) ? strokes : [];
}

/** Strokes as SVG path data, just as they are. */
export const penPath = (strokes: readonly PenStroke[]): string =>
  strokes.map((stroke) => `M${stroke.map(({ x, y }) => `${x} ${y}`).join('L')}`).join('');

/** Drops points evenly until the image fits. Both ends of a stroke stay, so a tap is a dot. */
function thinned(strokes: readonly PenStroke[]): PenStroke[] {
  const kept = strokes.filter((stroke) => stroke.length > 0).slice(0, MOST_POINTS / 4);
  const step = Math.ceil(kept.flat().length / (MOST_POINTS - 2 * kept.length));
  return kept.map((stroke) => [
    ...stroke.slice(0, 1),
    ...stroke.slice(1, -1).filter((_, index) => (index + 1) % step === 0),
    ...stroke.slice(-1),
  ]);
}

function extentOf(values: readonly number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { size: most - least, middle: (least + most) / 2 };
}

/**
 * Makes a signature's `image` from strokes on a pad of any size, centred in the box and filling it.
 * It is empty when nothing more than one dot was drawn.
 */
export function signatureImage(drawn: readonly PenStroke[]): string {
  const strokes = thinned(drawn);
  const across = extentOf(strokes.flat().map(({ x }) => x));
  const down = extentOf(strokes.flat().map(({ y }) => y));
  if (across.size <= 0 && down.size <= 0) return '';

  const { width, height } = SIGNATURE_BOX;
  const scale = Math.min((width - 2 * INSET) / across.size, (height - 2 * INSET) / down.size);
  const place = ({ x, y }: PenPoint) => ({
    x: Math.round(width / 2 + (x - across.middle) * scale),
    y: Math.round(height / 2 + (y - down.middle) * scale),
  });
  return penPath(strokes.map((stroke) => stroke.map(place)));
}

/** The fields of a signature, to spread into a record kind or to wrap in `z.object`. */
export const signatureFields = {
  name: field.label,
  /**
   * A drawn signature as SVG path data within `SIGNATURE_BOX`: moves and lines between whole
   * numbers and nothing else, so it can carry neither markup nor script. Empty when typed.
   */
  image: z
    .string('Draw the signature again.')
    .refine(
      (image) => image === '' || signatureStrokes(image).length > 0,
      'Draw the signature again.',
    )
    .default(''),
  at: field.instant,
};

export type Signature = z.output<z.ZodObject<typeof signatureFields>>;
