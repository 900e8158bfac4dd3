import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { SYNC_LIMITS } from '@sternlight/domain';
import { assert, asyncProperty, constantFrom, dictionary, jsonValue, oneof } from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { outcome } from '../support/scenes.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

const PAGE = '<!doctype html><title>Sternlight</title>';
const BUNDLE = `index-${'a1'.repeat(16)}.js`;
const PUBLIC_URL = 'https://fleet.example.com';
const browser = { accept: 'text/html,*/*' };

let server: TestServer;
beforeAll(async () => {
  const WEB_DIR = await mkdtemp(join(tmpdir(), 'sternlight-web-'));
  await writeFile(join(WEB_DIR, 'index.html'), PAGE);
  await writeFile(join(WEB_DIR, BUNDLE), 'plain');
  await writeFile(join(WEB_DIR, `${BUNDLE}.br`), brotliCompressSync('precompressed'));
  server = await startTestServer({ WEB_DIR, PUBLIC_URL, LOG_LEVEL: 'silent' });
  return () => Promise.all([server.close(), rm(WEB_DIR, { recursive: true })]);
});

async function postRaw(path: string, body: string | Buffer, headers = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
  });
  const { status } = response;
  return outcome({ status, headers: response.headers, body: await response.json() });
}

describe('bad requests', () => {
  test('unreadable bodies and paths are refused from the catalogue', async () => {
    expect(await postRaw('/auth/login', '{"email":')).toBe('400 invalid');
    expect(await postRaw('/auth/login', 'a=b', { 'content-type': 'text/plain' })).toBe(
      '400 invalid',
    );
    expect(await postRaw('/auth/login', '{}', { 'content-encoding': 'gzip' })).toBe('400 invalid');
    expect(await postRaw('/auth/login', '{}', { 'content-encoding': 'rar' })).toBe(
      '415 unsupported_type',
    );
    expect(
      await postRaw('/auth/login', `{"email":${'['.repeat(20_000)}${']'.repeat(20_000)}}`),
    ).toBe('400 invalid');
    expect(await outcome(server.get('/sessions/%FF'))).toBe('400 invalid');
    expect(await outcome(server.post('/nowhere'))).toBe('404 not_found');
  });

  test('only a push may be large, and its size is counted after inflation', async () => {
    const { accessToken } = await server.signUp();
    const headers = { authorization: `Bearer ${accessToken}`, 'content-encoding': 'gzip' };
    const padded = (bytes: number) => gzipSync('{"changes":[]}'.padEnd(bytes));

    expect(await postRaw('/sync/push', padded(SYNC_LIMITS.bytes), headers)).toBe('200');
    expect(await postRaw('/sync/push', padded(SYNC_LIMITS.bytes + 1), headers)).toBe(
      '413 too_large',
    );
    expect(await postRaw('/invites', padded(100_000), headers)).toBe('413 too_large');
  });

  test('no body, however odd, makes an account route fail', async () => {
    const manager = await server.signUp();
    const { paths } = (await server.get('/api-docs-json')).body;
    const routes = Object.keys(paths).filter(
      (path) => /^\/(auth|invites)/.test(path) && paths[path].post,
    );
    const names = constantFrom(
      ...['email', 'password', 'newPassword', 'currentPassword', 'displayName', 'organisationName'],
      ...['code', 'token', 'proof', 'refreshToken', 'memberId', 'role', 'vesselIds', 'deviceName'],
    );
    const values = oneof(
      jsonValue({ maxDepth: 2 }),
      constantFrom('jon@example.com', '12345678', 'crew', 'a\0b', '\ud800 halves', ''),
    );

    await assert(
      asyncProperty(constantFrom(...routes), dictionary(names, values), async (path, body) => {
        expect((await manager.post(path, body)).status).toBeLessThan(500);
      }),
      { seed: 2, numRuns: 200 },
    );
  });
});

describe('trouble on the server', () => {
  test.each([
    ['ECONNREFUSED', '503 unavailable'],
    ['53100', '507 storage_full'],
    ['42P01', '500 internal'],
  ])('database error %s is answered %s, without its details', async (code, expected) => {
    const failure = Object.assign(new Error('internal detail'), { code });
    vi.spyOn(server.database.driver, 'obtainMasterConnection').mockRejectedValue(failure);
    onTestFinished(() => void vi.restoreAllMocks());

    const reply = await server.post('/auth/login', {});

    expect(await outcome(reply)).toBe(expected);
    expect(reply.body.error.message).not.toContain('internal detail');
    expect(await outcome(server.get('/health'))).toBe('503 unavailable');
    vi.restoreAllMocks();
    expect((await server.get('/health')).body.status).toBe('ok');
  });
});

describe('the web app', () => {
  test.each(['/', '/members', '/join?code=ABCD'])(
    'a browser that opens %s gets the page',
    async (path) => {
      const { body, headers } = await server.get(path, browser);
      expect([body, headers.get('cache-control')]).toEqual([PAGE, 'no-cache']);
    },
  );

  test('a missing file or an API route never gets the page', async () => {
    expect(await outcome(server.get('/old-bundle.js', browser))).toBe('404 not_found');
    expect(await outcome(server.get('/sync/nothing'))).toBe('404 not_found');
    expect(await outcome(server.get('/sessions', browser))).toBe('401 unauthenticated');
  });

  test('a bundle is sent precompressed and kept for good, and API replies are not kept', async () => {
    const { body, headers } = await server.get(`/${BUNDLE}`, { 'accept-encoding': 'gzip, br' });

    expect(body).toBe('precompressed');
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await server.get('/sessions')).headers.get('cache-control')).toBe('no-store');
  });

  test('its policy allows wasm and plain HTTP, and no inline script', async () => {
    const policy = (await server.get('/', browser)).headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });

  test('only pages of PUBLIC_URL may call from another origin', async () => {
    const allowed = async (origin: string) =>
      (await server.get('/health', { origin })).headers.get('access-control-allow-origin');

    expect(await allowed(PUBLIC_URL)).toBe(PUBLIC_URL);
    expect(await allowed('https://other.example.com')).toBeNull();
  });
});

test('OpenAPI describes what a route takes and gives', async () => {
  const signUp = (await server.get('/api-docs-json')).body.paths['/auth/signup'].post;

  expect(JSON.stringify(signUp.requestBody)).toContain('organisationName');
  expect(JSON.stringify(signUp.responses['201'])).toContain('refreshToken');
  expect((await server.get('/api-docs', browser)).body).toContain('Sternlight API');
});
