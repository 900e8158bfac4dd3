import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client.ts';
import { deactivate, faultyFields, letPass, outcome } from '../support/scenes.ts';
import { freshEmail, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({
    LOG_LEVEL: 'silent',
    PUBLIC_URL: 'https://fleet.example.com',
    MAIL_FROM: 'Northstar <office@example.com>',
  });
  return server.close;
});

async function magicLink(email: string) {
  await succeeded(server.post('/auth/magic-link', { email }));
  return server.mail.next(email, /Sign in/);
}
async function resetLink(email: string) {
  await succeeded(server.post('/auth/forgot-password', { email }));
  return server.mail.next(email, /Reset/);
}
const redeem = (given: object) => server.post('/auth/magic-link/redeem', given);
const NEW_PASSWORD = 'a following sea';
const reset = (given: object) =>
  server.post('/auth/reset-password', { password: NEW_PASSWORD, ...given });
const logIn = (email: string, password: string) => server.post('/auth/login', { email, password });
const confirmedUser = async () => server.join(await server.signUp());

describe('a magic link', () => {
  test('signs in once, and leaves a confirmed account its password and devices', async () => {
    const jon = await confirmedUser();
    const { token, code, link, html, from } = await magicLink(jon.email);
    expect(link).toBe(`https://fleet.example.com/sign-in/link?token=${token}`);
    expect(html).toContain(`href="${link}"`);
    expect(from).toContain('office@example.com');

    expect((await redeem({ token })).body).toMatchObject({ member: jon.member, reclaimed: false });

    expect(await outcome(redeem({ token }))).toBe('400 bad_code');
    expect(await outcome(redeem({ email: jon.email, code }))).toBe('400 bad_code');
    expect(await outcome(jon.get('/auth/account'))).toBe('200');
    expect(await outcome(logIn(jon.email, jon.password))).toBe('200');
  });

  test('its code can be typed, with the address it was sent to and no other', async () => {
    const [jon, other] = await Promise.all([confirmedUser(), confirmedUser()]);
    const { code } = await magicLink(jon.email);
    await magicLink(other.email);

    expect(await faultyFields(redeem({ code }))).toEqual(['email']);
    expect(await outcome(redeem({ email: other.email, code }))).toBe('400 bad_code');
    expect((await redeem({ email: jon.email, code })).body.member).toEqual(jon.member);
  });

  test('opened several times at once, it gives one session', async () => {
    const { token } = await magicLink((await confirmedUser()).email);
    const replies = await Promise.all([1, 2, 3, 4].map(() => redeem({ token })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test('when mail is slow and two were asked for, the first works and spends the second', async () => {
    const { email } = await confirmedUser();
    const [first, second] = [await magicLink(email), await magicLink(email)];

    expect(await outcome(redeem({ email, code: first.code }))).toBe('200');
    expect(await outcome(redeem({ token: second.token }))).toBe('400 bad_code');
  });

  test('expires after half an hour', async () => {
    const { email } = await confirmedUser();
    const { token, code } = await magicLink(email);
    letPass({ minutes: 31 });

    expect(await outcome(redeem({ token }))).toBe('400 bad_code');
    expect(await outcome(redeem({ email, code }))).toBe('400 bad_code');
  });

  test.each([
    [4, '200'],
    [5, '400 bad_code'],
  ])('after %i wrong codes the right one gets %s', async (wrongTries, expected) => {
    const { email } = await confirmedUser();
    const { code } = await magicLink(email);
    const wrong = code.replace(/\d/, (digit) => String(9 - Number(digit)));

    await Promise.all(Array.from({ length: wrongTries }, () => redeem({ email, code: wrong })));

    expect(await outcome(redeem({ email, code }))).toBe(expected);
  });

  test('a link mailed for one purpose serves no other', async () => {
    const { email } = await server.signUp();
    const confirmation = await server.mail.next(email, /Confirm/);
    const signIn = await magicLink(email);

    expect(await outcome(redeem({ token: confirmation.token }))).toBe('400 bad_code');
    expect(await outcome(reset({ token: signIn.token }))).toBe('400 bad_code');
  });

  test('the database holds neither its link nor its code', async () => {
    const email = freshEmail();
    const { token, code } = await magicLink(email);
    const stored = await server.database.query('SELECT * FROM challenges WHERE email = $1', [
      email,
    ]);

    expect(stored).toHaveLength(1);
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${token}|${code.replace(' ', ' ?')}`));
  });
});

describe('create or join', () => {
  test('an unknown address is offered the choice, and signs up already confirmed', async () => {
    const email = freshEmail();
    const { body } = await redeem({ token: (await magicLink(email)).token });
    expect(body).toEqual({
      next: 'create_or_join',
      email,
      proof: expect.any(String),
      reclaimed: false,
    });

    const stranger = await server.signUp({ proof: body.proof });
    const owner = await server.signUp({ email, proof: body.proof });

    expect((await stranger.get('/auth/account')).body.confirmed).toBe(false);
    expect((await owner.get('/auth/account')).body.confirmed).toBe(true);
  });

  test('a deactivated member gets the choice too, and no session', async () => {
    const manager = await server.signUp();
    const jon = await server.join(manager);
    await deactivate(manager, jon);

    const { body } = await redeem({ token: (await magicLink(jon.email)).token });

    expect(body.next).toBe('create_or_join');
    expect(body).not.toHaveProperty('accessToken');
  });
});

describe("whoever registered someone else's address keeps nothing", () => {
  test.each([
    ['a magic link', async (email: string) => redeem({ token: (await magicLink(email)).token })],
    ['a reset', async (email: string) => reset({ token: (await resetLink(email)).token })],
  ])('once its owner uses %s', async (_, prove) => {
    const squatter = await server.signUp();
    const { email, password, refreshToken } = squatter;

    const { body } = await prove(email);

    expect(body.reclaimed).toBe(true);
    expect((await server.as(body.accessToken).get('/auth/account')).body.confirmed).toBe(true);
    expect(await outcome(squatter.get('/sync/pull'))).toBe('401 unauthenticated');
    expect(await outcome(server.post('/auth/refresh', { refreshToken }))).toBe('401 session_ended');
    expect(await outcome(logIn(email, password))).toBe('401 wrong_credentials');
  });

  test('and the owner then sets a password without knowing the old one', async () => {
    const { email } = await server.signUp();
    const { body } = await redeem({ token: (await magicLink(email)).token });
    const owner = server.as(body.accessToken);
    expect((await owner.get('/auth/account')).body.hasPassword).toBe(false);

    await owner.post('/auth/change-password', { newPassword: NEW_PASSWORD });

    expect(await outcome(logIn(email, NEW_PASSWORD))).toBe('200');
  });
});

describe('a forgotten password', () => {
  test('is replaced once by the mailed code, which signs the other devices out', async () => {
    const jon = await confirmedUser();
    const { email } = jon;
    const { code, token, link } = await resetLink(email);
    expect(link).toBe(`https://fleet.example.com/reset-password?token=${token}`);
    expect(await faultyFields(reset({ email, code, password: 'short' }))).toEqual(['password']);

    expect((await reset({ email, code })).body).toMatchObject({
      member: jon.member,
      reclaimed: false,
    });

    expect(await outcome(reset({ token }))).toBe('400 bad_code');
    expect(await outcome(jon.get('/auth/account'))).toBe('401 unauthenticated');
    expect(await outcome(logIn(email, jon.password))).toBe('401 wrong_credentials');
    expect(await outcome(logIn(email, NEW_PASSWORD))).toBe('200');
  });

  test('only the mailbox learns that an address has no account', async () => {
    const mail = await resetLink(freshEmail());
    expect(mail).toMatchObject({ token: '', code: '' });
    expect(mail.text).toContain('has no Sternlight account');
  });
});

test.each(['/auth/magic-link', '/auth/forgot-password'])(
  '%s answers known and unknown addresses alike, with mail up or down',
  async (path) => {
    const addresses = [(await confirmedUser()).email, freshEmail()];
    const ask = () => Promise.all(addresses.map((email) => outcome(server.post(path, { email }))));
    onTestFinished(() => server.mail.refuse(false));

    server.mail.refuse();
    expect(await ask()).toEqual(['503 mail_failed', '503 mail_failed']);
    server.mail.refuse(false);
    expect(await ask()).toEqual(['204', '204']);
  },
);
