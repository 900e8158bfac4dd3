/**
 * What a cell means under each of two customs: day first and month first, or decimal point and
 * decimal comma. A side is undefined where that custom makes no sense of it.
 */
export type TwoWays<Value> = readonly [Value | undefined, Value | undefined];

/** The custom that a whole column follows, if some cell shows it and none contradicts it. */
export function customOf(column: readonly TwoWays<unknown>[]): 0 | 1 | undefined {
  const first = column.some(([a, b]) => a !== undefined && b === undefined);
  const second = column.some(([a, b]) => a === undefined && b !== undefined);
  if (first === second) return undefined;
  return first ? 0 : 1;
}
