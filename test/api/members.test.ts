import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { succeeded } from '../support/client.ts';
import { deactivate, faultyFields, letPass, outcome } from '../support/scenes.ts';
import { freshEmail, startTestServer, type TestServer, type TestUser } from '../support/server.ts';
import { CATAMARAN, change, push, put } from '../support/sync.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

async function invite(manager: TestUser, given = {}) {
  const request = { email: freshEmail(), role: 'crew', ...given };
  const issued = await succeeded(manager.post('/invites', request));
  return { issued, email: request.email, ...(await server.mail.next(request.email, /invited/)) };
}
const accept = (code: string, given = {}) =>
  server.post('/auth/accept-invite', {
    code,
    password: 'fair winds abeam',
    displayName: 'Jon Aalto',
    ...given,
  });
const addVessel = (manager: TestUser) =>
  put(manager, 'vessels', { name: 'Aurora', type: 'yacht', flag: 'MT' });

describe('an invite', () => {
  test('is mailed, kept hashed, and makes the member that the manager described', async () => {
    const manager = await server.signUp({ organisationName: 'Northstar' });
    const standing = {
      role: 'engineer',
      rank: 'Chief',
      canLog: true,
      vesselIds: [await addVessel(manager)],
    };
    const { issued, email, code, link } = await invite(manager, standing);

    expect(Object.keys(issued)).toEqual(['id', 'expiresAt']);
    expect(link).toBe(`${server.url}/join?code=${code}`);
    expect((await manager.get('/invites')).body).toEqual([
      { ...issued, ...standing, email, sentAt: expect.any(String), mailed: true, expired: false },
    ]);
    const stored = JSON.stringify(await server.database.query('SELECT * FROM invites'));
    expect(stored).not.toMatch(new RegExp(code.replaceAll('-', '-?')));
    expect((await server.post('/auth/preview-invite', { code })).body).toEqual({
      email,
      organisationName: 'Northstar',
      role: 'engineer',
      hasAccount: false,
    });

    const { body } = await accept(code, { role: 'fleet_manager', email: freshEmail() });

    expect(body.member).toMatchObject({ ...standing, orgId: manager.member.orgId });
    expect((await manager.get('/invites')).body).toEqual([]);
    const { body: emails } = await manager.get('/members/emails');
    expect(emails).toContainEqual({ memberId: body.member.id, email, confirmed: true });
  });

  test('its code may be typed in lower case, with spaces and with o for 0', async () => {
    const { code } = await invite(await server.signUp());
    const typed = code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
    expect(await outcome(accept(typed))).toBe('201');
  });

  test('accepted several times at once, it makes one member', async () => {
    const manager = await server.signUp();
    const { code } = await invite(manager);

    const replies = await Promise.all([1, 2, 3].map(() => outcome(accept(code))));

    expect(replies.sort()).toEqual(['201', '400 bad_code', '400 bad_code']);
    expect((await manager.get('/members/emails')).body).toHaveLength(2);
  });

  test('expires after 14 days, and resending gives a new code in its place', async () => {
    const manager = await server.signUp();
    const { issued, email, code } = await invite(manager);
    letPass({ days: 15 });
    const { refreshToken } = manager;
    const later = server.as(
      (await server.post('/auth/refresh', { refreshToken })).body.accessToken,
    );
    expect(await outcome(accept(code))).toBe('400 bad_code');
    expect((await later.get('/invites')).body).toMatchObject([{ expired: true }]);

    await succeeded(later.post(`/invites/${issued.id}/resend`));

    expect(await outcome(accept(code))).toBe('400 bad_code');
    expect(await outcome(accept((await server.mail.next(email)).code))).toBe('201');
  });

  test('a second one to the same address replaces the first', async () => {
    const manager = await server.signUp();
    const first = await invite(manager, { role: 'dpa' });
    const second = await invite(manager, { email: first.email, role: 'crew' });

    expect((await manager.get('/invites')).body).toMatchObject([{ id: second.issued.id }]);
    expect(await outcome(accept(first.code))).toBe('400 bad_code');
    expect((await accept(second.code)).body.member.role).toBe('crew');
  });

  test('once revoked it lets nobody in', async () => {
    const manager = await server.signUp();
    const { issued, code } = await invite(manager);

    expect(await outcome(manager.delete(`/invites/${issued.id}`))).toBe('204');
    expect(await faultyFields(accept(code))).toEqual(['code']);
  });

  test('a dismissed manager cannot come back by one they sent earlier', async () => {
    const owner = await server.signUp();
    const dismissed = await server.join(owner, { role: 'fleet_manager' });
    const { code } = await invite(dismissed, { role: 'fleet_manager' });

    await deactivate(owner, dismissed);

    expect(await outcome(accept(code))).toBe('400 bad_code');
    expect(await outcome(dismissed.get('/invites'))).toBe('403 deactivated');
    expect((await owner.get('/invites')).body).toMatchObject([{ expired: true }]);
  });

  test("is refused for a member, past or present, and for another fleet's vessel", async () => {
    const manager = await server.signUp();
    const leaver = await server.join(manager);
    await deactivate(manager, leaver);
    const send = (given: object) =>
      manager.post('/invites', { email: freshEmail(), role: 'crew', ...given });

    expect(await outcome(send({ email: manager.email }))).toBe('409 already_member');
    expect((await send({ email: leaver.email })).body.error.message).toContain('Reactivate');
    const vesselIds = [await addVessel(await server.signUp())];
    expect(await faultyFields(send({ vesselIds }))).toEqual(['vesselIds']);
  });

  test('names in its mail stay text', async () => {
    const manager = await server.signUp({
      organisationName: '<b>Sea & Sky</b>\r\nCc: office@example.com',
      displayName: 'Олена',
    });
    const { html, text, to, email } = await invite(manager);

    expect(to).toEqual([email]);
    expect(html).not.toContain('<b>');
    expect(html).toContain('&lt;b&gt;Sea &amp; Sky');
    expect(text).toContain('Олена has invited you to join <b>Sea & Sky</b> Cc:');
  });
});

