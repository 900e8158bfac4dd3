import { ApiError } from '../core/errors.ts';
import { JSON_LIMITS } from './limits.ts';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Buffer.from('"\\,[]{}');

const { depth, entries, values } = JSON_LIMITS;

/**
 * Refuses JSON that is too deep or has too many parts, before it is parsed. A few megabytes of
 * `[[[[` or `0,0,0,` would otherwise take seconds to build and check, while everyone else waits.
 */
export function checkJsonShape(json: Buffer): void {
  const enclosing: number[] = [];
  let [commasHere, valuesSoFar] = [0, 0];

  for (let at = 0, { length } = json; at < length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      while (++at < length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
    } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
      commasHere = enclosing.pop() ?? 0;
    } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (enclosing.push(commasHere) > depth)
        throw new ApiError('invalid', { message: `Nest at most ${depth} levels deep.` });
      commasHere = 0;
      valuesSoFar++;
    } else if (byte === COMMA && (++commasHere >= entries || ++valuesSoFar > values)) {
      throw new ApiError('too_large', {
        message: `Send at most ${entries} entries in a list or object, and ${values} in all.`,
      });
    }
  }
}
