const quoted = (text: string) =>
  `"${text.includes('"') || text.includes('\\') ? text.replace(/["\\]/g, '\\$&') : text}"`;

/** The driver would write a list of lists as one array of two dimensions, which must be square. */
export function arrayText(values: readonly unknown[]): string {
  let text = '';
  for (const value of values) text += text ? `,${elementText(value)}` : elementText(value);
  return `{${text}}`;
}

function elementText(value: unknown): string {
  if (typeof value === 'boolean') return value ? 't' : 'f';
  if (typeof value === 'string') return quoted(value);
  return Array.isArray(value) ? quoted(arrayText(value)) : String(value);
}

const int32 = (value: number) => (value >>> 0).toString(16).padStart(8, '0');
const [UUID_TYPE, UUID_SIZE, NULL_SIZE] = [2950, int32(16), int32(-1)];

/** A `uuid[]` parameter in PostgreSQL's binary form, which it reads faster than text. */
export function uuidArray(ids: readonly (string | null)[]): Buffer {
  const [dimensions, mayHaveNulls, firstIndex] = [1, 1, 1];
  const header = [dimensions, mayHaveNulls, UUID_TYPE, ids.length, firstIndex].map(int32);
  const elements = ids.map((id) => (id === null ? NULL_SIZE : UUID_SIZE + id));
  return Buffer.from([...header, ...elements].join('').replaceAll('-', ''), 'hex');
}
