type Lists = readonly unknown[][];

const quoted = (text: string) =>
  `"${text.includes('"') || text.includes('\\') ? text.replace(/["\\]/g, '\\$&') : text}"`;

const elementText = (value: unknown) => (typeof value === 'string' ? quoted(value) : String(value));

function textArray(lists: Lists): string {
  const filled = lists.filter(({ length }) => length > 0);
  return `{${filled.map((list) => list.map(elementText).join()).join()}}`;
}

interface BinaryType {
  oid: number;
  size: number;
  write(into: DataView, at: number, value: unknown): void;
}

const POSTGRES_EPOCH = Date.UTC(2000, 0, 1);
/** Where each byte's digits stand in a UUID. `Buffer` is slow to decode so many short texts. */
const UUID_PAIRS = [0, 2, 4, 6, 9, 11, 14, 16, 19, 21, 24, 26, 28, 30, 32, 34];
const hexDigit = (code: number) => (code & 15) + (code >> 6) * 9;

/** The types that PostgreSQL is slow to read from text. */
const BINARY_TYPES: Partial<Record<string, BinaryType>> = {
  boolean: { oid: 16, size: 1, write: (into, at, flag) => into.setUint8(at, flag ? 1 : 0) },
  // As in JSON, a negative zero is a zero.
  float8: { oid: 701, size: 8, write: (into, at, real: number) => into.setFloat64(at, real + 0) },
  timestamptz: {
    oid: 1184,
    size: 8,
    write: (into, at, instant: string) =>
      into.setBigInt64(at, BigInt(Date.parse(instant) - POSTGRES_EPOCH) * 1000n),
  },
  uuid: {
    oid: 2950,
    size: 16,
    write(into, at, id: string) {
      for (const pair of UUID_PAIRS) {
        into.setUint8(at++, hexDigit(id.charCodeAt(pair)) * 16 + hexDigit(id.charCodeAt(pair + 1)));
      }
    },
  },
};

function binaryArray(type: BinaryType, lists: Lists): Buffer {
  const count = lists.reduce((sum, { length }) => sum + length, 0);
  const [dimensions, mayHaveNulls, firstIndex] = [1, 1, 1];
  const header = [dimensions, mayHaveNulls, type.oid, count, firstIndex];
  const bytes = Buffer.allocUnsafe(4 * header.length + (4 + type.size) * count);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let at = 0;
  for (const word of header) at = bytes.writeInt32BE(word, at);
  function append(value: unknown) {
    view.setInt32(at, value === null ? -1 : type.size);
    at += 4;
    if (value === null) return;
    type.write(view, at, value);
    at += type.size;
  }
  for (const list of lists) list.forEach(append);
  return bytes.subarray(0, at);
}

/** A parameter of `type[]` that holds the values of these lists, end to end. They must be valid. */
export function arrayOf(type: string, lists: Lists): Buffer | string {
  const binary = BINARY_TYPES[type];
  return binary ? binaryArray(binary, lists) : textArray(lists);
}
