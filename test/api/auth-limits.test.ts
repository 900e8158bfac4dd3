import { beforeAll, expect, onTestFinished, test } from 'vitest';
import type { Reply } from '../support/client.ts';
import { letPass, outcome } from '../support/scenes.ts';
import { freshEmail, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ TRUST_PROXY: '1' });
  return server.close;
});

let networks = 0;
/** The header with which the proxy in front tells where a request came from. */
const freshNetwork = () => ({ 'x-forwarded-for': `203.0.113.${++networks}` });

async function tally(times: number, request: () => Promise<Reply>) {
  const counts: Record<string, number> = {};
  for (const seen of await Promise.all(Array.from({ length: times }, () => outcome(request())))) {
    counts[seen] = (counts[seen] ?? 0) + 1;
  }
  return counts;
}

test('a crew of 30 behind one address each mistype twice, and all get in', async () => {
  const manager = await server.signUp();
  const crew = await Promise.all(Array.from({ length: 30 }, () => server.join(manager)));
  const ship = freshNetwork();

  const outcomes = await Promise.all(
    crew.map(async ({ email, password }) => {
      await tally(2, () => server.post('/auth/login', { email, password: 'wet fingers' }, ship));
      return outcome(server.post('/auth/login', { email, password }, ship));
    }),
  );

  expect(new Set(outcomes)).toEqual(new Set(['200']));
});

test('ten wrong passwords pause that account on that network, across a restart', async () => {
  const { email, password } = await server.signUp();
  const marina = freshNetwork();
  const logIn = (typed: string, network = marina) =>
    server.post('/auth/login', { email, password: typed }, network);

  const guesses = await tally(14, () => logIn('not the one'));
  await server.restart();

  expect(guesses).toEqual({ '401 wrong_credentials': 10, '429 rate_limited': 4 });
  const paused = await logIn(password);
  expect(paused.status).toBe(429);
  expect(Number(paused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await outcome(logIn(password, freshNetwork()))).toBe('200');
  letPass({ minutes: 16 });
  expect(await outcome(logIn(password))).toBe('200');
});

test('guesses from many networks stop at 30, whether or not the address has an account', async () => {
  for (const email of [(await server.signUp()).email, freshEmail()]) {
    const guess = () => server.post('/auth/login', { email, password: 'guess' }, freshNetwork());
    expect(await tally(32, guess)).toEqual({ '401 wrong_credentials': 30, '429 rate_limited': 2 });
  }
});

test('signing in rightly is not counted against anyone', async () => {
  const { email, password } = await server.signUp();
  for (let time = 0; time < 12; time++) {
    expect(await outcome(server.post('/auth/login', { email, password }))).toBe('200');
  }
});

test('one mailbox gets five sign-in links in a quarter of an hour', async () => {
  const email = freshEmail();
  const asked = await tally(7, () => server.post('/auth/magic-link', { email }, freshNetwork()));

  expect(asked).toEqual({ '204': 5, '429 rate_limited': 2 });
  expect(server.mail.all.filter(({ to }) => to.includes(email))).toHaveLength(5);
});

test('one network gets 200 wrong invite codes', async () => {
  const network = freshNetwork();
  const guess = () => server.post('/auth/preview-invite', { code: 'AAAA-BBBB-CCCC' }, network);
  expect(await tally(203, guess)).toEqual({ '400 bad_code': 200, '429 rate_limited': 3 });
});

test('an open route takes 300 requests a minute, and believes no proxy it was not told of', async () => {
  const direct = await startTestServer();
  onTestFinished(direct.close);
  letPass({ seconds: 0 });

  const replies = await tally(302, () => direct.post('/auth/signup', {}, freshNetwork()));

  expect(replies).toEqual({ '400 invalid': 300, '429 rate_limited': 2 });
});
