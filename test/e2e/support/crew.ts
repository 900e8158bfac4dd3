import { randomUUID } from 'node:crypto';
import { jsonClient, succeeded } from '../../support/client.ts';
import { crewedVessel, pull } from '../../support/sync.ts';
import { test as base } from './fixtures.ts';
import { signIn } from './signIn.ts';

export { expect } from '@playwright/test';
export { goOffline, goOnline } from './network.ts';

export const test = base.extend({
  /** `signUp()` and `join(manager, person)` over HTTP. What they give works with `put` and `seenBy`. */
  accounts: ({ server, mailbox }, provide) => {
    const as = (accessToken) => jsonClient(() => server.url, accessToken);
    const newLogin = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });
    async function enrol(path, request) {
      const session = await succeeded(as(undefined).post(path, request));
      return {
        ...as(session.accessToken),
        ...session,
        email: request.email,
        password: request.password,
      };
    }
    return provide({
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
    });
  },

  /** A new organisation: `vesselId` of Halcyon, and `manager`, `dpa`, `master`, `engineer`, `crew`. */
  fleet: async ({ accounts }, provide) => {
    const fleet = await crewedVessel(accounts);
    // Until someone aboard has synced, the shore sees a silent vessel.
    await pull(fleet.master);
    await provide(fleet);
  },

  /** `pageAs(user, path, contextOptions)` opens the app on a device of their own, signed in. */
  pageAs: ({ newDevice }, provide) =>
    provide(async (user, path = '/fleet', options = {}) => {
      const page = await newDevice(options);
      await signIn(page, user, path);
      return page;
    }),
});
