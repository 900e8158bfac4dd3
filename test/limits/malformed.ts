import * as fc from 'fast-check';

/** `FUZZ_SEED=7 FUZZ_TIMES=20` looks elsewhere, and for longer. */
export const runs = (usually) => ({
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: usually * Number(process.env.FUZZ_TIMES ?? 1),
});

export const oddText = fc.oneof(
  fc.constantFrom(
    ...[
      '',
      ' ',
      'a\0b',
      '\ud800',
      '\\u0000',
      '%',
      '../..',
      '"\';--',
      '{a,b}',
      'a\r\nb',
      'x'.repeat(10_001),
    ],
    ...[
      '__proto__',
      'constructor',
      'null',
      'NaN',
      '-1',
      '1e999',
      '9'.repeat(40),
      '99999999999999999999.x',
    ],
    ...['2027-02-31', '0000-01-01', '9999-12-31', '1900-01-01', '2199-12-31', '2027-13'],
    ...['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '1900-01-01T00:00:00+23:59'],
    ...['00000000-0000-0000-0000-000000000000', '12345678-1234-0234-0234-123456789abc'],
    ...['ABCDEFAB-1234-4234-8234-123456789ABC', 'jon@example.com', 'members', 'vessels'],
  ),
  fc.string({ unit: 'binary' }),
);

const oddScalar = fc.oneof(
  { arbitrary: oddText, weight: 2 },
  fc.constantFrom(null, true, false, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324),
);

export const oddValue = fc.oneof(
  { arbitrary: oddScalar, weight: 6 },
  fc.array(oddScalar, { maxLength: 3 }),
  fc.dictionary(oddText, oddScalar, { maxKeys: 2 }),
  fc.constantFrom({ toString: 0, valueOf: 0 }, { length: 1e9 }, [[[]]], undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

/** `sound`, with one part of it, at any depth, replaced by something odd or left out. */
export function spoilt(sound) {
  const keys = typeof sound === 'object' && sound !== null ? Object.keys(sound) : [];
  if (keys.length === 0) return oddValue;
  return fc
    .constantFrom(...keys)
    .chain((key) =>
      fc
        .oneof(oddValue, spoilt(sound[key]))
        .map((part) => Object.assign(structuredClone(sound), { [key]: part })),
    );
}
