import { join } from 'node:path';
import { startServer } from '@sternlight/backend';
import { expect, onTestFinished, test } from 'vitest';
import { jsonClient, succeeded } from '../support/client.ts';
import { outcome } from '../support/scenes.ts';
import { freshEmail, startTestServer } from '../support/server.ts';
import { freshStorage } from '../support/storage.ts';

test('every bad setting is named at once, and none of their values is repeated', async () => {
  const settings = {
    DATABASE_URL: 'mysql://fleet:hunter2@db.example.com/fleet',
    PORT: 'eighty',
    HOST: 'two words',
    PUBLIC_URL: 'https://example.com/fleet',
    SMTP_URL: 'mail.example.com',
    MAIL_FROM: 'the office',
    TRUST_PROXY: 'true',
    LOG_LEVEL: 'loud',
  };

  const { message } = await startServer(settings).catch((error) => error);

  expect(message.match(/^\w+/gm)).toEqual(Object.keys(settings));
  expect(message).not.toContain('hunter2');
});

test('a restart signs nobody out, and the API needs no built web app', async () => {
  const server = await startTestServer({ WEB_DIR: join(import.meta.dirname, 'not-built') });
  onTestFinished(server.close);
  const marta = await server.signUp();
  await server.mail.next(marta.email);

  await server.restart();

  expect(await outcome(marta.get('/sessions'))).toBe('200');
  expect(await outcome(server.get('/', { accept: 'text/html' }))).toBe('404 not_found');
});

test('a port that is taken is reported, and the database is left free for the next try', async () => {
  const [server, storage] = await Promise.all([startTestServer(), freshStorage()]);
  onTestFinished(server.close);
  onTestFinished(storage.discard);

  const clash = startServer({ ...storage.env, PORT: new URL(server.url).port });

  await expect(clash).rejects.toThrow(/Set another PORT or HOST.*already in use/);
  await (await startServer({ ...storage.env, PORT: '0' })).close();
});

test.runIf(process.env.TEST_DATABASE_URL)(
  'servers started together on one PostgreSQL migrate it once, and share sessions and limits',
  async () => {
    const storage = await freshStorage();
    onTestFinished(storage.discard);
    const servers = await Promise.all(
      [1, 2, 3].map(() => startServer({ ...storage.env, PORT: '0', LOG_LEVEL: 'error' })),
    );
    for (const { close } of servers) onTestFinished(close);
    const at = (index: number, token?: string) => jsonClient(() => servers[index % 3].url, token);
    const email = freshEmail();

    const { accessToken } = await succeeded(
      at(0).post('/auth/signup', {
        email,
        password: 'fair winds',
        displayName: 'M',
        organisationName: 'N',
      }),
    );
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        at(index).post('/auth/login', { email, password: 'guess' }),
      ),
    );

    expect(await outcome(at(1, accessToken).get('/sessions'))).toBe('200');
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(2);
  },
);
