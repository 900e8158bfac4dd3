import { COOKIE_SESSION_HEADER } from '@sternlight/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { succeeded, type Reply } from '../support/client.ts';
import { deactivate, letPass, outcome } from '../support/scenes.ts';
import { startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ PUBLIC_URL: 'https://fleet.example.com' });
  return server.close;
});

const refresh = (refreshToken: string) => server.post('/auth/refresh', { refreshToken });
const successorOf = async (token: string) => (await succeeded(refresh(token))).refreshToken;

describe('an access token', () => {
  test('lasts 15 minutes, and a refresh gives a new one', async () => {
    const marta = await server.signUp();
    letPass({ minutes: 14 });
    expect(await outcome(marta.get('/sessions'))).toBe('200');
    letPass({ minutes: 2 });
    expect(await outcome(marta.get('/sessions'))).toBe('401 unauthenticated');

    const { body } = await refresh(marta.refreshToken);
    expect(await outcome(server.as(body.accessToken).get('/sessions'))).toBe('200');
  });

  test('is needed, whole, and a refresh token is no substitute', async () => {
    const { accessToken, refreshToken } = await server.signUp();
    for (const token of [undefined, accessToken.slice(0, -4), refreshToken]) {
      expect(await outcome(server.as(token).get('/sessions'))).toBe('401 unauthenticated');
    }
  });
});

describe('a refresh token', () => {
  test('gives the same successor to every retry, even weeks after the reply was lost', async () => {
    const { refreshToken } = await server.signUp();
    const lost = await Promise.all([1, 2, 3].map(() => successorOf(refreshToken)));
    letPass({ weeks: 6 });

    const successor = await successorOf(refreshToken);

    expect(successor).not.toBe(refreshToken);
    expect(lost).toEqual([successor, successor, successor]);
    expect(await outcome(refresh(successor))).toBe('200');
  });

  test('used again after its successor was, it ends that session and no other', async () => {
    const { email, password, refreshToken } = await server.signUp();
    const tablet = await succeeded(server.post('/auth/login', { email, password }));
    const newest = await successorOf(await successorOf(refreshToken));

    expect(await outcome(refresh(refreshToken))).toBe('401 session_ended');
    expect(await outcome(refresh(newest))).toBe('401 session_ended');
    expect(await outcome(refresh(tablet.refreshToken))).toBe('200');
  });

  test('an altered one is refused, and costs the real one nothing', async () => {
    const { refreshToken } = await server.signUp();
    for (const altered of [refreshToken.replace('.0.', '.1.'), `${refreshToken}é`, 'nonsense']) {
      expect(await outcome(refresh(altered))).toBe('401 session_ended');
    }
    expect(await outcome(refresh(refreshToken))).toBe('200');
  });

  test('lives on while it is used, and ends after 180 idle days', async () => {
    let { refreshToken } = await server.signUp();
    for (const days of [179, 179]) {
      letPass({ days });
      refreshToken = await successorOf(refreshToken);
    }
    letPass({ days: 181 });
    expect(await outcome(refresh(refreshToken))).toBe('401 session_ended');
  });

  test('still works for a deactivated member, to whom the account routes are closed', async () => {
    const manager = await server.signUp();
    const jon = await server.join(manager);
    await deactivate(manager, jon);

    const { body } = await refresh(jon.refreshToken);

    expect(body.member.active).toBe(false);
    const device = server.as(body.accessToken);
    expect(await outcome(device.get('/sessions'))).toBe('403 deactivated');
    expect(await outcome(device.get('/auth/account'))).toBe('403 deactivated');
  });
});

