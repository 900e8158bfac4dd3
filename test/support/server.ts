import { randomUUID } from 'node:crypto';
import { startServer } from '@sternlight/backend';
import type { InviteRequest, Session, SignUpRequest } from '@sternlight/domain';
import { DataSource } from 'typeorm';
import { jsonClient, succeeded, type JsonClient } from './client.ts';
import { startMailCatcher } from './mail.ts';
import { freshStorage } from './storage.ts';

/** Someone signed in: their session, and `get`, `post`, `put` and `delete` with their token. */
export type TestUser = JsonClient & Required<Session> & { email: string; password: string };
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export const freshEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/**
 * The real server, in this process, on an empty database and with its mail caught.
 * `overrides` are settings, such as `{ SMTP_URL: '' }` for a server without mail.
 */
export async function startTestServer(overrides: Record<string, string> = {}) {
  const [storage, mail] = await Promise.all([freshStorage(), startMailCatcher()]);
  const env = {
    PORT: '0',
    LOG_LEVEL: 'error',
    BACKUP_KEEP: '0',
    SMTP_URL: mail.url,
    ...storage.env,
    ...overrides,
  };
  let running = await startServer(env);

  const as = (accessToken?: string) => jsonClient(() => running.url, accessToken);
  const anyone = as();

  async function enrol(path: string, request: { email: string; password?: string }) {
    const { email, password = randomUUID() } = request;
    const session = await succeeded(anyone.post(path, { ...request, password }));
    return { ...as(session.accessToken), ...session, email, password } as TestUser;
  }

  return {
    ...anyone,
    as,
    env,
    mail,
    get url() {
      return running.url;
    },
    get app() {
      return running.app;
    },
    get database() {
      return running.app.get(DataSource);
    },

    /** The fleet manager of a new organisation. */
    signUp(given: Partial<SignUpRequest> = {}) {
      const usual = { displayName: 'Marta Quist', organisationName: 'Northstar Yachting' };
      return enrol('/auth/signup', { email: freshEmail(), ...usual, ...given });
    },

    /** A new member, whom `manager` invites and who accepts. */
    async join(manager: TestUser, given: Partial<InviteRequest & { displayName: string }> = {}) {
      const person = { email: freshEmail(), role: 'crew', displayName: 'Jon Aalto', ...given };
      const invite = await succeeded(manager.post('/invites', person));
      const { code } = invite.code ? invite : await mail.next(person.email, /invited/);
      const request = { ...person, code };
      return enrol('/auth/accept-invite', request);
    },

    /** Stops the server and starts it on the same data. `url` changes; users' clients follow it. */
    async restart(whileStopped?: () => Promise<unknown>) {
      await running.close();
      await whileStopped?.();
      running = await startServer(env);
    },

    async close() {
      await running.close();
      await Promise.all([mail.close(), storage.discard()]);
    },
  };
}
