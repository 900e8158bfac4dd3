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
  let [commasHere, valuesSoFar, inText] = [0, 0, false];

  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (inText) {
      if (byte === BACKSLASH) at++;
      else inText = byte !== QUOTE;
    } else if (byte === QUOTE) {
      inText = true;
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