describe('signing out', () => {
  test('ends both tokens at once, and may be repeated', async () => {
    const marta = await server.signUp();
    const { refreshToken } = marta;

    expect(await outcome(server.post('/auth/logout', { refreshToken }))).toBe('204');

    expect(await outcome(marta.get('/sync/pull'))).toBe('401 unauthenticated');
    expect(await outcome(refresh(refreshToken))).toBe('401 session_ended');
    expect(await outcome(server.post('/auth/logout', { refreshToken }))).toBe('204');
  });

  test('a lost tablet is found in the list and signed out, by its owner alone', async () => {
    const marta = await server.signUp();
    const jon = await server.join(marta);
    const { email, password } = marta;
    const deviceName = 'Bridge tablet';
    const tablet = await succeeded(server.post('/auth/login', { email, password, deviceName }));
    letPass({ minutes: 5 });
    await refresh(tablet.refreshToken);

    const { body: devices } = await marta.get('/sessions');
    expect(devices).toMatchObject([
      { deviceName, current: false, lastUsedAt: new Date().toISOString() },
      { deviceName: null, current: true },
    ]);
    expect(await outcome(jon.delete(`/sessions/${devices[0].id}`))).toBe('404 not_found');
    expect(await outcome(marta.delete(`/sessions/${devices[0].id}`))).toBe('204');
    expect(await outcome(server.as(tablet.accessToken).get('/sessions'))).toBe(
      '401 unauthenticated',
    );
  });
});

describe('on the web', () => {
  const asking = { [COOKIE_SESSION_HEADER.name]: COOKIE_SESSION_HEADER.value };
  const cookieOf = ({ headers }: Reply) => headers.get('set-cookie')?.split(';')[0] ?? '';

  async function signIn() {
    const { email, password } = await server.signUp();
    const reply = await server.post('/auth/login', { email, password }, asking);
    return { reply, browser: { ...asking, cookie: cookieOf(reply) } };
  }

  test('the refresh token is in a cookie that scripts cannot read, and never in the body', async () => {
    const { reply, browser } = await signIn();
    const refreshed = await server.post('/auth/refresh', {}, browser);

    for (const { body, headers } of [reply, refreshed]) {
      expect(Object.keys(body)).toEqual(['accessToken', 'member']);
      expect(headers.get('set-cookie')).toMatch(/Path=\/auth;.*HttpOnly; Secure; SameSite=Strict$/);
    }
    expect(cookieOf(refreshed)).not.toBe(browser.cookie);
  });

  test('a sign-in that takes the cookie ends the session it held, and a refresh does not', async () => {
    const { email, password } = await server.signUp();
    const { browser } = await signIn();
    await server.post('/auth/refresh', {}, browser);
    expect((await server.post('/auth/refresh', {}, browser)).status).toBe(200);

    await server.post('/auth/login', { email, password }, browser);
    expect(await outcome(server.post('/auth/refresh', {}, browser))).toBe('401 session_ended');
  });

  test('without the header the cookie is neither set nor read', async () => {
    const { browser } = await signIn();
    const unasked = server.post('/auth/refresh', {}, { cookie: browser.cookie });

    expect(await outcome(unasked)).toBe('400 invalid');
    expect(cookieOf(await refresh((await server.signUp()).refreshToken))).toBe('');
  });

  test("a tab that expects one member neither gets nor ends another member's session", async () => {
    const { member } = await server.signUp();
    const { reply, browser } = await signIn();
    const stale = { memberId: member.id };

    expect(await outcome(server.post('/auth/refresh', stale, browser))).toBe('401 session_ended');
    expect(cookieOf(await server.post('/auth/logout', stale, browser))).toBe('');
    const own = { memberId: reply.body.member.id };
    expect(await outcome(server.post('/auth/refresh', own, browser))).toBe('200');
  });

  test('signing out removes the cookie', async () => {
    const { browser } = await signIn();

    expect(cookieOf(await server.post('/auth/logout', {}, browser))).toBe('sternlight_session=');
    expect(await outcome(server.post('/auth/refresh', {}, browser))).toBe('401 session_ended');
    expect(await outcome(server.post('/auth/refresh', {}, asking))).toBe('401 session_ended');
  });
});