describe('an invite to an address that has an account', () => {
  test('takes that account’s password, and changes nothing without it', async () => {
    const [former, next] = await Promise.all([server.signUp(), server.signUp()]);
    const jon = await server.join(former);
    const { email, password } = jon;
    await deactivate(former, jon);
    const { code } = await invite(next, { email });

    expect((await server.post('/auth/preview-invite', { code })).body.hasAccount).toBe(true);
    expect(await outcome(accept(code))).toBe('401 wrong_credentials');
    expect(await outcome(accept(code, { password }))).toBe('201');

    const { body } = await server.post('/auth/login', { email, password });
    expect(body.member).toMatchObject({ orgId: next.member.orgId, userId: jon.member.userId });
    const oldDevice = await server.post('/auth/refresh', { refreshToken: jon.refreshToken });
    expect(oldDevice.body.member).toMatchObject({ orgId: former.member.orgId, active: false });
  });

  test('waits while the account is active in another organisation', async () => {
    const next = await server.signUp();
    const { email, password } = await server.join(await server.signUp());
    const { code } = await invite(next, { email });

    expect(await outcome(accept(code, { password }))).toBe('409 already_member');
    expect((await next.get('/invites')).body).toMatchObject([{ email, expired: false }]);
  });
});

describe('when the code cannot be mailed', () => {
  test('the manager is shown it, and it then proves nothing about the address', async () => {
    const manager = await server.signUp();
    server.mail.refuse();
    onTestFinished(() => server.mail.refuse(false));

    const { body } = await manager.post('/invites', { email: freshEmail(), role: 'crew' });
    const jon = server.as((await accept(body.code)).body.accessToken);

    expect((await jon.get('/auth/account')).body.confirmed).toBe(false);
  });

  test('a server without mail runs on passwords and invites, and says why links cannot work', async () => {
    const plain = await startTestServer({ SMTP_URL: '' });
    onTestFinished(plain.close);

    const { email, password } = await plain.join(await plain.signUp());

    expect(await outcome(plain.post('/auth/login', { email, password }))).toBe('200');
    for (const path of ['/auth/magic-link', '/auth/forgot-password']) {
      expect(await outcome(plain.post(path, { email }))).toBe('409 mail_not_set_up');
    }
  });
});

describe('invites and addresses are the fleet manager’s alone', () => {
  test.each(['dpa', 'master', 'engineer', 'crew'] as const)('%s is refused', async (role) => {
    const manager = await server.signUp();
    const { issued } = await invite(manager);
    const other = await server.join(manager, { role });

    const requests = [
      other.get('/members/emails'),
      other.get('/invites'),
      other.post('/invites', { email: freshEmail(), role: 'crew' }),
      other.post(`/invites/${issued.id}/resend`),
      other.delete(`/invites/${issued.id}`),
    ];

    expect(new Set(await Promise.all(requests.map(outcome)))).toEqual(
      new Set(['403 not_permitted']),
    );
    expect(JSON.stringify(await succeeded(other.get('/sync/pull')))).not.toContain('@example.com');
  });

  test("another organisation's manager finds none of them", async () => {
    const { issued } = await invite(await server.signUp());
    const rival = await server.signUp();

    expect((await rival.get('/invites')).body).toEqual([]);
    expect((await rival.get('/members/emails')).body).toMatchObject([{ email: rival.email }]);
    expect(await outcome(rival.post(`/invites/${issued.id}/resend`))).toBe('404 not_found');
    expect(await outcome(rival.delete(`/invites/${issued.id}`))).toBe('404 not_found');
  });
});

test('a leaver who has joined another organisation is not reactivated, and the queue goes on', async () => {
  const [manager, rival] = [await server.signUp(), await server.signUp()];
  const leaver = await server.join(manager);
  await deactivate(manager, leaver);
  const { code } = await invite(rival, { email: leaver.email });
  const elsewhere = await succeeded(accept(code, { password: leaver.password }));
  const reactivation = () => change('members', { active: true }, { id: leaver.member.id });

  expect(await push(manager, reactivation(), change('vessels', CATAMARAN))).toMatchObject([
    { outcome: 'held', reason: 'not_permitted', problems: [{ field: 'active' }] },
    { outcome: 'applied' },
  ]);

  await deactivate(rival, elsewhere);
  expect(await push(manager, reactivation())).toMatchObject([{ outcome: 'applied' }]);
});
