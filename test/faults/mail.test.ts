import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freePort } from '../../dev/server.ts';
import { outcome } from '../support/scenes.ts';
import { freshEmail, startTestServer } from '../support/server.ts';

test('a dead or silent SMTP server gives a clear error, and mail resumes when it is back', async () => {
  const written = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  onTestFinished(() => written.mockRestore());
  const port = await freePort();
  const server = await startTestServer({
    SMTP_URL: `smtp://fleet:hunter2@127.0.0.1:${port}`,
    LOG_LEVEL: 'debug',
  });
  onTestFinished(server.close);
  const marta = await server.signUp();
  const askForLink = () => outcome(server.post('/auth/magic-link', { email: marta.email }));

  expect(await askForLink()).toBe('503 mail_failed');
  expect((await marta.post('/invites', { email: freshEmail(), role: 'crew' })).body).toHaveProperty(
    'code',
  );

  let answer = (socket) => socket.resume();
  const smtp = createServer((socket) => answer(socket));
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtp.close());
  expect(await askForLink()).toBe('503 mail_failed');

  answer = (socket) =>
    pipeline(
      socket,
      connect(Number(new URL(server.mail.url).port), '127.0.0.1'),
      socket,
      () => undefined,
    );
  expect(await askForLink()).toBe('204');
  const { token } = await server.mail.next(marta.email, /Sign in/);

  const log = written.mock.calls.map(([line]) => line).join('');
  expect(log).toContain('Check SMTP_URL');
  for (const secret of ['hunter2', token]) expect(log).not.toContain(secret);
});
