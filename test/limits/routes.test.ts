import { gzipSync } from 'node:zlib';
import { SYNC_LIMITS } from '@sternlight/domain';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { JSON_LIMITS, SIGNED_IN_LIMIT } from '../../backend/src/limits/limits.ts';
import { samplePdf } from '../../dev/fleet/paper.ts';
import { stocking } from '../support/stock.ts';
import { outcome } from '../support/scenes.ts';
import { freshEmail, startTestServer } from '../support/server.ts';
import { CATAMARAN, change, push, put } from '../support/sync.ts';
import { oddText, oddValue, runs, spoilt } from './malformed.ts';

let server, marta;
beforeAll(async () => {
  server = await startTestServer();
  marta = await server.signUp();
});
afterAll(() => server.close());

/** Sends bytes as they are. A server that does not answer fails the test. */
async function send(user, method, path, body?, headers = {}) {
  const reply = await fetch(server.url + path, {
    method,
    body,
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      'content-type': 'application/json',
      ...headers,
    },
    signal: AbortSignal.timeout(30_000),
  });
  await reply.arrayBuffer();
  return reply.status;
}

/** A value that fits an OpenAPI schema, so that spoiling one part of it gets past the others. */
function exampleOf(schema, name = '') {
  const { type, format, properties = {}, items, anyOf, allOf } = schema;
  if (anyOf) return exampleOf(anyOf.at(-1), name);
  if (allOf) return Object.assign({}, ...allOf.map((part) => exampleOf(part)));
  if (schema.enum) return schema.enum[0];
  if (type === 'array') return [exampleOf(items, name)];
  if (type === 'object')
    return Object.fromEntries(
      Object.entries(properties).map(([key, part]) => [key, exampleOf(part, key)]),
    );
  if (type !== 'string') return type === 'boolean' ? true : 0;
  if (name === 'email') return freshEmail();
  return format === 'date-time' ? new Date().toISOString() : crypto.randomUUID();
}

const inUrl = fc.oneof(
  oddText.map((text) => encodeURIComponent(text.toWellFormed().slice(0, 300))),
  fc.constantFrom('%', '%ff', '%00'),
  fc.uuid(),
);

function requestsTo(path, { parameters = [], requestBody }) {
  const names = [
    'other',
    ...parameters.filter((each) => each.in === 'query').map(({ name }) => name),
  ];
  const query = fc.array(fc.tuple(fc.constantFrom(...names), inUrl), { maxLength: 3 });
  const schema = requestBody?.content['application/json']?.schema;
  const json = fc
    .oneof(oddValue, { arbitrary: spoilt(schema && exampleOf(schema)), weight: 8 })
    .map((value) => JSON.stringify(value));
  return fc.record({
    url: fc
      .tuple(inUrl, query)
      .map(
        ([part, pairs]) =>
          `${path.replace(/{\w+}/, part)}?${pairs.map((pair) => pair.join('=')).join('&')}`,
      ),
    body: requestBody
      ? fc.oneof(
          { arbitrary: json, weight: 8 },
          json.map((text) => text?.slice(0, -2)),
          fc.uint8Array(),
        )
      : fc.constant(undefined),
  });
}

test(
  'no malformed address or body makes any route fail or hang',
  { timeout: 600_000 },
  async () => {
    const { paths } = (await server.get('/api-docs-json')).body;
    expect(Object.keys(paths)).toEqual(
      expect.arrayContaining(['/auth/login', '/sync/push', '/files']),
    );

    for (const [path, methods] of Object.entries(paths)) {
      for (const [method, operation] of Object.entries(methods)) {
        await fc.assert(
          fc.asyncProperty(requestsTo(path, operation), async ({ url, body }) => {
            expect(await send(marta, method.toUpperCase(), url, body)).toBeLessThan(500);
          }),
          runs(40),
        );
      }
    }
    expect(await outcome(marta.get('/sessions'))).toBe('200');
  },
);

test('no damaged upload makes the server fail or hang', { timeout: 600_000 }, async () => {
  const form = `--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n${samplePdf('A').subarray(0, 30)}\r\n--b--\r\n`;
  const damaged = fc
    .tuple(fc.nat(form.length), fc.nat(form.length), oddText)
    .map(([at, cut, text]) => form.slice(0, at) + text + form.slice(at + cut));
  const boundary = fc.constantFrom('; boundary=b', '; boundary="b"', '; boundary=', '');

  await fc.assert(
    fc.asyncProperty(damaged, boundary, async (body, parameter) => {
      const headers = { 'content-type': `multipart/form-data${parameter}` };
      expect(await send(marta, 'POST', '/files', body, headers)).toBeLessThan(500);
    }),
    runs(100),
  );
});

const listOf = (count, item) => `[${Array(count).fill(item).join()}]`;

test.each([
  ['nested without end', 400, () => '['.repeat(SYNC_LIMITS.bytes)],
  ['with too long a list', 413, () => `{"changes":${listOf(JSON_LIMITS.entries + 1, '{}')}}`],
  ['with too many values', 413, () => `{"changes":${listOf(1000, listOf(1000, 0))}}`],
  [
    'of too many changes',
    400,
    () => JSON.stringify({ changes: stocking('', SYNC_LIMITS.changes + 1) }),
  ],
])('a push %s is refused', async (_, status, body) => {
  const headers = { 'content-encoding': 'gzip' };
  expect(await send(marta, 'POST', '/sync/push', gzipSync(body()), headers)).toBe(status);
});

test('the largest batch is applied, and brackets and commas in text count for nothing', async () => {
  const vesselId = await put(marta, 'vessels', { ...CATAMARAN, name: `\\"${'['.repeat(100)}\\` });
  const tooLong = change('vessels', { ...CATAMARAN, name: ','.repeat(JSON_LIMITS.entries * 2) });

  expect(await push(marta, ...stocking(vesselId, SYNC_LIMITS.changes))).toMatchObject([
    { outcome: 'applied' },
  ]);
  expect(await push(marta, tooLong)).toMatchObject([{ problems: [{ field: 'name' }] }]);
});

test('a member past the rate limit is told to wait, and nobody else is', async () => {
  const [jon, usual] = [await server.join(marta), { ...SIGNED_IN_LIMIT }];
  const clock = vi.spyOn(performance, 'now').mockReturnValue(performance.now());
  onTestFinished(() => {
    Object.assign(SIGNED_IN_LIMIT, usual);
    clock.mockRestore();
  });
  SIGNED_IN_LIMIT.limit = 2;
  clock.mockReturnValue(performance.now() + usual.ttl);

  const replies = [
    await jon.get('/sessions'),
    await jon.get('/sync/pull'),
    await jon.get('/sync/pull'),
  ];

  expect(replies.map(({ status }) => status)).toEqual([200, 200, 429]);
  expect(replies[2].headers.get('retry-after')).toMatch(/^6[01]$/);
  expect(await outcome(marta.get('/sessions'))).toBe('200');
  clock.mockReturnValue(performance.now() + usual.ttl);
  expect(await outcome(jon.get('/sessions'))).toBe('200');
});
