import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { deactivate, faultyFields, letPass, outcome } from '../support/scenes.ts';
import { freshEmail, startTestServer, type TestServer } from '../support/server.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

const application = (given = {}) => ({
  email: freshEmail(),
  password: 'fair winds abeam',
  displayName: 'Marta Quist',
  organisationName: 'Northstar',
  ...given,
});
const logIn = (email: string, password: string) => server.post('/auth/login', { email, password });

describe('signing up', () => {
  test('a new user becomes the fleet manager of an organisation with nothing else in it', async () => {
    const { status, body } = await server.post('/auth/signup', application());

    expect(status).toBe(201);
    expect(body).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      member: {
        id: expect.any(String),
        orgId: expect.any(String),
        userId: expect.any(String),
        displayName: 'Marta Quist',
        role: 'fleet_manager',
        rank: '',
        vesselIds: [],
        canLog: false,
        active: true,
      },
    });
    expect((await server.as(body.accessToken).get('/sync/pull')).body.records).toMatchObject([
      { table: 'organisations', id: body.member.orgId, fields: { name: 'Northstar' } },
      { table: 'members', id: body.member.id },
    ]);
  });

  test('each bad field is named', async () => {
    const reply = await server.post('/auth/signup', {
      email: 'marta@',
      password: 'short',
      displayName: 'Mar\0ta',
      organisationName: '  ',
    });

    expect(await outcome(reply)).toBe('400 invalid');
    expect(await faultyFields(reply)).toEqual([
      'email',
      'password',
      'organisationName',
      'displayName',
    ]);
  });

  test('an address is taken whatever its case', async () => {
    const { email } = await server.signUp();
    const again = server.post('/auth/signup', application({ email: ` ${email.toUpperCase()} ` }));
    expect(await outcome(again)).toBe('409 email_taken');
  });

  test('of several sign-ups at once for one address, one wins', async () => {
    const request = application();
    const replies = await Promise.all([1, 2, 3, 4].map(() => server.post('/auth/signup', request)));
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test('it works while the mail server is down', async () => {
    server.mail.refuse();
    onTestFinished(() => server.mail.refuse(false));
    expect(await outcome(server.post('/auth/signup', application()))).toBe('201');
  });

  test('someone who left a fleet founds their own, with their own password only', async () => {
    const manager = await server.signUp();
    const leaver = await server.join(manager);
    await deactivate(manager, leaver);
    const { email, password } = leaver;

    const impostor = server.post('/auth/signup', application({ email }));
    expect(await outcome(impostor)).toBe('401 wrong_credentials');
    const { member } = await server.signUp({ email, password });
    expect(member).toMatchObject({ userId: leaver.member.userId, role: 'fleet_manager' });
  });
});

describe('confirming the address', () => {
  test('the mailed link confirms it once, and the password stays', async () => {
    const marta = await server.signUp();
    const { token, link } = await server.mail.next(marta.email, /Confirm/);
    expect(link).toBe(`${server.url}/confirm-email?token=${token}`);
    expect((await marta.get('/auth/account')).body.confirmed).toBe(false);

    expect(await outcome(marta.post('/auth/confirm-email', { token }))).toBe('204');

    expect((await marta.get('/auth/account')).body).toEqual({
      email: marta.email,
      confirmed: true,
      hasPassword: true,
      mailAvailable: true,
    });
    expect(await outcome(marta.post('/auth/confirm-email', { token }))).toBe('400 bad_code');
  });

  test('opening a confirmation that someone else asked for vouches for nobody', async () => {
    const [squatter, owner] = await Promise.all([server.signUp(), server.signUp()]);
    const { token } = await server.mail.next(squatter.email, /Confirm/);

    expect(await outcome(server.post('/auth/confirm-email', { token }))).toBe(
      '401 unauthenticated',
    );
    expect(await outcome(owner.post('/auth/confirm-email', { token }))).toBe('400 bad_code');
    expect((await squatter.get('/auth/account')).body.confirmed).toBe(false);
    expect((await owner.get('/auth/account')).body.confirmed).toBe(false);
  });

  test('after a week the mail has expired, and the code of a new one works', async () => {
    const { email, password } = await server.signUp();
    const { token } = await server.mail.next(email, /Confirm/);
    letPass({ days: 8 });
    const marta = server.as((await logIn(email, password)).body.accessToken);
    expect(await outcome(marta.post('/auth/confirm-email', { token }))).toBe('400 bad_code');

    await marta.post('/auth/confirm-email/resend');
    const { code } = await server.mail.next(email, /Confirm/);
    expect(await outcome(marta.post('/auth/confirm-email', { email, code }))).toBe('204');
  });
});

describe('signing in with a password', () => {
  test('the password is kept as Argon2id, and works however a keyboard composes its accents', async () => {
    const { email, member } = await server.signUp({ password: 'Étoile du nord'.normalize('NFC') });

    const { body } = await logIn(email, 'Étoile du nord'.normalize('NFD'));

    expect(body.member).toEqual(member);
    const [account] = await server.database.query('SELECT * FROM accounts WHERE email = $1', [
      email,
    ]);
    expect(account.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test('a wrong password and an unknown address get the same reply', async () => {
    const { email } = await server.signUp();
    const wrong = await logIn(email, 'not the one');
    const unknown = await logIn(freshEmail(), 'not the one');

    expect(await outcome(wrong)).toBe('401 wrong_credentials');
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  });

  test('a deactivated member is told so, but only with the right password', async () => {
    const manager = await server.signUp();
    const jon = await server.join(manager);
    await deactivate(manager, jon);

    expect(await outcome(logIn(jon.email, jon.password))).toBe('403 deactivated');
    expect(await outcome(logIn(jon.email, 'not the one'))).toBe('401 wrong_credentials');
  });
});

describe('changing the password', () => {
  const newPassword = 'a following sea';

  test('the old one stops working, and only this device stays signed in', async () => {
    const marta = await server.signUp();
    const { email, password: currentPassword } = marta;
    const tablet = server.as((await logIn(email, currentPassword)).body.accessToken);

    const change = marta.post('/auth/change-password', { currentPassword, newPassword });

    expect(await outcome(change)).toBe('204');
    expect(await outcome(marta.get('/auth/account'))).toBe('200');
    expect(await outcome(tablet.get('/auth/account'))).toBe('401 unauthenticated');
    expect(await outcome(logIn(email, currentPassword))).toBe('401 wrong_credentials');
    expect(await outcome(logIn(email, newPassword))).toBe('200');
  });

  test.each(['not the one', undefined])(
    'a current password of %s is refused',
    async (currentPassword) => {
      const marta = await server.signUp();
      const reply = await marta.post('/auth/change-password', { currentPassword, newPassword });

      expect(await outcome(reply)).toBe('400 invalid');
      expect(await faultyFields(reply)).toEqual(['currentPassword']);
    },
  );
});
