import { parseDecimal } from '../numbers.ts';

export interface Position {
  lat: number;
  lon: number;
}
export type Axis = keyof Position;

export const AXES = {
  lat: { limit: 90, digits: 2, positive: 'N', negative: 'S' },
  lon: { limit: 180, digits: 3, positive: 'E', negative: 'W' },
} as const;

/** A latitude or longitude as a navigator writes it. */
export interface WrittenCoordinate {
  degrees: string;
  minutes: string;
  hemisphere: 'N' | 'S' | 'E' | 'W';
}

/** Rounds before it splits, so that 59.96' carries into the degrees. */
export function writeCoordinate(axis: Axis, value: number, decimals: number): WrittenCoordinate {
  const { digits, positive, negative } = AXES[axis];
  const minutes = Number((Math.abs(value) * 60).toFixed(decimals));
  return {
    degrees: String(Math.floor(minutes / 60)).padStart(digits, '0'),
    minutes: (minutes % 60).toFixed(decimals).padStart(decimals + 3, '0'),
    hemisphere: value < 0 ? negative : positive,
  };
}

/** `60°05.1'N` or `000°30.0'W` */
export function formatCoordinate(axis: Axis, value: number): string {
  const { degrees, minutes, hemisphere } = writeCoordinate(axis, value, 1);
  return `${degrees}°${minutes}'${hemisphere}`;
}

export const formatPosition = ({ lat, lon }: Position): string =>
  `${formatCoordinate('lat', lat)} ${formatCoordinate('lon', lon)}`;

/** The sign is read from the text, because as a number "-0" has none. */
export const LEADING_MINUS = /^\s*[-−–]/;

/**
 * Reads degrees and decimal minutes, or decimal degrees alone. A minus sign means south or west.
 * The value is null when nothing is written.
 */
export function readCoordinate(
  axis: Axis,
  written: WrittenCoordinate,
): { value: number | null } | { problem: string } {
  const { limit, negative } = AXES[axis];
  const text = `${written.degrees} ${written.minutes}`.trim();
  if (text === '') return { value: null };

  const [degrees = NaN, minutes = 0, ...surplus] = text
    .replace(LEADING_MINUS, '')
    .split(/[\s°'′’]+/)
    .filter(Boolean)
    .map((part) => parseDecimal(part, { small: true }) ?? NaN);
  if (written.degrees.trim() === '' || surplus.length > 0 || !(degrees >= 0 && minutes >= 0)) {
    return { problem: 'Enter degrees and minutes, like 43 and 35.2.' };
  }
  if (minutes >= 60) return { problem: 'Minutes must be under 60.' };
  if (minutes > 0 && !Number.isInteger(degrees)) {
    return { problem: 'With minutes, give whole degrees.' };
  }
  const size = degrees + minutes / 60;
  if (size > limit) return { problem: `Enter ${limit}° or less.` };
  const isNegative = LEADING_MINUS.test(text) || written.hemisphere === negative;
  return { value: isNegative && size > 0 ? -size : size };
}

const EARTH_RADIUS_MILES = 6_371_008.8 / 1852;
const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** Nautical miles along the great circle, which is the short way round across the date line. */
export function milesBetween(a: Position, b: Position): number {
  const narrowing = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));
  const arc = haversine(b.lat - a.lat) + narrowing * haversine(b.lon - a.lon);
  return 2 * EARTH_RADIUS_MILES * Math.asin(Math.sqrt(Math.min(1, arc)));
}
