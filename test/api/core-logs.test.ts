import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../support/server.ts';

test('the most talkative log holds requests and failures, and no token, code or password', async () => {
  const written = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => written.mockRestore());
  const server = await startTestServer({ LOG_LEVEL: 'debug' });

  const marta = await server.signUp();
  const { email, password, accessToken, refreshToken } = marta;
  const { link, token, code } = await server.mail.next(email);
  await server.get(`/confirm-email?token=${token}`);
  await marta.post('/auth/confirm-email', { email, code }, { referer: link });
  await server.post('/auth/refresh', { refreshToken }, { cookie: `session=${refreshToken}` });
  await server.database.query('ALTER TABLE accounts ADD CONSTRAINT broken CHECK (false) NOT VALID');
  await marta.post('/auth/change-password', { currentPassword: password, newPassword: password });
  await server.close();

  const log = written.mock.calls.map(([line]) => line).join('');
  expect(log).toContain('"path":"/confirm-email"');
  expect(log).toContain('violates check constraint');
  for (const secret of [password, accessToken, refreshToken, token, code, '$argon2']) {
    expect(log).not.toContain(secret);
  }
});
