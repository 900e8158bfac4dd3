import { randomUUID } from 'node:crypto';
import { jsonClient, succeeded } from './client.ts';

/** Makes and signs in users over HTTP. A server that sends mail needs its `mailbox` for invites. */
export function accountsOn(server, mailbox?) {
  const as = (accessToken?) => jsonClient(() => server.url, accessToken);
  const newLogin = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });
  async function enrol(path, request) {
    const session = await succeeded(as().post(path, request));
    const { email, password } = request;
    return { ...as(session.accessToken), ...session, email, password };
  }
  return {
    as,
    logIn: ({ email, password }) => enrol('/auth/login', { email, password }),
    signUp: (given = {}) =>
      enrol('/auth/signup', {
        ...newLogin(),
        displayName: 'Marta Quist',
        organisationName: 'Northstar Yachting',
        ...given,
      }),
    async join(manager, given = {}) {
      const person = { ...newLogin(), role: 'crew', displayName: 'Jon Aalto', ...given };
      const invite = await succeeded(manager.post('/invites', person));
      const { code } = invite.code ? invite : await mailbox.next(person.email, /invited/);
      return enrol('/auth/accept-invite', { ...person, code });
    },
  };
}
